// The `#` imports, from tsconfig.json, for the tools that do not read it themselves.
const {join} = require('node:path');
const {paths} = require('../tsconfig.json').compilerOptions;

/** `#common` and the others, each with its folder. */
module.exports = Object.entries(paths).map(([pattern, [folder]]) => ({
  find: pattern.replace('/*', ''),
  replacement: join(__dirname, '..', folder.replace('/*', '')),
}));
