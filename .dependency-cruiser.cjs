const forbid = (name, from, to) => ({name, severity: 'error', from, to});
const library = names => `(^|/)node_modules/(${names})(/|$)`;
const onlyIn = (names, home) => forbid(`one-home-for-${names}`, {pathNot: home}, {path: library(names)});

const SCREEN_FOLDER = '^src/screens/(patient|staff)/([A-Z][^/]*)/';

/** Lowest first. A lower one tells a higher one by an event. */
const AREAS = 'identity notify booking queue requests chat workflows practice integrations'.split(' ');
const SERVER_LAYERS = 'core words adapters migrations db jobs features backup http commands'.split(' ');
const COMMON_LAYERS = 'domain contract theme i18n platform client data'.split(' ');

/** No folder imports a later one, so none can be part of a circle. */
const inOrder = (parent, folders, to = {}) =>
  folders
    .slice(0, -1)
    .map((folder, place) =>
      forbid(
        `${folder}-imports-nothing-higher`,
        {path: `^${parent}/${folder}/`},
        {path: `^${parent}/(${folders.slice(place + 1).join('|')})/`, ...to},
      ),
    );

module.exports = {
  forbidden: [
    ...inOrder('server/features', AREAS),
    ...inOrder('server', SERVER_LAYERS, {dependencyTypesNot: ['type-only']}),
    ...inOrder('src/common', COMMON_LAYERS),
    {...forbid('no-circles-between-folders', {path: '^server/features/.+'}, {circular: true}), scope: 'folder'},
    ...AREAS.map(area =>
      forbid(
        `${area}-only-through-its-index`,
        {pathNot: `^server/features/${area}/`},
        {path: `^server/features/${area}/`, pathNot: `^server/features/${area}/index`},
      ),
    ),
    forbid('no-cycles', {}, {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}}),
    forbid('common-is-the-bottom', {path: '^src/common/'}, {path: '^src/(components|screens)/'}),
    forbid('components-know-no-screen', {path: '^src/components/'}, {path: '^src/screens/'}),
    forbid(
      'components-never-fetch-or-navigate',
      {path: '^src/components/'},
      {
        path: ['^src/common/client/', '^src/common/data/', library('@react-navigation')],
        pathNot: '^src/common/data/(useTimes|practice)\\.ts$',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid('no-screen-imports-another', {path: SCREEN_FOLDER}, {path: SCREEN_FOLDER, pathNot: '^src/screens/$1/$2/'}),
    forbid('shared-knows-no-screen', {path: '^src/screens/[^/]+/shared/'}, {path: SCREEN_FOLDER}),
    forbid(
      'areas-stay-apart',
      {path: '^src/screens/([^/]+)/'},
      {path: '^src/screens/[^/]+/', pathNot: '^src/screens/$1/'},
    ),
    forbid(
      'domain-is-pure',
      {path: '^src/common/domain/'},
      {pathNot: ['^src/common/domain/', library('moment|moment-timezone|culori')]},
    ),
    forbid(
      'contract-needs-only-domain',
      {path: '^src/common/contract/'},
      {pathNot: ['^src/common/(contract|domain)/', library('zod')]},
    ),
    forbid(
      'server-takes-only-domain-and-contract',
      {path: '^server/'},
      {path: '^src/', pathNot: '^src/common/(domain|contract)/'},
    ),
    forbid('app-never-imports-the-server', {path: '^(src|web)/'}, {path: '^server/'}),
    forbid(
      'server-ships-its-libraries',
      {path: '^server/'},
      {dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only']},
    ),
    onlyIn('axios', '^src/common/client/'),
    onlyIn('@tanstack/(react-query|query-core)', '^src/common/(client|data)/'),
    onlyIn('@tanstack/virtual-core', '^src/components/ui/rowWindow'),
    onlyIn('@bugsnag|@sentry', '^src/common/platform/crashReports/'),
    onlyIn('@react-native-firebase', '^src/common/(platform|client/live)/'),
    onlyIn('@react-native-async-storage|react-native-keychain|react-native-vision-camera', '^src/common/platform/'),
    onlyIn('better-sqlite3|pg', '^server/db/engines/'),
    onlyIn('nodemailer|firebase-admin|web-push', '^server/adapters/'),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '(\\.test\\.tsx?|\\.mts)$'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    preserveSymlinks: true,
    enhancedResolveOptions: {exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default']},
  },
};
