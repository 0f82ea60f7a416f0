import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {Dimensions, View} from 'react-native';
import {createRowWindow, type Rows, type RowWindow} from './rowWindow';
import type {Viewport} from './useViewport';
import {webProps} from './webProps';

export interface VirtualRowsHandle extends Pick<RowWindow, 'edges'> {
  /** Where the list begins in the window. */
  top: () => number;
}

export interface VirtualRowsProps extends Omit<Rows, 'keptIds'>, Partial<Pick<Rows, 'keptIds'>> {
  label?: string;
  viewport: Viewport;
  /** How much of it is likely to show at first; half the window unless given. */
  firstHeight?: number;
  /** Parts of a row lie over one another. Rows without any are drawn faster. */
  layered?: boolean;
  drawRow: (index: number) => ReactNode;
  ref?: Ref<VirtualRowsHandle>;
}

/** A list that draws only the rows in view. It may share its scroll view with anything else. */
export function VirtualRows(props: VirtualRowsProps): ReactElement {
  const {ids, usualHeight, keptIds = [], label, viewport, firstHeight, layered, drawRow, ref} = props;
  const list = useRef<View>(null);
  const [rowWindow] = useState(() => createRowWindow(firstHeight ?? Dimensions.get('window').height / 2));
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  const {rows, spaceBelow} = rowWindow.place({ids, usualHeight, keptIds});

  const measure = useEffectEvent(() => void (rowWindow.measure(list.current, viewport) && redraw()));
  useLayoutEffect(() => measure());
  // A scroll view that is drawn together with its list has no frame until now.
  useEffect(() => measure(), []);
  useLayoutEffect(() => viewport.subscribe(() => measure()), [viewport]);
  useImperativeHandle(ref, () => ({edges: rowWindow.edges, top: () => list.current?.getBoundingClientRect().top ?? 0}));

  return (
    <View ref={list} role="list" aria-label={label} collapsable={false} style={{paddingBottom: spaceBelow}}>
      {rows.map(({index, spaceAbove}) => {
        const id = ids[index] ?? '';
        return (
          <View
            key={id}
            role="listitem"
            collapsable={false}
            style={spaceAbove > 0 && {marginTop: spaceAbove}}
            {...webProps({
              'aria-posinset': index + 1,
              'aria-setsize': ids.length,
              onFocus: () => rowWindow.noteFocus(id),
              dataSet: layered ? undefined : {oneLayer: true},
            })}
          >
            {drawRow(index)}
          </View>
        );
      })}
    </View>
  );
}
