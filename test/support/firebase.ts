import {generateKeyPairSync} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** The key of a Firebase project that does not exist. The `demo-` prefix is Google's own for such projects. */
export function throwAwayKey(projectId = 'demo-waiting-room') {
  const {privateKey, publicKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-key-'));
  const file = join(folder, 'key.json');
  const key = {
    type: 'service_account',
    project_id: projectId,
    client_email: `server@${projectId}.invalid`,
    private_key: privateKey.export({type: 'pkcs8', format: 'pem'}),
  };
  writeFileSync(file, JSON.stringify(key));
  return {projectId, file, publicKey, remove: () => rmSync(folder, {recursive: true, force: true})};
}
