import type {ReactElement} from 'react';
import {linkRoutes} from '#common/contract/links';
import {showTicket, useCurrentTicket} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {unlockSound} from '#common/platform/attention';
import type {PatientScreenProps} from '#common/routes';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {IconTile} from '#components/ui/IconTile';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {OtherTicket} from '../shared/OtherTicket';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {PrivacyLink} from '../shared/PrivacyLink';
import {useOnToMyWait} from '../shared/useOnToMyWait';

/** It takes a tap, so that a scanner's preview cannot use the slip up, and so that the browser may chime later. */
export default function ClaimTicket({navigation, route}: PatientScreenProps<'ClaimTicket'>): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const claim = useAction('patient', linkRoutes.claim, {inline: true});
  const {token} = route.params;
  const held = useCurrentTicket();
  const slipNumber = token.slice(0, token.indexOf('-'));
  const other = held && held.number !== slipNumber ? held : undefined;
  useOnToMyWait({except: other?.id});

  async function take(insteadOfId?: string): Promise<void> {
    unlockSound();
    const outcome = await claim.run({params: {code}, body: {token, insteadOfId}});
    if (outcome.ok && outcome.answer.record === 'ticket') showTicket(code, {...outcome, answer: outcome.answer});
  }

  const spent = claim.problem?.code === 'claim_used' || claim.problem?.status === 404;
  return (
    <PatientScreen title={t('wait.claim.title')} actions={<PatientLanguage />}>
      {spent ? (
        <>
          <Notice tone="warning" text={t('problems.claim_used')} />
          <Button variant="secondary" label={t('wait.end.home')} onPress={navigation.goBack} />
        </>
      ) : other ? (
        <OtherTicket
          held={other}
          slipNumber={slipNumber}
          claim={claim}
          onKeep={() => navigation.replace('MyWait', {code, ticketId: other.id})}
          onSwap={() => void take(other.id)}
        />
      ) : (
        <Card gap="l">
          <IconTile name="smartphone" large />
          <Text>{t('wait.claim.text')}</Text>
          {claim.errorText ? <Notice tone="error" text={claim.errorText} /> : null}
          <OnlineButton label={t('wait.claim.action')} busy={claim.busy} onPress={() => void take()} />
        </Card>
      )}
      <PrivacyLink withIcon />
    </PatientScreen>
  );
}
