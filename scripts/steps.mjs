import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {stripVTControlCharacters} from 'node:util';

/** How Vitest, Playwright and Jest name a failed test. */
const FAILED_TEST = /^[ ⎯]*(FAIL |\d+\) test\/|● .* › |Unhandled (Error|Rejection)).*/gm;

async function runStep(command) {
  const started = Date.now();
  const child = spawn(command, {shell: true, stdio: ['ignore', 'pipe', 'pipe']});
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => output.push(chunk));
  const [status] = await once(child, 'close');
  return {passed: status === 0, output: Buffer.concat(output), seconds: Math.round((Date.now() - started) / 1000)};
}

/**
 * Runs the lanes side by side, and each lane's steps, given as name and command, in order. After a failure no step
 * starts, and what failed is printed last. True if all passed.
 */
export async function runSteps(lanes) {
  const results = new Map();
  const failures = () => [...results].filter(([, {passed}]) => !passed);
  await Promise.all(
    lanes.map(async lane => {
      for (const [name, command] of Object.entries(lane)) {
        if (failures().length > 0) return;
        console.log(`== ${name}: started`);
        const result = await runStep(command);
        results.set(name, result);
        console.log(result.passed ? `== ${name}\n${result.output}` : `== ${name}: FAILED, see below`);
      }
    }),
  );
  for (const [name, {output}] of failures()) console.log(`== ${name}\n${output}`);
  // Whoever sees only the end of the output still learns which tests failed.
  for (const [, {output}] of failures())
    for (const line of new Set(stripVTControlCharacters(String(output)).match(FAILED_TEST))) console.log(line.trim());
  for (const name of lanes.flatMap(Object.keys)) {
    const {passed, seconds} = results.get(name) ?? {};
    console.log(`${name}: ${results.has(name) ? `${passed ? 'passed' : 'FAILED'} in ${seconds} s` : 'not run'}`);
  }
  return failures().length === 0;
}
