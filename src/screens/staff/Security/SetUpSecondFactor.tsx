import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {Answer} from '#common/contract/route';
import {secondFactorRoutes} from '#common/contract/secondFactor';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {useLayout} from '#common/theme';
import {TextField} from '#components/fields/TextField';
import {Failed} from '#components/screen/Failed';
import {Loading} from '#components/screen/Loading';
import {LinkText} from '#components/ui/LinkText';
import {Notice} from '#components/ui/Notice';
import {QrCode} from '#components/ui/QrCode';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {useProve} from './useProve';

interface Props {
  /** It was turned on here, and these recovery codes are to be shown. */
  onCodes: (codes: string[]) => void;
  /** It was turned on elsewhere meanwhile. */
  onDone: () => void;
}

const ON_ALREADY = ['second_factor_exists', 'second_factor_needed'];

export function SetUpSecondFactor({onCodes, onDone}: Props): ReactElement {
  const t = useStaffWords();
  const onPhone = useLayout() === 'phone';
  const [made, setMade] = useState<Answer<typeof secondFactorRoutes.begin>>();
  const [keyChanged, setKeyChanged] = useState(false);
  const {run: begin, errorText} = useAction('staff', secondFactorRoutes.begin, {inline: true});
  const confirm = useAction('staff', secondFactorRoutes.confirm, {inline: true});
  const prove = useProve();
  const fields = useFields(secondFactorRoutes.confirm.body, {code: ''});
  const code = fields.text('code');

  async function fetchKey(): Promise<void> {
    const outcome = await begin({});
    if (!outcome.ok) return ON_ALREADY.includes(outcome.problem.code) ? onDone() : undefined;
    setKeyChanged(made !== undefined && made.secret !== outcome.answer.secret);
    setMade(outcome.answer);
  }
  const fetchFirstKey = useEffectEvent(fetchKey);
  useEffect(() => void fetchFirstKey(), []);

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => confirm.run({body}));
    if (!outcome) return;
    if (outcome.ok) return onCodes(outcome.answer.recoveryCodes);
    const refusal = outcome.problem.code;
    // The key on show may have been replaced since.
    if (refusal === 'wrong_second_factor') return fetchKey();
    // Another device has turned it on with the same key, so the code that was typed serves as the proof.
    const isProved = refusal === 'second_factor_needed' && (await prove.run(fields.values.code)).ok;
    if (isProved || refusal === 'second_factor_exists') onDone();
  }

  if (!made) return errorText ? <Failed text={errorText} onRetry={() => void fetchKey()} /> : <Loading />;
  const isProving = confirm.problem?.code === 'second_factor_needed';
  return (
    <>
      {keyChanged && <Notice tone="warning" text={t('security.setUp.newKey')} />}
      <Text>{t('security.setUp.scan')}</Text>
      <Stack align="center" gap="xs">
        <QrCode value={made.uri} label={t('security.setUp.qr')} />
        {onPhone && <LinkText small icon="external-link" label={t('security.setUp.open')} href={made.uri} />}
        <Text center variant="small" color="quiet">
          {t('security.setUp.key')}
        </Text>
        <Text center selectable variant="label" testID="second-factor-key">
          {made.secret.replace(/.{4}(?!$)/g, '$& ')}
        </Text>
      </Stack>
      <TextField
        label={t('security.setUp.code')}
        keypad="number"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        {...code}
        error={code.error ?? (isProving ? prove : confirm).errorText}
      />
      <OnlineButton label={t('security.setUp.turnOn')} onPress={submit} busy={confirm.busy || prove.busy} />
    </>
  );
}
