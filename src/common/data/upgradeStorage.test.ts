import {expect, test, vi} from 'vitest';
import {jsonOf} from '#test/release/fixture';
import {upgradeStorage} from './upgradeStorage';

const disk = vi.hoisted(() => new Map<string, string>());
vi.mock('#common/platform/storage', () => ({
  hasTabs: true,
  storage: {getItem: async key => disk.get(key) ?? null, setItem: async (key, value) => void disk.set(key, value)},
}));

function storedBy(release: string) {
  disk.clear();
  for (const [key, value] of Object.entries<string>(jsonOf(release, 'browser.json'))) disk.set(key, value);
}

test('what an open tab of release 1.0 writes after the upgrade is upgraded at the next start', async () => {
  storedBy('1.0.0');
  const oldViews = disk.get('views');
  await upgradeStorage();
  const [views, kept] = [disk.get('views'), JSON.parse(disk.get('kept'))];
  expect(views).not.toBe(oldViews);
  expect(kept.sent.length).toBeGreaterThan(0);

  disk.set('views', oldViews);
  const receipts = [kept.sent[0].id, 'later'].map(id => ({id, kind: 'prescription', status: 'open', sentAt: 0}));
  disk.set('kept', JSON.stringify({...kept, receipts}));
  await upgradeStorage();

  expect(disk.get('views')).toBe(views);
  expect(JSON.parse(disk.get('kept'))).toEqual({...kept, sent: [...kept.sent, expect.objectContaining({id: 'later'})]});
});

test('what release 1.1 has stored is left as it is', async () => {
  storedBy('1.1.0');
  await upgradeStorage();
  expect(Object.fromEntries(disk)).toEqual(jsonOf('1.1.0', 'browser.json'));
});

test("a sent form's answers are left as they are, whatever their questions are called", async () => {
  storedBy('1.1.0');
  const kept = JSON.parse(disk.get('kept'));
  kept.sent[0].body = {patientName: 'Mia', answers: {medication: 'Ramipril', receipts: ['post']}};
  disk.set('kept', JSON.stringify(kept));
  await upgradeStorage();
  expect(JSON.parse(disk.get('kept'))).toEqual(kept);
});
