import {useState, type ReactElement} from 'react';
import {secondFactorRoutes} from '#common/contract/secondFactor';
import {useStaff} from '#common/data/practice';
import {act, type Outcome} from '#common/data/useAction';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Dialog} from '#components/overlays/Dialog';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {Divider} from '#components/ui/Divider';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {ProofForm} from './ProofForm';
import {mayLeaveCodes, RecoveryCodes} from './RecoveryCodes';
import {RequireOfTeam} from './RequireOfTeam';
import {SetUpSecondFactor} from './SetUpSecondFactor';

type Step = {setUp: true} | {afterProof: () => Promise<void>} | {codes: string[]};

export function MySecondFactor(): ReactElement {
  const t = useStaffWords();
  const {role, practice} = useStaff();
  const view = useView('staff', secondFactorRoutes.status, {});
  const [step, setStep] = useState<Step | null>(null);
  const close = (): void => setStep(null);

  async function askToClose(): Promise<void> {
    if (!step || !('codes' in step) || (await mayLeaveCodes())) close();
  }

  /** Asks for a code only where the server wants a fresh one. */
  function proveOrTell(outcome: Outcome<unknown> & {ok: false}, again: () => Promise<void>): void {
    if (outcome.problem.code === 'second_factor_stale') return setStep({afterProof: again});
    close();
    if (outcome.problem.status !== 0) toast(outcome.errorText);
  }

  async function renew(): Promise<void> {
    const outcome = await act('staff', secondFactorRoutes.renewRecoveryCodes, {}, {inline: true});
    return outcome.ok ? setStep({codes: outcome.answer.recoveryCodes}) : proveOrTell(outcome, renew);
  }

  async function turnOff(): Promise<void> {
    const outcome = await act('staff', secondFactorRoutes.turnOff, {}, {inline: true});
    return outcome.ok ? close() : proveOrTell(outcome, turnOff);
  }

  async function askToRenew(): Promise<void> {
    const question = {title: t('security.recovery.renewQuestion'), body: t('security.recovery.renewHint')};
    if (await confirm({...question, confirmLabel: t('security.recovery.renew')})) await renew();
  }

  async function askToTurnOff(): Promise<void> {
    const body = t(practice.requireSecondFactor ? 'security.factor.offButRequired' : 'security.factor.offHint');
    const question = {title: t('security.factor.offQuestion'), body, confirmLabel: t('security.factor.turnOff')};
    if (await confirm({...question, destructive: true})) await turnOff();
  }

  return (
    <Section title={t('security.factor.title')} hint={t('security.factor.hint')}>
      <Loaded view={view}>
        {({on, recoveryCodesLeft}) => (
          <Card>
            <Row wrap justify="space-between">
              <Row wrap>
                <Status
                  tone={on ? 'success' : 'neutral'}
                  icon={on ? 'shield' : 'shield-off'}
                  label={t(on ? 'security.on' : 'security.off')}
                />
                {on && <Text color="quiet">{t('security.recovery.left', {count: recoveryCodesLeft})}</Text>}
              </Row>
              {on ? (
                <Row wrap>
                  <OnlineButton variant="secondary" label={t('security.recovery.renew')} onPress={askToRenew} />
                  <OnlineButton variant="quietDanger" label={t('security.factor.turnOff')} onPress={askToTurnOff} />
                </Row>
              ) : (
                <OnlineButton label={t('security.factor.setUp')} onPress={() => setStep({setUp: true})} />
              )}
            </Row>
            {role === 'admin' && (
              <>
                <Divider />
                <RequireOfTeam ownIsOn={on} />
              </>
            )}
          </Card>
        )}
      </Loaded>
      {step && (
        <Dialog title={t('security.factor.title')} onClose={() => void askToClose()}>
          {'setUp' in step && <SetUpSecondFactor onCodes={codes => setStep({codes})} onDone={close} />}
          {'afterProof' in step && <ProofForm onProved={() => void step.afterProof()} />}
          {'codes' in step && <RecoveryCodes codes={step.codes} onDone={close} />}
        </Dialog>
      )}
    </Section>
  );
}
