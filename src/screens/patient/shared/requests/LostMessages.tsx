import type {ReactElement} from 'react';
import type {SentCopy} from '#common/data/patient/localRecords';
import {useEndings, useSentCopies, useSentFor} from '#common/data/patient/sentCopies';
import {usePractice} from '#common/data/practice';
import {useNow} from '#common/data/useTimes';
import {SECOND} from '#common/domain/time';
import {EndedRequest, endOf} from './EndedRequest';

/** The chat's messages that expired unread. One person's that ended alike are one piece of news, however many. */
export function LostMessages(): ReactElement[] {
  const {code} = usePractice();
  const now = useNow(2 * SECOND);
  const ended = useSentCopies(code).filter(({kind, endsAt}) => kind === 'message' && endsAt <= now);
  useEndings(code, ended);
  const sentFor = useSentFor();
  const newsOf = (copy: SentCopy): string => `${endOf(copy)}/${sentFor(copy.id)}`;
  return [...new Set(ended.map(newsOf))].flatMap(news => {
    const [first, ...others] = ended.filter(copy => newsOf(copy) === news);
    return first ? <EndedRequest key={news} asNotice copies={[first, ...others]} /> : [];
  });
}
