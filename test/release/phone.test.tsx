import {jsonOf, releases, TYPED} from './fixture';

test.each(releases())('what release %s stored on a phone opens whole', async release => {
  jest.resetModules();
  const {now, deviceId, key, disk} = jsonOf(release, 'phone.json');
  jest.spyOn(Date, 'now').mockReturnValue(now);
  await require('react-native-keychain').setGenericPassword('key', key, {service: 'waiting-room.storage'});
  await require('@react-native-async-storage/async-storage').createAsyncStorage('waiting-room').setMany(disk);

  await require('#common/data/startData').loadData();

  expect(require('#common/client/identity').useDevice.getState()).toMatchObject({
    deviceId,
    typedName: TYPED.name,
    savedPractices: [{name: 'Praxis Nord'}],
  });
  expect(require('#common/data/patient/localRecords').useLocalRecords.getState()).toMatchObject({
    unsent: [{body: TYPED.unsent}],
    drafts: [{values: {text: TYPED.draft}}],
  });
  const {queryClient} = require('#common/client/views/cache');
  const {views} = JSON.parse(jsonOf(release, 'browser.json').views);
  expect(views.length).toBeGreaterThan(2);
  for (const {address, view} of views) {
    const opened = queryClient.getQueryData(['patient', address]).view;
    expect(opened).toMatchObject(view);
    if (release !== '1.0.0') continue;
    for (const wait of [opened, ...(opened.queues ?? [])]) expect(wait.waitMinutes).toBe(wait.etaMinutes);
  }
});
