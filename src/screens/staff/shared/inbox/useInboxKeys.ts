import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useId, useRef, useState} from 'react';
import type {StaffRequest} from '#common/contract/requests';
import {KINDS} from '#common/domain/requests/kinds';
import {dismissToast, useOverlays} from '#common/overlays';
import {focusById, isFocusLost, useShortcuts} from '#common/platform/input/shortcuts';
import {answerRequest, setTaken, toggleCardFirst, toggleWithDoctor, type OpenDialog} from './steps';
import {useOwnEmail} from './useOwnEmail';

type Keys = Record<string, () => unknown>;

function requestKeys(request: StaffRequest, email: string | undefined, open: OpenDialog): Keys {
  const {outcomes, issuesPapers} = KINDS[request.kind];
  const answers = outcomes.map((outcome, index) => [
    index + 1,
    () => answerRequest(request, {state: 'ready', outcome}),
  ]);
  return {
    ...((request.kind !== 'form' || request.read) && (Object.fromEntries(answers) as Keys)),
    ...(issuesPapers && {c: () => toggleCardFirst(request)}),
    t: () => setTaken(request, request.takenBy !== email),
    d: () => toggleWithDoctor(request),
    a: () => open({name: 'ask', request}),
    x: () => open({name: 'declined', request}),
  };
}

function undoLastAnswer(): void {
  const undo = useOverlays.getState().toast?.action;
  if (!undo) return;
  dismissToast();
  undo.onPress();
}

interface InboxKeys {
  elementIdOf: (id: string) => string;
  onFocus: (id: string | null) => void;
  /** The row that a key last went to. It must be drawn, even out of view. */
  soughtId: string | undefined;
}

/** Arrows move through the list. Letters and digits act only on the row that has the focus, so speech input is safe. */
export function useInboxKeys(rows: readonly StaffRequest[], open: OpenDialog, hasDialog: boolean): InboxKeys {
  const email = useOwnEmail();
  const inFront = useIsFocused();
  const prefix = useId();
  const focusedId = useRef<string | null>(null);
  const lastId = useRef<string | null>(null);
  const rowsBefore = useRef(rows);
  const [soughtId, setSoughtId] = useState<string>();
  const elementIdOf = (id: string): string => `${prefix}${id}`;

  function goTo(index: number): void {
    const row = rows[Math.max(0, Math.min(index, rows.length - 1))];
    setSoughtId(row?.id);
    if (row) focusById(elementIdOf(row.id));
  }

  // When this person's answer takes a row out of the list, the next one gets the focus. After a colleague's answer it
  // does not, or a key that was meant for one patient would reach another.
  const actedOn = useRef<string | null>(null);
  useEffect(() => {
    if (hasDialog) return void (actedOn.current = lastId.current);
    const index = rowsBefore.current.findIndex(({id}) => id === actedOn.current);
    rowsBefore.current = rows;
    if (index >= 0 && inFront && isFocusLost() && !rows.some(({id}) => id === actedOn.current)) goTo(index);
  });

  useShortcuts(key => {
    const index = rows.findIndex(({id}) => id === focusedId.current);
    const request = rows[index];
    const keys: Keys = {
      ArrowDown: () => goTo(index + 1),
      ArrowUp: () => goTo(index - 1),
      'Ctrl+z': undoLastAnswer,
      ...(request && {Home: () => goTo(0), End: () => goTo(Infinity), z: undoLastAnswer}),
      ...(request?.state === 'open' && requestKeys(request, email, open)),
    };
    if (!inFront || !Object.hasOwn(keys, key)) return false;
    actedOn.current = /^\d$/.test(key) ? focusedId.current : null;
    keys[key]?.();
    return true;
  });

  const onFocus = useCallback((id: string | null) => {
    focusedId.current = id;
    lastId.current = id ?? lastId.current;
  }, []);
  return {elementIdOf, onFocus, soughtId};
}
