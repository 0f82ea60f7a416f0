import {Argument, program} from 'commander';
import {description, version} from '../package.json';
import {SetupError} from './core/setupError';

program.name('waiting-room').description(description).version(version).showHelpAfterError();
program.addHelpText(
  'afterAll',
  '\nSettings are environment variables, such as PORT, DATA_DIR and SMTP_URL.\nSee docs/server.md in this package.',
);

program
  .command('serve')
  .description('run the server and the web screens')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('doctor')
  .description('check the database, backups, clock, key, mail, SMS, TLS and push settings, and say what to mend')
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
  .command('confirm-clock')
  .description('say that the clock is right, after it jumped or the server was off for days')
  .action(async () => (await import('./commands/backup')).confirmTime());

program
  .command('rotate-key')
  .description('replace the master key, while no server is running')
  .action(async () => (await import('./commands/rotateKey')).rotateKey());

const operator = (): Promise<typeof import('./commands/operator')> => import('./commands/operator');

program
  .command('sign-up')
  .description('let anyone create a practice, or nobody')
  .addArgument(new Argument('<state>').choices(['open', 'close']))
  .action(async (state: string) => (await operator()).signUp(state === 'open'));

const practices = program
  .command('practices')
  .description('list, suspend, resume or delete practices, or allow them SMS');
practices
  .command('list')
  .description('list every practice with its admins')
  .action(async () => (await operator()).list());
practices
  .command('suspend <code>')
  .description('shut patients and staff out of a practice, keeping its data')
  .action(async (code: string) => (await operator()).suspend(code, true));
practices
  .command('resume <code>')
  .description('end a suspension')
  .action(async (code: string) => (await operator()).suspend(code, false));
practices
  .command('sms <code>')
  .description('let a practice send SMS at your cost, or stop it')
  .addArgument(new Argument('<state>').choices(['on', 'off']))
  .action(async (code: string, state: string) => (await operator()).allowSms(code, state === 'on'));
practices
  .command('delete <code>')
  .description('delete a practice and destroy its key')
  .option('--yes', 'confirm that this cannot be undone')
  .action(async (code: string, {yes}: {yes?: true}) => (await operator()).remove(code, yes === true));

program
  .command('reset-second-factor <email>')
  .description('for someone who has lost both their authenticator and their recovery codes')
  .action(async (email: string) => (await operator()).resetSecondFactor(email));

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
