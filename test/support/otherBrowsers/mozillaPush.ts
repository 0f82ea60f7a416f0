import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {randomUUID} from 'node:crypto';
import {WebSocketServer, type WebSocket} from 'ws';

/**
 * Stands in for Mozilla's push service: Firefox holds a WebSocket to it, and the server posts to it. It passes the
 * encrypted bytes on unread, so only Firefox's own decryption and the real service worker can show a message.
 */
export async function startMozillaPush() {
  let firefox: WebSocket;
  const tell = (message: object) => firefox.send(JSON.stringify(message));
  const server = createServer(async (request, response) => {
    const data = (await buffer(request)).toString('base64url');
    const headers = {encoding: request.headers['content-encoding']};
    tell({messageType: 'notification', channelID: request.url.split('/').at(-1), version: randomUUID(), data, headers});
    response.writeHead(201).end();
  });
  new WebSocketServer({server}).on('connection', socket => {
    firefox = socket.on('error', () => {});
    socket.on('message', text => {
      const {messageType, channelID, uaid = randomUUID()} = JSON.parse(String(text));
      // Nothing goes to this host: PUSH_STAND_IN_HOST takes its place.
      const pushEndpoint = `https://updates.push.services.mozilla.com/wpush/v2/${channelID}`;
      if (messageType === 'hello') tell({messageType, status: 200, uaid, use_webpush: true});
      if (messageType === 'register' || messageType === 'unregister')
        tell({messageType, status: 200, channelID, pushEndpoint});
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {url: `ws://${host}/`, env: {PUSH_STAND_IN_HOST: host}, close: () => server.close().closeAllConnections()};
}
