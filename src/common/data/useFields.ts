import {useRef, useState} from 'react';
import type * as z from 'zod/mini';
import {check, type FieldProblem} from '#common/contract/problems';
import {withoutSent} from '#common/domain/input/typedSince';
import {fieldProblemText} from './problemText';
import type {Outcome} from './useAction';

export interface Focusable {
  focus(): void;
}

export interface FieldBinding {
  error: string | undefined;
  ref: (control: Focusable | null) => void;
}

export interface Fields<Values, Valid> {
  values: Values;
  /** The values differ from those that the form opened with. */
  changed: boolean;
  set: (changes: Partial<Values>) => void;
  /** After `submit`, in a form that stays open. What was typed while the write was on its way stays. */
  clearSent: (blank: Partial<Values>) => void;
  focus: (name: keyof Values & string) => void;
  /** Props for a `TextField`. */
  text: (
    name: {[Name in keyof Values]: Values[Name] extends string ? Name : never}[keyof Values] & string,
  ) => FieldBinding & {value: string; onChangeText: (value: string) => void};
  /** Props for any other control. */
  choice: <Name extends keyof Values & string>(
    name: Name,
  ) => FieldBinding & {value: Values[Name]; onChange: (value: Values[Name]) => void};
  /** The error and focus target of a nested value, by its path: `fields.2.label`. */
  at: (path: string) => FieldBinding;
  /** Shows each problem beside its field. For where a question or the outbox comes before the sending. */
  check: () => Valid | undefined;
  /** Checks the values, sends them if they are valid, and puts each problem, ours or the server's, beside its field. */
  submit: <Body>(send: (valid: Valid) => Promise<Outcome<Body>>) => Promise<Outcome<Body> | undefined>;
}

interface FieldProblems {
  at: (path: string) => FieldBinding;
  /** Replaces those shown, and moves the focus to the first. */
  show: (problems?: Record<string, FieldProblem>) => void;
  /** Takes away those of these fields, and of the values nested in them. */
  clear: (names: string[]) => void;
  /** Moves the focus to this field, or to the first value nested in it. */
  focus: (name: string) => void;
}

const fieldOf = (path: string): string => path.split('.')[0] ?? '';

export function useFieldProblems(): FieldProblems {
  const [problems, setProblems] = useState<Record<string, FieldProblem>>({});
  const [controls] = useState(() => new Map<string, Focusable | null>());
  /** Problems whose field is not drawn yet, as in a long list. The first to come takes the focus. */
  const awaited = useRef<Record<string, FieldProblem>>({});
  return {
    at: path => ({
      error: problems[path] && fieldProblemText(problems[path]),
      ref(control) {
        controls.set(path, control);
        if (!control || !awaited.current[path] || !problems[path]) return;
        awaited.current = {};
        control.focus();
      },
    }),
    show(fields = {}) {
      setProblems(fields);
      const first = [...controls].find(([path, control]) => control && path in fields)?.[1];
      awaited.current = first ? {} : fields;
      first?.focus();
    },
    clear: names =>
      setProblems(before =>
        Object.fromEntries(
          Object.entries(before).filter(([path]) => !names.includes(path) && !names.includes(fieldOf(path))),
        ),
      ),
    focus: name => [...controls].find(([path, control]) => control && fieldOf(path) === name)?.[1]?.focus(),
  };
}

export type Controls<Values> = Pick<Fields<Values, never>, 'values' | 'set' | 'at' | 'text' | 'choice'>;

export function controlsOf<Values>(
  values: Values,
  set: (changes: Partial<Values>) => void,
  at: (path: string) => FieldBinding,
): Controls<Values> {
  const setter = (name: keyof Values) => (value: unknown) => set({[name]: value} as Partial<Values>);
  return {
    values,
    set,
    at,
    text: name => ({...at(name), value: values[name] as string, onChangeText: setter(name)}),
    choice: name => ({...at(name), value: values[name], onChange: setter(name)}),
  };
}

/**
 * A form over the contract's own schema. `toInput` turns what was typed into the schema's input where they differ.
 * A form that changes a stored record takes `useEditor` instead.
 */
export function useFields<Schema extends z.ZodMiniType, Values extends object>(
  schema: Schema,
  initial: Values,
  toInput: (values: Values) => unknown = values => values,
): Fields<Values, z.output<Schema>> {
  const [first] = useState(initial);
  const [values, setValues] = useState(first);
  const {at, show, clear, focus} = useFieldProblems();

  function set(changes: Partial<Values>): void {
    setValues(before => ({...before, ...changes}));
    clear(Object.keys(changes));
  }

  function checkValues(): z.output<Schema> | undefined {
    const checked = check(schema, toInput(values));
    show(checked.fields);
    return checked.value;
  }

  return {
    ...controlsOf(values, set, at),
    changed: JSON.stringify(values) !== JSON.stringify(first),
    clearSent: blank => setValues(now => withoutSent(values, now, blank)),
    focus,
    check: checkValues,
    async submit(send) {
      const valid = checkValues();
      if (valid === undefined) return undefined;
      const outcome = await send(valid);
      if (!outcome.ok) show(outcome.problem.fields);
      return outcome;
    },
  };
}
