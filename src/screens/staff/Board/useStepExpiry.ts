import {useEffect} from 'react';
import {useNow} from '#common/data/useTimes';
import {UNDO_MINUTES} from '#common/domain/queue/states';
import {MINUTE, SECOND, type Day} from '#common/domain/time';
import {useDesk} from './deskState';

/** Undo offers nothing that the server no longer takes back: no old step, and none of another day. */
export function useStepExpiry(day: Day): void {
  const now = useNow(20 * SECOND);
  useEffect(() => {
    const desk = useDesk.getState();
    const steps = desk.day === day ? desk.steps.filter(({madeAt}) => now - madeAt < UNDO_MINUTES * MINUTE) : [];
    if (desk.day !== day || steps.length < desk.steps.length) useDesk.setState({day, steps});
  }, [day, now]);
}
