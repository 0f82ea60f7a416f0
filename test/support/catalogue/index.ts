import {SCREEN_PATHS} from '#common/routes';
import {PATIENT_SCENES} from './patientScenes';
import type {Scene, Scenes} from './scene';
import {STAFF_SCENES} from './staffScenes';

export {WRITES, type Write} from './writes';

export type Area = 'patient' | 'staff';

export interface Entry extends Scene {
  /** `MyWait-called` */
  name: string;
  screen: string;
  state: string;
  area: Area;
  /** `/p/:code/wait/:ticketId` */
  pattern: string;
}

interface Paths {
  [screen: string]: string | {path: string; screens: Paths};
}

const patternsOf = (paths: Paths, above = ''): [screen: string, pattern: string][] =>
  Object.entries(paths).flatMap(([screen, own]) => {
    const pattern = `${above}/${typeof own === 'string' ? own : own.path}`;
    return [[screen, pattern], ...(typeof own === 'string' ? [] : patternsOf(own.screens ?? {}, pattern))];
  });

const PATTERNS = new Map(patternsOf(SCREEN_PATHS as Paths));

const entriesOf = (area: Area, table: Record<string, Scenes>): Entry[] =>
  Object.entries(table).flatMap(([screen, scenes]) =>
    Object.entries(scenes).map(([state, scene]) => ({
      ...scene,
      name: `${screen}-${state}`,
      screen,
      state,
      area,
      pattern: PATTERNS.get(screen) ?? '',
    })),
  );

/** Every screen in its main states. The browser tests and `npm run screenshots` both play it. */
export const CATALOGUE = [...entriesOf('patient', PATIENT_SCENES), ...entriesOf('staff', STAFF_SCENES)];

export const USUAL = CATALOGUE.filter(({state}) => state === 'usual');

/** Every screen while it loads, after it has failed to, and offline. */
export const IN_TROUBLE: Entry[] = USUAL.flatMap(entry =>
  (['loading', 'failed', 'offline'] as const).map(condition => ({
    ...entry,
    condition,
    state: condition,
    name: `${entry.screen}-${condition}`,
  })),
);
