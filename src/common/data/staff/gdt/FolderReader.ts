import {ApiProblem} from '#common/client/ApiProblem';
import {fileProblems} from '#common/contract/gdt';
import {addresseeOf, hasGdtEnding, LARGEST_GDT_FILE, type Partners} from '#common/domain/gdt/files';
import {MINUTE, SECOND} from '#common/domain/time';
import type {DiskFile, Folder} from '#common/platform/folder/types';

/** Hands a file to the server. Rejects with an `ApiProblem`. */
export type Take = (bytes: ArrayBuffer, about: {version: string; isOld: boolean}) => Promise<{takenBefore: boolean}>;

export interface BadFile {
  name: string;
  problem: ApiProblem;
}

/** One state of one file. Any change to the file begins a new one. */
interface Sighting {
  version: string;
  seenAt: number;
  writtenAt: number;
  /** Nothing is done with it before this. */
  waitsUntil: number;
  /** The server has it, and it only remains to be deleted. */
  isTaken?: boolean;
  problem?: ApiProblem;
}

/** A file must stay as it is for this long before it is read. */
const SETTLING = 400;
/** Then a file that is incomplete, locked or not to be deleted is named. */
const PATIENCE = 10 * SECOND;
const RETRY_PAUSE = 3 * SECOND;
const OLD_AFTER = 10 * MINUTE;
const HEAD_BYTES = 4096;

/** The same at every desk. Shares round a file's time differently, so it counts in seconds. */
const versionOf = ({name, size, modifiedAt}: DiskFile): string =>
  `${name.toUpperCase().slice(-60)} ${size} ${Math.floor(modifiedAt / SECOND)}`;

const problem = (code: string): ApiProblem => new ApiProblem(400, {code});

const MAY_PASS = [fileProblems.gdt_incomplete.code, 'gdt_locked', 'gdt_not_deleted'];

/** Takes the files that are addressed to us out of a folder. The server sees to it that each counts once. */
export class FolderReader {
  private sightings = new Map<string, Sighting>();
  private lastLookAt = -Infinity;

  constructor(
    private readonly folder: Folder,
    private readonly partners: Partners,
    private readonly take: Take,
    private readonly now: () => number = Date.now,
  ) {}

  get badFiles(): BadFile[] {
    return [...this.sightings].flatMap(([name, {problem: found, seenAt}]) => {
      const isDue = found && (!MAY_PASS.includes(found.code) || this.now() - seenAt > PATIENCE);
      return isDue ? [{name, problem: found}] : [];
    });
  }

  /** Call it often, and never twice at once. Rejects if the folder cannot be read. */
  async look(): Promise<void> {
    const names = (await this.folder.fileNames()).filter(hasGdtEnding);
    const present = new Map<string, Sighting>();
    const due: [DiskFile, Sighting][] = [];
    for (const name of names) {
      const file = await this.folder.file(name).catch(() => undefined);
      if (!file) continue;
      const sighting = this.sight(file);
      present.set(name, sighting);
      if (sighting.waitsUntil <= this.now()) due.push([file, sighting]);
    }
    this.sightings = present;
    this.lastLookAt = this.now();
    due.sort(([a], [b]) => a.modifiedAt - b.modifiedAt || a.name.localeCompare(b.name));
    for (const [file, sighting] of due)
      await (sighting.isTaken ? this.remove(file, sighting) : this.read(file, sighting));
  }

  private sight(file: DiskFile): Sighting {
    const [version, now] = [`${versionOf(file)} ${file.modifiedAt}`, this.now()];
    const known = this.sightings.get(file.name);
    if (known?.version === version) return known;
    // A share's clock may be wrong, so the file's own time counts only where we were not looking.
    const writtenAt = now - this.lastLookAt < OLD_AFTER ? now : file.modifiedAt;
    return {version, seenAt: now, writtenAt, waitsUntil: now + SETTLING};
  }

  private async read(file: DiskFile, sighting: Sighting): Promise<void> {
    const leave = (cause?: ApiProblem, pause = Infinity): void =>
      void Object.assign(sighting, {problem: cause, waitsUntil: this.now() + pause});
    const isNamedForUs = addresseeOf(file.name, '', this.partners) === 'us';
    if (file.size > LARGEST_GDT_FILE) return leave(isNamedForUs ? problem('gdt_too_large') : undefined);
    const bytes = await file.read().catch(() => undefined);
    if (!bytes) return leave(isNamedForUs ? problem('gdt_locked') : undefined, RETRY_PAUSE);

    const addressee = addresseeOf(
      file.name,
      String.fromCharCode(...new Uint8Array(bytes.slice(0, HEAD_BYTES))),
      this.partners,
    );
    if (addressee !== 'us') return leave(addressee === 'unclear' ? problem('gdt_other_receiver') : undefined);
    try {
      const isOld = this.now() - sighting.writtenAt > OLD_AFTER;
      const {takenBefore} = await this.take(bytes, {version: versionOf(file), isOld});
      sighting.isTaken = true;
      // Whoever took it deletes it. If two did, the second might delete the next file of that name.
      if (takenBefore) leave(undefined, RETRY_PAUSE);
      else await this.remove(file, sighting);
    } catch (error) {
      const isFileAtFault = error instanceof ApiProblem && error.status === 400;
      if (isFileAtFault) leave(error);
      else leave(undefined, RETRY_PAUSE);
    }
  }

  private async remove({name, size, modifiedAt}: DiskFile, sighting: Sighting): Promise<void> {
    try {
      // Some programs use one name for every patient, and may have written the next one meanwhile.
      const present = await this.folder.file(name);
      if (present?.size === size && present.modifiedAt === modifiedAt) await this.folder.remove(name);
    } catch {
      Object.assign(sighting, {problem: problem('gdt_not_deleted'), waitsUntil: this.now() + RETRY_PAUSE});
    }
  }
}
