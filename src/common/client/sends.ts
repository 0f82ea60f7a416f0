import {create} from 'zustand';
import type {Route} from '#common/contract/route';

/** How often this run has left something with a practice: a ticket, booking, request, message or form. */
export const useSends = create<{count: number}>(() => ({count: 0}));

export function noteSend({creates, path}: Route): void {
  if (creates || path.endsWith('/claims')) useSends.setState(({count}) => ({count: count + 1}));
}
