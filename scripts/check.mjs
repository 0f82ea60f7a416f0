// For everyday use: lint, types, and the tests that a change touches. The change is all since the argument, or since HEAD.
import {execFileSync} from 'node:child_process';
import {setUp} from './setUp.mjs';
import {runSteps} from './steps.mjs';

setUp();
const git = (...args) => execFileSync('git', args, {encoding: 'utf8'}).split('\n').filter(Boolean);
const [since] = git('rev-parse', process.argv[2] ?? 'HEAD');
const changed = [
  ...git('diff', '--name-only', '--diff-filter=d', since),
  ...git('ls-files', '-o', '--exclude-standard'),
];

function onChanged(name, command, pattern) {
  const files = changed.filter(file => pattern.test(file)).map(file => `"${file}"`);
  return files.length > 0 && {[name]: `${command} ${files.join(' ')}`};
}

const passed = await runSteps([
  {
    ...onChanged('Formatting', 'npx prettier --check --ignore-unknown --log-level warn', /./),
    Types: 'npx tsc',
    ...onChanged('ESLint', 'npx eslint --max-warnings 0 --no-warn-ignored', /\.([cm]?[jt]s|tsx)$/),
    'Import rules': 'npx depcruise App.tsx src server web',
    'Component tests': `npx jest --changedSince ${since}`,
  },
  {
    'Unit and server tests': `npx vitest run --project unit --project "sqlite*" --changed ${since}`,
    // They meet the screens only as a build, so no import tells which of them a change touches.
    ...onChanged('Changed browser tests', 'npx playwright test', /\.spec\.ts$/),
  },
]);
process.exitCode = passed ? 0 : 1;
