// Reads the built files, and looks up in MDN's compatibility data what they use.
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {resolve} from 'node:path';
import {parse} from 'acorn';
import {full} from 'acorn-walk';

const data = createRequire(resolve('package.json'))('@mdn/browser-compat-data');

export type Browsers = Record<string, number>;

/** For a path in MDN's data, such as `api.Crypto.randomUUID`. */
const entryOf = (feature: string) => feature.split('.').reduce((parent, name) => parent?.[name], data);

/** The first version that has it under its own name; Infinity if none has. */
function firstVersion(feature: string, browser: string): number {
  const versions = [entryOf(feature).__compat.support[browser] ?? []]
    .flat()
    .filter(({flags, prefix, alternative_name: otherName}) => !flags && !prefix && !otherName)
    .map(({version_added: added}) => parseFloat(String(added).replace('≤', '')) || Infinity);
  return Math.min(...versions);
}

const allHave = (browsers: Browsers, feature: string): boolean =>
  Object.entries(browsers).every(([browser, version]) => firstVersion(feature, browser) <= version);

const namesIn = (parent: string): string[] => Object.keys(entryOf(parent)).filter(name => name !== '__compat');
const childrenOf = (parent: string): string[] => namesIn(parent).map(name => `${parent}.${name}`);
const lastName = (feature: string): string =>
  feature
    .split('.')
    .at(-1)
    .replace(/_static$/, '');

const GLOBALS = [...childrenOf('javascript.builtins'), ...childrenOf('api')];
const MEMBERS = GLOBALS.flatMap(childrenOf);

const built = (ending: string): string[] =>
  readdirSync('dist/web', {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith(ending) && !name.includes('polyfills-'))
    .map(name => readFileSync(`dist/web/${name}`, 'utf8'));

/** Syntax up to ES2019 is older than all our browsers. What came after ES2022 does not parse at all. */
function newSyntaxOf(node): string | false {
  const {type, operator, regex, key} = node;
  if (type === 'ChainExpression') return 'operators.optional_chaining';
  if (operator === '??') return 'operators.nullish_coalescing';
  if (['??=', '||=', '&&='].includes(operator)) return 'operators.nullish_coalescing_assignment';
  if (type === 'StaticBlock') return 'classes.static.initialization_blocks';
  if (type === 'MethodDefinition' && key.type === 'PrivateIdentifier') return 'classes.private_class_methods';
  if (node.left?.type === 'PrivateIdentifier') return 'classes.private_class_fields_in';
  if (regex?.flags.includes('d')) return 'builtins.RegExp.hasIndices';
  // The build turns a pattern that it cannot rewrite into a string, which then fails only when it runs.
  const pattern = regex?.pattern ?? (node.callee?.name === 'RegExp' && JSON.stringify(node.arguments[0] ?? ''));
  return /\(\?<[=!]/.test(pattern || '') && 'regular_expressions.lookbehind_assertion';
}

const GLOBAL_OBJECTS = ['window', 'globalThis', 'self'];
const INSTANCES = {navigator: 'Navigator', document: 'Document', crypto: 'Crypto', performance: 'Performance'};

/** A script does not say what type an object has. So a method is looked for by its name, in the types that pages use. */
const USUAL_TYPES =
  /^(javascript\.builtins\.(Array|String|Set|Map|Promise|RegExp|Date)|api\.((HTML|HTMLDialog|HTMLForm|HTMLInput|HTMLMedia|HTMLVideo)?Element|Node|Document|Blob|AbortSignal|CSSStyleSheet|MediaQueryList|CanvasRenderingContext2D))\.\w+$/;
const METHODS = MEMBERS.filter(feature => USUAL_TYPES.test(feature) && !/(_static|\.alpha)$/.test(feature));

function methodsCalled(name: string, browsers: Browsers): string[] {
  const all = METHODS.filter(feature => lastName(feature) === name);
  return all.some(feature => allHave(browsers, feature)) ? [] : all;
}

const walkScripts = (visit: (node) => void): void =>
  built('.js').forEach(code => full(parse(code, {ecmaVersion: 2022, sourceType: 'module'}), visit));

const lackedBy = (browsers: Browsers, used: string[]): string[] =>
  [...new Set(used)].filter(feature => entryOf(feature)?.__compat && !allHave(browsers, feature)).sort();

/** The syntax, built-ins and browser interfaces that the scripts use and one of the browsers lacks. */
export function missingForScripts(browsers: Browsers): string[] {
  const [syntax, globals, members, methods] = [1, 2, 3, 4].map(() => new Set<string>());
  walkScripts(node => {
    const found = newSyntaxOf(node);
    if (found) syntax.add(`javascript.${found}`);
    if (node.type === 'Identifier') globals.add(node.name);
    if (node.type === 'CallExpression' && node.callee.property && !node.callee.computed)
      methods.add(node.callee.property.name);
    if (node.type !== 'MemberExpression' || node.computed) return;
    const owner = node.object.name ?? node.object.property?.name;
    if (GLOBAL_OBJECTS.includes(node.object.name)) globals.add(node.property.name);
    else members.add(`${INSTANCES[owner] ?? owner}.${node.property.name}`);
  });
  const used = [
    ...syntax,
    ...GLOBALS.filter(feature => globals.has(lastName(feature))),
    ...MEMBERS.filter(feature => members.has(`${feature.split('.').at(-2)}.${lastName(feature)}`)),
    ...[...methods].flatMap(name => methodsCalled(name, browsers)),
  ];
  return lackedBy(browsers, used);
}

const matches = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map(([, name]) => name);
const selectorsIn = (text: string): string[] => matches(text, /:([a-z-]+)/g).map(name => `css.selectors.${name}`);

const STYLE_KEYS = new Set(
  matches(
    readFileSync('node_modules/react-native/Libraries/StyleSheet/StyleSheetTypes.d.ts', 'utf8'),
    /^ {2}(\w+)\?:/gm,
  ),
);

const NEW_VALUES = {
  'css.types.length.viewport_percentage_units_dynamic': /\d[dsl]v[hw]\b/,
  'css.types.color.color-mix': /color-mix\([^)]/,
  'css.types.color.oklch': /oklch\([\d.]/,
};

/** The same for CSS. react-native-web's styles are objects in the scripts, so every key that React Native has for styles counts. */
export function missingForStyles(browsers: Browsers): string[] {
  const sheets = built('.css').join('');
  const properties = new Set(matches(sheets, /[{;]([a-z-]+):/g));
  const used = [
    ...matches(sheets, /([^{}]+){/g).flatMap(selectorsIn),
    ...matches(sheets, /@([a-z-]+)/g).map(name => `css.at-rules.${name}`),
  ];
  const noteValue = (text: string) => used.push(...Object.keys(NEW_VALUES).filter(one => NEW_VALUES[one].test(text)));
  noteValue(sheets);
  walkScripts(({type, key, value, callee, arguments: given}) => {
    const text = (node): string => String(node?.value ?? node?.quasis?.[0].value.raw ?? '');
    if (type === 'Property' && STYLE_KEYS.has(key.name)) {
      properties.add(key.name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`));
      noteValue(text(value));
    }
    if (/^(querySelector|closest$|matches$)/.test(callee?.property?.name)) used.push(...selectorsIn(text(given[0])));
  });
  // Every box of react-native-web is a flex box.
  const featureOf = (name: string) =>
    `css.properties.${name}${/^(row-|column-)?gap$/.test(name) ? '.flex_context' : ''}`;
  return lackedBy(browsers, [...used, ...[...properties].map(featureOf)]);
}

/** The first version of each browser that has the feature. */
export const firstToHave = (feature: string, browsers: Browsers): Browsers =>
  Object.fromEntries(Object.keys(browsers).map(browser => [browser, firstVersion(feature, browser)]));
