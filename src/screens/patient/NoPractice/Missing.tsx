import type {ReactElement} from 'react';
import {useDevice} from '#common/client/identity';
import {useLocalRecords, type ExpectedVisit} from '#common/data/patient/localRecords';
import {TimeZoneContext} from '#common/data/practice';
import {useNow} from '#common/data/useTimes';
import {isOver} from '#common/domain/booking/booking';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {SlotSummary} from '#components/booking/SlotSummary';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {Wordmark} from '#components/ui/Wordmark';
import {DeleteMyData} from '../shared/DeleteMyData';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';

function LostVisit({visit}: {visit: ExpectedVisit}): ReactElement {
  const t = useWords();
  return (
    <Card>
      <Status tone="error" icon="x-circle" label={t('home.gone.appointment')} />
      <TimeZoneContext value={visit.timeZone}>
        <SlotSummary slot={visit} struck />
      </TimeZoneContext>
      <Text>{t('home.stillExpected')}</Text>
    </Card>
  );
}

/** No practice has this code. Only the device can tell a wrong link from a practice that has been deleted. */
export default function Missing({code, onLeave}: {code: string; onLeave: () => void}): ReactElement {
  const t = useWords();
  const saved = useDevice(device => device.savedPractices.find(practice => practice.code === code));
  const now = useNow(MINUTE);
  const visits = useLocalRecords(kept => kept.visits).filter(visit => visit.code === code && !isOver(visit, now));
  const wasKnown = saved !== undefined || visits.length > 0;
  return (
    <PatientScreen
      title={t(wasKnown ? 'home.gone.title' : 'home.notFound.title')}
      subtitle={wasKnown ? undefined : t('home.notFound.text')}
      onBack={undefined}
      leading={<Wordmark />}
      actions={<PatientLanguage />}
    >
      {wasKnown && (
        <Notice tone="warning" title={saved && t('home.gone.who', {name: saved.name})} text={t('home.gone.text')}>
          {saved?.phone ? <PhoneLink number={saved.phone} /> : null}
        </Notice>
      )}
      {visits.map(visit => (
        <LostVisit key={visit.id} visit={visit} />
      ))}
      <Button label={t(wasKnown ? 'home.otherPractice' : 'home.notFound.action')} onPress={onLeave} />
      {wasKnown && <DeleteMyData />}
    </PatientScreen>
  );
}
