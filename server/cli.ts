import {program} from 'commander';
import {description, version} from '../package.json';
import {SetupError} from './core/setupError';

program.name('waiting-room').description(description).version(version).showHelpAfterError();

program
  .command('serve')
  .description('run the server and the web screens')
  .action(async () => (await import('./commands/serve')).serve());

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
