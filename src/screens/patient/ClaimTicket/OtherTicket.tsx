import type {ReactElement} from 'react';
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
  claim: {busy: boolean; errorText?: string};
  onKeep: () => void;
  onSwap: () => void;
}

/** The slip may be a relative's, or a second place that the desk made for the same patient. Only they know which. */
export function OtherTicket({held, slipNumber, claim, onKeep, onSwap}: Props): ReactElement {
  const t = useWords();
  const numbers = {held: held.number, slip: slipNumber};
  const swapLabel = t('home.slip.swap', numbers);

  async function swap(): Promise<void> {
    const question = {title: t('wait.leave.question'), body: t('home.slip.warning', numbers), confirmLabel: swapLabel};
    if (await confirm({...question, destructive: true})) onSwap();
  }

  return (
    <Card gap="l">
      <Notice tone="warning" title={t('home.slip.title', numbers)} text={t('home.slip.text', numbers)} />
      {claim.errorText ? <Notice tone="error" text={claim.errorText} /> : null}
      <Button label={t('home.slip.keep', numbers)} onPress={onKeep} />
      {held.state === 'waiting' && (
        <OnlineButton variant="quietDanger" label={swapLabel} busy={claim.busy} onPress={swap} />
      )}
    </Card>
  );
}
