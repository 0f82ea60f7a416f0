import {
  memo,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import {shallow} from 'zustand/shallow';

type AnyProps = Record<string, unknown>;
type Handler = (...values: unknown[]) => unknown;

const isHandler = (name: string, value: unknown): boolean => /^on[A-Z]/.test(name) && typeof value === 'function';

const looksTheSame = (before: AnyProps, after: AnyProps): boolean =>
  Object.keys({...before, ...after}).every(
    name => (isHandler(name, before[name]) && isHandler(name, after[name])) || shallow(before[name], after[name]),
  );

/**
 * `memo` for the rows of a long list whose parent makes new handlers and refs for each draw. The row is drawn again
 * only when its other props differ, and always calls the latest handlers.
 */
export function memoRow<Props extends object>(Row: ComponentType<Props>): ComponentType<Props> {
  const Drawn = memo(Row as ComponentType<AnyProps>, looksTheSame);
  return function MemoRow(given: Props): ReactElement {
    const {ref, ...props} = given as AnyProps;
    const latest = useRef(props);
    const control = useRef<unknown>(null);
    useLayoutEffect(() => void (latest.current = props));
    useImperativeHandle(ref as Ref<unknown>, () => control.current);
    const handlers = Object.keys(props)
      .filter(name => isHandler(name, props[name]))
      .map(name => [name, (...values: unknown[]) => (latest.current[name] as Handler)(...values)]);
    return <Drawn {...props} {...Object.fromEntries(handlers)} ref={control} />;
  };
}
