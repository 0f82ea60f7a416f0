import {program} from 'commander';
import {description, version} from '../package.json';
import {SetupError} from './core/setupError';

program.name('waiting-room').description(description).version(version).showHelpAfterError();

program
  .command('serve')
  .description('run the server and the web screens')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('doctor')
  .description('check the database, key, mail, TLS and push settings, and say what to mend')
  .action(async () => (await import('./commands/doctor')).doctor());

program
  .command('backup <file>')
  .description('save settings, staff and future bookings, encrypted; the server may keep running')
  .action(async (file: string) => (await import('./commands/backup')).backUp(file));

program
  .command('restore <file>')
  .description('load a backup into an empty database of either kind')
  .action(async (file: string) => (await import('./commands/backup')).restore(file));

program
  .command('rotate-key')
  .description('replace the master key, while no server is running')
  .action(async () => (await import('./commands/rotateKey')).rotateKey());

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
