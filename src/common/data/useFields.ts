import {useState} from 'react';
import type * as z from 'zod/mini';
import {check, type FieldProblem} from '../contract/problems';
import {fieldProblemText} from './problemText';
import type {Outcome} from './useAction';

export interface Focusable {
  focus(): void;
}

export interface Marked {
  error: string | undefined;
  ref: (control: Focusable | null) => void;
}

export interface Fields<Values, Valid> {
  values: Values;
  /** The values differ from those that the form opened with. */
  changed: boolean;
  set: (changes: Partial<Values>) => void;
  /** Props for a `TextField`. */
  text: (
    name: {[Name in keyof Values]: Values[Name] extends string ? Name : never}[keyof Values] & string,
  ) => Marked & {value: string; onChangeText: (value: string) => void};
  /** Props for any other control. */
  choice: <Name extends keyof Values & string>(
    name: Name,
  ) => Marked & {value: Values[Name]; onChange: (value: Values[Name]) => void};
  /** The error and focus target of a nested value, by its path: `fields.2.label`. */
  at: (path: string) => Marked;
  /** Shows each problem beside its field. For where a question or the outbox comes before the sending. */
  check: () => Valid | undefined;
  /** Checks the values, sends them if they are valid, and puts each problem, ours or the server's, beside its field. */
  submit: <Body>(send: (valid: Valid) => Promise<Outcome<Body>>) => Promise<Outcome<Body> | undefined>;
}

/** A form over the contract's own schema. `toInput` turns what was typed into the schema's input where they differ. */
export function useFields<Schema extends z.ZodMiniType, Values extends object>(
  schema: Schema,
  initial: Values,
  toInput: (values: Values) => unknown = values => values,
): Fields<Values, z.output<Schema>> {
  const [first] = useState(initial);
  const [values, setValues] = useState(first);
  const [problems, setProblems] = useState<Record<string, FieldProblem>>({});
  const [controls] = useState(() => new Map<string, Focusable | null>());

  function set(changes: Partial<Values>): void {
    setValues(before => ({...before, ...changes}));
    setProblems(before =>
      Object.fromEntries(
        Object.entries(before).filter(([path]) => !(path in changes || (path.split('.')[0] ?? '') in changes)),
      ),
    );
  }

  function show(fields: Record<string, FieldProblem> = {}): void {
    setProblems(fields);
    [...controls].find(([path, control]) => control && path in fields)?.[1]?.focus();
  }

  function checkValues(): z.output<Schema> | undefined {
    const checked = check(schema, toInput(values));
    show(checked.fields);
    return checked.value;
  }

  const at = (path: string): Marked => ({
    error: problems[path] && fieldProblemText(problems[path]),
    ref: control => void controls.set(path, control),
  });
  const setter = (name: keyof Values) => (value: unknown) => set({[name]: value} as Partial<Values>);

  return {
    values,
    changed: JSON.stringify(values) !== JSON.stringify(first),
    set,
    at,
    check: checkValues,
    text: name => ({...at(name), value: values[name] as string, onChangeText: setter(name)}),
    choice: name => ({...at(name), value: values[name], onChange: setter(name)}),
    async submit(send) {
      const valid = checkValues();
      if (valid === undefined) return undefined;
      const outcome = await send(valid);
      if (!outcome.ok) show(outcome.problem.fields);
      return outcome;
    },
  };
}
