// The phone's real SDKs, up to the point where a report would leave JavaScript.
import {WITHHELD} from './scrub';

const CANARY = 'Ada Canary';

function startWith(keys) {
  jest.resetModules();
  jest.doMock('../../../../phone.json', () => ({appId: 'app.waitingroom', version: '1.2.3', buildNumber: 7, ...keys}));
  jest.requireActual('react-native').NativeModules.BugsnagReactNativeEmitter = {addListener() {}, removeListeners() {}};
  const crashReports = jest.requireActual('.');
  crashReports.startCrashReports();
  return crashReports;
}

function leakyError() {
  const error = Object.assign(new TypeError(CANARY, {cause: {body: CANARY}}), {config: {data: CANARY}});
  error.stack = `TypeError: ${CANARY}\n    at join (address at index.android.bundle:1:4711)`;
  return error;
}

test('Bugsnag hands the native side a report without the patient or the phone in it', async () => {
  let dispatch;
  const report = new Promise(resolve => (dispatch = resolve));
  jest.doMock('@bugsnag/react-native/src/native', () => ({
    NativeClient: {
      configure: () => ({
        apiKey: 'a'.repeat(32),
        autoTrackSessions: false,
        autoDetectErrors: false,
        enabledBreadcrumbTypes: [],
        logger: null,
      }),
      getPayloadInfo: () => ({
        app: {version: '1.2.3'},
        device: {id: CANARY, osName: 'android', runtimeVersions: {hermes: '1'}},
        deviceMetadata: {name: CANARY},
        breadcrumbs: [{message: CANARY}],
        threads: [{name: CANARY}],
      }),
      dispatch,
    },
  }));
  Object.assign(globalThis, {RN$Bridgeless: true, RN$registerCallableModule() {}});
  startWith({bugsnagApiKey: 'a'.repeat(32)}).reportCrash(leakyError());

  expect(JSON.stringify(await report)).not.toContain(CANARY);
  // Android's side fails without these lists, maps and runtime versions.
  expect(await report).toMatchObject({breadcrumbs: [], threads: [], user: {}, metadata: {}, unhandled: false});
  expect((await report).device).toEqual({osName: 'android', runtimeVersions: {hermes: '1'}});
  expect((await report).errors[0]).toEqual({
    type: 'reactnativejs',
    errorClass: 'TypeError',
    errorMessage: WITHHELD,
    stacktrace: [{file: 'index.android.bundle', method: 'join', lineNumber: 1, columnNumber: 4711}],
  });
});

test('Sentry works without its native side, and sends a report without the patient in it', async () => {
  const sent = new Promise(resolve => {
    globalThis.fetch = async (_, {body}) => (resolve(body), new Response());
  });
  startWith({sentryDsn: 'http://key@127.0.0.1/1'}).reportCrash(leakyError());

  expect(await sent).not.toContain(CANARY);
  const event = JSON.parse((await sent).split('\n')[2]);
  expect(event).toMatchObject({release: 'app.waitingroom@1.2.3', dist: '7'});
  expect(event.exception.values[0]).toMatchObject({
    type: 'TypeError',
    value: WITHHELD,
    stacktrace: {frames: [{filename: 'app:///index.android.bundle', function: 'join'}]},
  });
});
