import {useRef, useState} from 'react';
import type * as z from 'zod/mini';
import type {ApiProblem} from '#common/client/ApiProblem';
import {check} from '#common/contract/problems';
import type {Route} from '#common/contract/route';
import {differences, disputedItems, isSame, type Side} from '#common/domain/input/merge';
import {useStaffWords, useWords} from '#common/i18n';
import type {Action, Outcome} from '../useAction';
import {controlsOf, useFieldProblems, type Controls, type FieldBinding} from '../useFields';
import {useOffline} from '../useOffline';
import {shownOf} from './shownOf';
import {useEdits, type KeyOf} from './useEdits';
import {useKnownRecord} from './useKnownRecord';

interface EditedField<Value> {
  /** What a clash calls the field. */
  label: string;
  /** Its value in words, where it is not a text, a number or yes and no. */
  describe?: (value: Value) => string;
  keyOf?: KeyOf<Value>;
}

interface Options<Stored, Values, Valid> {
  /** From a live view. Undefined for a new record, and once it has been deleted. */
  record: Stored;
  schema: z.ZodMiniType<Valid>;
  valuesOf: (record: Stored) => Values;
  /** Turns what was typed into the schema's input, where they differ. */
  toInput?: (values: Values) => unknown;
  fields: NoInfer<{[Name in keyof Values]: EditedField<Values[Name]>}>;
  /** Gets only what differs from the record, and the record's values for just that. */
  change: (
    changes: {body: Partial<Valid>; shown: Partial<NonNullable<Stored>>},
    record: NonNullable<Stored>,
  ) => Promise<Outcome<NonNullable<Stored>>>;
  /** `change` reaches beyond the record, so it runs also where nothing differs. */
  savesUnchanged?: boolean;
  /** For a new record, and for one that was deleted meanwhile. */
  add?: (body: Valid) => Promise<Outcome<unknown>>;
  /** The `useAction`s that `change` and `add` run. The editor shows their state. */
  actions: Omit<Action<Route, unknown>, 'run'>[];
}

/** One field that was changed here and elsewhere. */
export interface Clash extends Record<Side, string> {
  label: string;
  keep: (side: Side) => void;
}

/** What `EditorNotices` shows. */
export interface EditorStatus {
  clashes: Clash[];
  /** The record was deleted meanwhile. */
  gone: boolean;
  canAdd: boolean;
  /** A refusal that belongs beside no field. */
  formError?: string;
  /** How many saves a clash, a deletion or a refusal has stopped. Each one moves the focus to the notices. */
  stops: number;
}

export interface Editor<Values, Valid> extends Controls<Values>, EditorStatus {
  /** There is something to save. */
  changed: boolean;
  /** Props for the button that saves. */
  saveButton: {label: string; busy: boolean; disabledReason: string | undefined};
  /** All the values, once they are stored. */
  save: () => Promise<Valid | undefined>;
  /** Drops what was typed. */
  reset: () => void;
}

/**
 * A form over a stored record that colleagues may change too. Untouched fields follow the record, only changed ones
 * are sent, and where both changed the same thing the person chooses. Show it with `EditorNotices`.
 */
export function useEditor<Stored extends object | undefined, Values extends object, Valid extends object>({
  record,
  schema,
  valuesOf,
  toInput = values => values,
  fields,
  change,
  savesUnchanged,
  add,
  actions,
}: Options<Stored, Values, Valid>): Editor<Values, Valid> {
  type Name = keyof Values & string;
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const {known, gone, learn} = useKnownRecord(record);
  const stored = valuesOf(known);
  const edits = useEdits(stored, fields);
  const {values} = edits;
  const fieldProblems = useFieldProblems();
  const busy = actions.some(action => action.busy);
  const [dealtWith, setDealtWith] = useState<ApiProblem>();
  // A failure to reach the server is a toast already.
  const refused = actions.find(
    ({problem}) => problem?.status && problem !== dealtWith && !(gone && problem.status === 404),
  );
  const inputs = useRef(0);
  const [stops, setStops] = useState(0);

  /** What the server would store: a trailing space, or `8` for `08:00`, is no difference. */
  function asStored(name: Name, side: Side): unknown {
    const input = toInput({...values, [name]: edits.versionOf(name, side)});
    return check(schema, input).value ?? input;
  }
  // A save's own live update may arrive before its answer.
  const clashing = edits.clashing.filter(
    name => !busy && !gone && !isSame(asStored(name, 'mine'), asStored(name, 'theirs')),
  );

  function describe(name: Name, side: Side): string {
    const field = fields[name];
    const [value, other] = [side, side === 'mine' ? 'theirs' : 'mine'].map(each => edits.versionOf(name, each as Side));
    const part = (field.keyOf ? disputedItems(value as [], other as [], field.keyOf) : value) as Values[Name];
    const plain = typeof part === 'boolean' ? words(part ? 'common.yes' : 'common.no') : String(part ?? '');
    return (field.describe?.(part) ?? plain).trim() || t('meanwhile.nothing');
  }

  const clashOf = (name: Name): Clash => ({
    label: fields[name].label,
    mine: describe(name, 'mine'),
    theirs: describe(name, 'theirs'),
    keep(side) {
      edits.settle(name, side);
      setDealtWith(refused?.problem ?? dealtWith);
      fieldProblems.clear([name]);
      fieldProblems.focus(name);
    },
  });

  function set(changes: Partial<Values>): void {
    inputs.current++;
    edits.set(changes);
    // Problems go by the input's names, which need not be those of the values.
    fieldProblems.clear(
      Object.keys(differences(toInput({...values, ...changes}) as object, toInput(values) as object)),
    );
  }

  function at(path: string): FieldBinding {
    const {error, ref} = fieldProblems.at(path);
    return {ref, error: error ?? (clashing.includes(path as Name) ? t('meanwhile.field') : undefined)};
  }

  const obstacle =
    clashing.length > 0 ? t('meanwhile.chooseFirst') : gone && !add ? t('meanwhile.cannotSave') : undefined;
  const changed = !isSame(values, stored);

  async function send(valid: Valid): Promise<Outcome<unknown> | undefined> {
    if (!known || gone) return add?.(valid);
    const body = differences(valid, known);
    if (!savesUnchanged && (!changed || Object.keys(body).length === 0)) return undefined;
    const outcome = await change({body, shown: shownOf(known, body)}, known);
    learn(outcome.ok ? outcome.answer : (outcome.problem.current ?? {}));
    if (outcome.ok) edits.markSaved(valuesOf(outcome.answer));
    return outcome;
  }

  async function save(): Promise<Valid | undefined> {
    if (busy) return undefined;
    if (obstacle) return void setStops(count => count + 1);
    const {value: valid, fields: invalid} = check(schema, toInput(values));
    fieldProblems.show(invalid);
    if (!valid) return undefined;
    const inputsBefore = inputs.current;
    const outcome = await send(valid);
    if (!outcome) edits.markSaved(stored);
    // A late answer must not close a form in which more has been typed, unless saving again would add a twin.
    if (outcome?.ok !== false) return inputs.current === inputsBefore || !record ? valid : undefined;
    fieldProblems.show(outcome.problem.fields);
    if (outcome.problem.status && !outcome.problem.fields) setStops(count => count + 1);
    return undefined;
  }

  return {
    ...controlsOf(values, set, at),
    changed,
    clashes: clashing.map(clashOf),
    gone,
    canAdd: Boolean(add),
    formError: refused?.formError,
    stops,
    saveButton: {
      label: gone && add ? t('meanwhile.saveAsNew') : words('common.save'),
      busy,
      disabledReason: offline?.reason ?? obstacle,
    },
    save,
    reset() {
      edits.reset();
      fieldProblems.show();
      setDealtWith(refused?.problem ?? dealtWith);
    },
  };
}
