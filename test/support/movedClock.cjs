// Preloaded into a server's process: moves Date.now, and nothing else, by the milliseconds in a file.
const {readFileSync} = require('node:fs');

const realNow = Date.now;
Date.now = () => realNow() + Number(readFileSync(process.env.CLOCK_OFFSET_FILE, 'utf8'));
