import {describe, expect, test, vi} from 'vitest';
import {ApiProblem} from '#common/client/ApiProblem';
import {MINUTE, SECOND} from '#common/domain/time';
import type {Folder} from '#common/platform/folder/types';
import {FolderReader, type Take} from './FolderReader';
import {writeToFolder} from './writeToFolder';

vi.mock('#common/platform/storage/ids', () => ({newId: () => crypto.randomUUID()}));

const NAMES = {ownName: 'WARTE', softwareName: 'EDV1', fileName: ''};
const bytesOf = (text: string) => new TextEncoder().encode(text).buffer;

/** For the races and waits that a real folder cannot be made to show; the browser tests use a real one. */
function folderInMemory() {
  const clock = {now: 100 * MINUTE};
  const files = new Map<string, {bytes: ArrayBuffer; modifiedAt: number}>();
  const put = (name: string, text: string, modifiedAt = clock.now) =>
    files.set(name, {bytes: bytesOf(text), modifiedAt});
  const folder: Folder = {
    name: 'GDT',
    isAllowed: async () => true,
    askToAllow: async () => {},
    fileNames: async () => [...files.keys()],
    async file(name) {
      const file = files.get(name);
      return file && {name, size: file.bytes.byteLength, modifiedAt: file.modifiedAt, read: async () => file.bytes};
    },
    write: async (name, bytes) => void files.set(name, {bytes, modifiedAt: clock.now}),
    rename: async (name, newName) => void files.set(newName, files.get(name)).delete(name),
    remove: async name => void files.delete(name),
  };
  const contents = () => Object.fromEntries([...files].map(([name, {bytes}]) => [name, Buffer.from(bytes).toString()]));
  return {clock, folder, put, contents};
}

describe('reading', () => {
  function watching(answer: Take = async () => ({takenBefore: false})) {
    const disk = folderInMemory();
    const take = vi.fn(answer);
    const reader = new FolderReader(disk.folder, NAMES, take, () => disk.clock.now);
    async function pass(duration: number) {
      for (const end = disk.clock.now + duration; disk.clock.now < end; disk.clock.now += 500) await reader.look();
    }
    return {...disk, take, pass, causes: () => reader.badFiles.map(({name, problem}) => `${name} ${problem.code}`)};
  }

  test('a growing file waits, and an incomplete one is sent once and named only after a while', async () => {
    const {put, pass, take, causes} = watching(() => Promise.reject(new ApiProblem(400, {code: 'gdt_incomplete'})));
    for (const text of ['0', '01', '013']) await (put('WARTEEDV1.GDT', text), pass(500));
    expect(take).not.toHaveBeenCalled();
    await pass(5 * SECOND);
    expect(causes()).toEqual([]);
    await pass(6 * SECOND);
    expect(causes()).toEqual(['WARTEEDV1.GDT gdt_incomplete']);
    expect(take).toHaveBeenCalledOnce();
  });

  test('the next patient, written under the same name while the server answers, is not deleted unread', async () => {
    const {put, pass, take, contents} = watching();
    put('WARTEEDV1.GDT', 'first');
    take.mockImplementationOnce(async () => (put('WARTEEDV1.GDT', 'other'), {takenBefore: false}));
    await pass(3 * SECOND);
    expect(take.mock.calls.map(([bytes]) => Buffer.from(bytes).toString())).toEqual(['first', 'other']);
    expect(contents()).toEqual({});
  });

  test('a file that another desk took is left to it at first, and one that cannot be deleted is named', async () => {
    const {put, pass, take, folder, causes} = watching(async () => ({takenBefore: true}));
    const remove = vi.spyOn(folder, 'remove').mockRejectedValue(new Error('read only'));
    put('WARTEEDV1.GDT', 'first');
    await pass(2 * SECOND);
    expect(remove).not.toHaveBeenCalled();
    await pass(MINUTE);
    expect(causes()).toEqual(['WARTEEDV1.GDT gdt_not_deleted']);
    expect(take).toHaveBeenCalledOnce();
  });

  test("a share's wrong clock makes no file old that came while we looked", async () => {
    const {put, pass, take} = watching();
    put('WARTEEDV1.001', 'before', 0);
    await pass(SECOND);
    put('WARTEEDV1.002', 'since', 0);
    await pass(SECOND);
    expect(take.mock.calls.map(([, {isOld}]) => isOld)).toEqual([true, false]);
  });
});

describe('writing', () => {
  async function withoutWaiting<Value>(work: () => Promise<Value>) {
    vi.useFakeTimers();
    const [value] = await Promise.all([work(), vi.runAllTimersAsync()]).finally(vi.useRealTimers);
    return value;
  }

  test('desks that write at the same moment overwrite nothing, and only under temporary names', async () => {
    const {folder, contents, put} = folderInMemory();
    put('wait-0123abcd-EDV1WARTE.000.tmp', 'left by a closed tab', 0);
    const write = vi.spyOn(folder, 'write');
    const send = (text: string) => writeToFolder(folder, NAMES, {record: bytesOf(text)});
    const names = await withoutWaiting(() => Promise.all(['a', 'b', 'c'].map(send)));
    expect(contents()).toEqual({[names[0]]: 'a', [names[1]]: 'b', [names[2]]: 'c'});
    expect(write.mock.calls.filter(([name]) => !name.endsWith('.tmp'))).toEqual([]);
  });

  test('a file of a fixed name that has not been collected stays, and no PDF is left behind', async () => {
    const {folder, contents, put} = folderInMemory();
    put('import.gdt', 'earlier');
    const outgoing = {record: bytesOf('later'), pdf: {name: 'W1.pdf', bytes: bytesOf('pdf')}};
    const write = () => writeToFolder(folder, {...NAMES, fileName: 'IMPORT.GDT'}, outgoing).catch(({code}) => code);
    expect(await withoutWaiting(write)).toBe('gdt_not_collected');
    expect(contents()).toEqual({'import.gdt': 'earlier'});
  });
});
