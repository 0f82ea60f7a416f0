import type {ReactElement} from 'react';
import {useContact} from '#common/data/patient/contact';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {OnlineButton} from '#screens/OnlineButton';

interface Props {
  held: CurrentTicket;
  slipNumber: string;
  /** The other number came by a personal link. */
  byLink?: boolean;
  claim: {busy: boolean; errorText?: string};
  onKeep: () => void;
  onSwap: () => void;
}

/** The slip may be a relative's, or a second place that the desk made for the same patient. Only they know which. */
export function OtherTicket({held, slipNumber, byLink, claim, onKeep, onSwap}: Props): ReactElement {
  const t = useWords();
  const numbers = {held: held.number, slip: slipNumber};
  // A ticket that this device has by a link keeps its place.
  const losesPlace = (useContact(held.id).data?.access ?? 'own') === 'own';
  const swapLabel = t(losesPlace ? 'home.slip.swap' : 'link.other.instead', numbers);

  async function swap(): Promise<void> {
    const question = {title: t('wait.leave.question'), body: t('home.slip.warning', numbers), confirmLabel: swapLabel};
    if (!losesPlace || (await confirm({...question, destructive: true}))) onSwap();
  }

  return (
    <Card gap="l">
      <Notice
        tone="warning"
        title={t(byLink ? 'link.other.title' : 'home.slip.title', numbers)}
        text={t(byLink ? 'link.other.text' : 'home.slip.text', numbers)}
      />
      {claim.errorText ? <Notice tone="error" text={claim.errorText} /> : null}
      <Button label={t('home.slip.keep', numbers)} onPress={onKeep} />
      {(held.state === 'waiting' || !losesPlace) && (
        <OnlineButton variant="quietDanger" label={swapLabel} busy={claim.busy} onPress={swap} />
      )}
    </Card>
  );
}
