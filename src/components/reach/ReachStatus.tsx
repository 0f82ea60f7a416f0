import type {ReactElement} from 'react';
import type {Reach} from '#common/contract/reach';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';
import {reachTag} from './reachTag';

interface Props {
  reach: Reach;
  /** Also says which message it was, and when. */
  detailed?: boolean;
}

/** Whether a patient was told, and how. */
export function ReachStatus({reach, detailed}: Props): ReactElement {
  const t = useStaffWords();
  const {shortDay, time} = useTimes();
  const {topic, at} = reach;
  return (
    <Row wrap>
      <Status {...reachTag(t, reach)} />
      {detailed && topic && at ? <Note>{`${t(`reach.topics.${topic}`)} · ${shortDay(at)}, ${time(at)}`}</Note> : null}
    </Row>
  );
}
