import type {ReactElement} from 'react';
import {usePractice} from '#common/data/practice';
import {LIMITS} from '#common/domain/limits';
import {useWords} from '#common/i18n';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';
import {PatientScreen} from '../shared/PatientScreen';

/** In place of the whole booking, so that nobody fills in a form that will be refused. */
export function LimitReached({onShowMine}: {onShowMine: () => void}): ReactElement {
  const t = useWords();
  const {phone} = usePractice();
  return (
    <PatientScreen title={t('booking.title')}>
      <Notice tone="warning" text={t('booking.problems.booking_limit', {limit: LIMITS.futureBookings})}>
        <Text>{t('family.phoneForMore')}</Text>
        {phone && <PhoneLink number={phone} />}
      </Notice>
      <Button label={t('booking.mine')} onPress={onShowMine} />
    </PatientScreen>
  );
}
