import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import * as z from 'zod/mini';
import {BirthDateInput} from '#common/contract/fields';
import {linkRoutes, type LinkPreview} from '#common/contract/links';
import {showTicket, useCurrentTicket} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {unlockSound} from '#common/platform/attention';
import type {RootNavigation} from '#common/routes';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {BirthDateField} from '../shared/BirthDateField';
import {OtherTicket} from '../shared/OtherTicket';
import {DeadLink} from './DeadLink';

const Proof = z.object({birthDate: BirthDateInput});

function Subject({preview}: {preview: LinkPreview}): ReactElement {
  const {record, start, minutes, number, cancelled, doctorAbsent} = preview;
  const t = useWords();
  const {address, city} = usePractice();
  if (record !== 'booking') return <Text variant="heading">{t(`link.about.${record}`, {number})}</Text>;
  return (
    <>
      {cancelled && <Notice tone="warning" title={t('cards.cancelled')} />}
      {doctorAbsent && <Notice tone="warning" title={t('away.booking')} />}
      <SlotSummary slot={{start: start ?? '', minutes: minutes ?? 0}} struck={cancelled}>
        <Note>{address ?? city}</Note>
      </SlotSummary>
    </>
  );
}

export function TakeRecord({token, preview}: {token: string; preview: LinkPreview}): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const navigation = useNavigation<RootNavigation>();
  const claim = useAction('patient', linkRoutes.claim, {inline: true});
  const fields = useFields(Proof, {birthDate: ''});
  const held = useCurrentTicket();
  const {number, record} = preview;
  const problem = claim.problem?.code;
  const needsBirthDate = preview.needsBirthDate || problem?.startsWith('birth_date') === true;

  async function take(more: {birthDate?: string; insteadOfId?: string} = {}): ReturnType<typeof claim.run> {
    unlockSound();
    const outcome = await claim.run({params: {code}, body: {token, ...more}});
    if (!outcome.ok) return outcome;
    const {answer} = outcome;
    if (answer.record === 'ticket') {
      showTicket(code, {...outcome, answer});
      navigation.replace('MyWait', {code, ticketId: answer.id});
    } else navigation.replace(answer.record === 'booking' ? 'MyAppointments' : 'Requests', {code});
    return outcome;
  }
  const open = (): void => void (needsBirthDate ? fields.submit(take) : take());

  if (claim.problem?.status === 404) return <DeadLink why="gone" />;
  if (problem === 'link_locked' || (needsBirthDate && preview.triesLeft <= 0)) return <DeadLink why="locked" />;
  if (number && held && held.number !== number) {
    return (
      <OtherTicket
        byLink
        held={held}
        slipNumber={number}
        claim={claim}
        onKeep={() => navigation.replace('MyWait', {code, ticketId: held.id})}
        onSwap={() => void take({insteadOfId: held.id})}
      />
    );
  }
  return (
    <Card gap="l">
      <Subject preview={preview} />
      {needsBirthDate && (
        <BirthDateField
          {...fields.text('birthDate')}
          label={t('link.birthDate')}
          optional={false}
          onSubmitEditing={open}
        />
      )}
      {claim.formError ? <Notice tone="error" text={claim.formError} /> : null}
      <OnlineButton label={t(`link.open.${record}`)} busy={claim.busy} onPress={open} />
      <Note>{t('link.stays')}</Note>
    </Card>
  );
}
