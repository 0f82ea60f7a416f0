import * as z from 'zod/mini';
import {isSameName} from '#common/domain/input/sameName';

/** The schema, refusing a name that one of `all` has. The API allows twins, so a name that stays as it `was` passes. */
export const withUnusedName = <Schema extends z.ZodMiniType<{name?: string}>>(
  schema: Schema,
  all: readonly {id: string; name: string}[],
  was?: {id: string; name: string},
): Schema =>
  schema.check(
    z.refine<z.output<Schema>>(
      ({name = ''}) => name === was?.name || !all.some(other => other.id !== was?.id && isSameName(other.name, name)),
      {error: 'name_in_use', path: ['name']},
    ),
  );
