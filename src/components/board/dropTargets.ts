import {createContext, useEffect, useEffectEvent, type ReactNode} from 'react';
import {create} from 'zustand';
import type {VirtualRowsHandle} from '#components/ui/VirtualRows';
import type {Scroller} from './DragList';

/** A list that a row can be dropped on. */
export interface DropTarget {
  id: string;
  name: string;
  rowIds: readonly string[];
  scroller: Scroller;
  rows: VirtualRowsHandle | null;
}

/** Where a row from another list would land. */
export interface Landing {
  target: Pick<DropTarget, 'id' | 'name'>;
  /** Null is last. */
  beforeId: string | null;
  /** From the top of the list. */
  y: number;
}

/** So that the space between two columns belongs to one of them. */
const MARGIN = 6;

const targets = new Set<() => DropTarget>();

/** Scrolls the lists sideways, where they stand side by side. */
export const SidewaysScroller = createContext<Scroller | null>(null);

/** The row that hovers over a list other than its own. */
export const useHovering = create<{hovering: (Landing & {row: ReactNode}) | null}>(() => ({hovering: null}));

export function useDropTarget(describe: () => DropTarget): void {
  const current = useEffectEvent(describe);
  useEffect(() => {
    const target = (): DropTarget => current();
    targets.add(target);
    return () => void targets.delete(target);
  }, []);
}

function spans(scroller: Scroller, pointerX: number): boolean {
  const frame = scroller.frame();
  return frame !== undefined && pointerX >= frame.left - MARGIN && pointerX <= frame.right + MARGIN;
}

/** The list whose column is at this distance from the window's left edge, unless it is scrolled out of sight there. */
export function targetAt(pointerX: number, sideways: Scroller | null): DropTarget | undefined {
  if (sideways && !spans(sideways, pointerX)) return undefined;
  return [...targets].map(describe => describe()).find(({scroller}) => spans(scroller, pointerX));
}

export function nearestGap(edges: number[], y: number): number {
  'worklet';
  let gap = 0;
  while (gap < edges.length - 1 && y > ((edges[gap] ?? 0) + (edges[gap + 1] ?? 0)) / 2) gap++;
  return gap;
}

export function landingIn({id, name, rows, rowIds}: DropTarget, pointerY: number): Landing | null {
  if (!rows) return null;
  const edges = rows.edges();
  const gap = nearestGap(edges, pointerY - rows.top());
  return {target: {id, name}, beforeId: rowIds[gap] ?? null, y: edges[gap] ?? 0};
}
