// Runs a TypeScript program of this project in this process, after installing and building what it needs.
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {setUp} from './setUp.mjs';

setUp();
const [program] = process.argv.splice(2, 1);
await import('tsx');
await import(pathToFileURL(resolve(program)).href);
