import type {ReactElement} from 'react';
import {useEndings, useSentCopies} from '#common/data/patient/sentCopies';
import {usePractice} from '#common/data/practice';
import {useNow} from '#common/data/useTimes';
import {SECOND} from '#common/domain/time';
import {EndedRequest, endOf} from './EndedRequest';

/** The chat's messages that expired unread. Those that ended alike are one piece of news, however many they were. */
export function LostMessages(): ReactElement[] {
  const {code} = usePractice();
  const now = useNow(2 * SECOND);
  const ended = useSentCopies(code).filter(({kind, endsAt}) => kind === 'message' && endsAt <= now);
  useEndings(code, ended);
  return [...new Set(ended.map(endOf))].flatMap(status => {
    const [first, ...others] = ended.filter(copy => endOf(copy) === status);
    return first ? <EndedRequest key={status} asNotice copies={[first, ...others]} /> : [];
  });
}
