// A small program that plays the practice software on a real folder, and a Chromium that may use that folder.
import {mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {chromium, type Page} from '@playwright/test';
import {launchOptions} from '../../scripts/chromium.cjs';
import {gdtFile, readStrictly, type Fields} from './gdt';

export function startPracticeSoftware(folder: string) {
  mkdirSync(folder, {recursive: true});
  const write = (name: string, bytes: Buffer | string) => writeFileSync(join(folder, name), bytes);
  const software = {
    write,
    files: () => readdirSync(folder).sort(),
    /** The patient on its screen, as far as they differ from Käthe Weiß. */
    openPatient: {} as Fields,
    /** It uses one name for every patient, as some programs do. */
    pressKey: (patient?: Fields) => write('WARTEZIMPRAX_EDV.GDT', gdtFile(patient ?? software.openPatient)),
    filed: [] as {fields: Record<string, string[]>; pdf: Buffer}[],
    /** A file that it could not read at first sight. */
    faults: [] as string[],
    stop: () => clearInterval(importing),
  };

  function importFile(name: string) {
    const fields = readStrictly(readFileSync(join(folder, name)));
    if (fields[8000][0] === '6300') return software.pressKey();
    const pdf = join(folder, fields[6305][0]);
    software.filed.push({fields, pdf: readFileSync(pdf)});
    rmSync(pdf);
  }

  const importing = setInterval(() => {
    for (const name of software.files().filter(each => /^PRAX_EDVWARTEZIM\.\d{3}$/.test(each))) {
      try {
        importFile(name);
      } catch (error) {
        software.faults.push(`${name}: ${error}`);
      }
      rmSync(join(folder, name));
    }
  }, 10);
  return software;
}

/** Headless Chromium shows no prompt, so its profile says what a person would have answered. */
export function allowFolders(profile: string, origin: string, allowed = true) {
  const forOrigin = allowed ? {[`${origin},*`]: {setting: 1}} : {};
  const exceptions = {file_system_write_guard: forOrigin, file_system_read_guard: forOrigin};
  mkdirSync(join(profile, 'Default'), {recursive: true});
  writeFileSync(join(profile, 'Default/Preferences'), JSON.stringify({profile: {content_settings: {exceptions}}}));
}

/** The whole browser, since the headless shell has no profiles. */
export const startBrowser = (profile: string, options: object) =>
  chromium.launchPersistentContext(profile, {...launchOptions(), ...options});

/** Drops a file or folder from the disk on the page. Headless Chromium has no folder picker. */
export async function dropOn(page: Page, path: string) {
  const session = await page.context().newCDPSession(page);
  const drag = {x: 700, y: 400, data: {items: [], files: [path], dragOperationsMask: 1}};
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await session.send('Input.dispatchDragEvent', {type, ...drag});
}
