// Run as a child process: jest's React Native environment cannot hold the server.
import {practiceWithQueue} from '#test/support/patientScreens';
import {startTestServer} from '#test/support/server';

async function serve() {
  const server = await startTestServer({env: JSON.parse(process.argv[2] ?? '{}')});
  const {code, queueId, admin} = await practiceWithQueue(server, 3);
  process.once('disconnect', () => void server.close());
  process.send({url: server.url, code, queueId, token: admin.token});
}

void serve();
