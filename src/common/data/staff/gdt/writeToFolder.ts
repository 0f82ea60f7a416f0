import {ApiProblem} from '#common/client/ApiProblem';
import type {GdtSettings} from '#common/contract/gdt';
import {nextFileName} from '#common/domain/gdt/files';
import {MINUTE} from '#common/domain/time';
import type {Folder} from '#common/platform/folder/types';
import {newId} from '#common/platform/storage/ids';

export interface Outgoing {
  record: ArrayBuffer;
  pdf?: {name: string; bytes: ArrayBuffer};
}

type Naming = Pick<GdtSettings, 'ownName' | 'softwareName' | 'fileName'>;

const TEMPORARY = /^wait-[\da-f]{8}-(.+)\.tmp$/;
const TRIES = 8;
const LONGEST_PAUSE = 800;
/** A temporary file that is this much older than our own was left by a tab that was closed. */
const ABANDONED_AFTER = 5 * MINUTE;

/** The names that are used, or that another desk's temporary file is about to get. */
async function namesTaken(folder: Folder, own?: string): Promise<string[]> {
  const now = own && (await folder.file(own))?.modifiedAt;
  const taken: string[] = [];
  for (const name of await folder.fileNames()) {
    const claimed = TEMPORARY.exec(name)?.[1];
    if (!claimed) taken.push(name);
    else if (!now || name === own) continue;
    else if (now - ((await folder.file(name))?.modifiedAt ?? 0) > ABANDONED_AFTER) await folder.remove(name);
    else taken.push(claimed);
  }
  return taken.map(name => name.toUpperCase());
}

/**
 * A file is empty while a browser writes it, so it gets its name only when it is whole. Renaming would replace another
 * file silently, so the temporary name also announces the final one to other desks. False if that is taken.
 */
async function place(folder: Folder, name: string, bytes: ArrayBuffer): Promise<boolean> {
  const temporary = `wait-${newId().slice(0, 8)}-${name}.tmp`;
  try {
    await folder.write(temporary, bytes);
    // Looked at twice, since one listing may miss a file that is renamed meanwhile.
    const taken = [...(await namesTaken(folder, temporary)), ...(await namesTaken(folder, temporary))];
    if (taken.includes(name.toUpperCase())) return false;
    await folder.rename(temporary, name);
    return true;
  } finally {
    await folder.remove(temporary).catch(() => {});
  }
}

async function placeRecord(folder: Folder, naming: Naming, record: ArrayBuffer): Promise<string> {
  const refused: string[] = [];
  for (let tries = 0; tries < TRIES; tries++) {
    const name = naming.fileName || nextFileName(naming, [...(await namesTaken(folder)), ...refused]);
    if (name && (await place(folder, name, record))) return name;
    if (name) refused.push(name);
    await new Promise(resolve => setTimeout(resolve, Math.random() * LONGEST_PAUSE));
  }
  throw new ApiProblem(409, {code: 'gdt_not_collected'});
}

/** The PDF comes first, since the record points to it; both or neither stay. Gives the record's file name. */
export async function writeToFolder(folder: Folder, naming: Naming, {record, pdf}: Outgoing): Promise<string> {
  if (pdf && !(await place(folder, pdf.name, pdf.bytes))) throw new Error('The name of the PDF is taken');
  try {
    return await placeRecord(folder, naming, record);
  } catch (error) {
    if (pdf) await folder.remove(pdf.name).catch(() => {});
    throw error;
  }
}
