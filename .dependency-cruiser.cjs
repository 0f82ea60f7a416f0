const forbid = (name, from, to) => ({name, severity: 'error', from, to});
const library = names => `(^|/)node_modules/(${names})(/|$)`;
const onlyIn = (names, home) => forbid(`one-home-for-${names}`, {pathNot: home}, {path: library(names)});

const SCREEN_FOLDER = '^src/screens/(patient|staff)/([A-Z][^/]*)/';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}}),
    forbid('common-is-the-bottom', {path: '^src/common/'}, {path: '^src/(components|screens)/'}),
    forbid('components-know-no-screen', {path: '^src/components/'}, {path: '^src/screens/'}),
    forbid(
      'components-never-fetch-or-navigate',
      {path: '^src/components/'},
      {
        path: ['^src/common/(api|live)/', '^src/common/data/', library('@react-navigation')],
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
    onlyIn('axios', '^src/common/api/'),
    onlyIn('@tanstack', '^src/common/data/'),
    onlyIn('i18next', '^src/common/i18n/'),
    onlyIn('@bugsnag|@sentry', '^src/common/platform/crashReports/'),
    onlyIn('@react-native-firebase', '^src/common/(platform|live)/'),
    onlyIn('@react-native-async-storage|react-native-keychain|react-native-vision-camera', '^src/common/platform/'),
    onlyIn('better-sqlite3|pg|nodemailer|firebase-admin|web-push', '^server/adapters/'),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '(\\.test\\.tsx?|\\.mts)$'},
    tsPreCompilationDeps: true,
    preserveSymlinks: true,
    enhancedResolveOptions: {exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default']},
  },
};
