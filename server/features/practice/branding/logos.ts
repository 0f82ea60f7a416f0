import {randomUUID} from 'node:crypto';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    logos: {id: string; practiceId: string; png: Buffer};
  }
}

export const logoOf = async (scope: Scope): Promise<Buffer | undefined> =>
  (await scope.from('logos').select('png').executeTakeFirst())?.png;

/** Each logo has an id of its own, so that its URL can be cached for good. */
export async function replaceLogo(scope: Scope, png: Buffer | null): Promise<void> {
  const id = randomUUID();
  await scope.delete('logos').execute();
  if (png) await scope.insert('logos', {id, png}).execute();
  await scope.updatePractice({logoId: png && id});
}
