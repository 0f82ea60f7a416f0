import {setUp} from './setUp.mjs';

setUp();
process.argv.splice(2, 0, 'serve');
await import('../bin/waiting-room.mjs');
