import {useEffect, useState, type ReactElement} from 'react';
import type {Answer} from '../../../common/contract/route';
import {secondFactorRoutes} from '../../../common/contract/secondFactor';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useStaffWords} from '../../../common/i18n';
import {useLayout} from '../../../common/theme';
import {Button} from '../../../components/Button';
import {Failed} from '../../../components/Failed';
import {TextField} from '../../../components/fields/TextField';
import {LinkText} from '../../../components/LinkText';
import {Loading} from '../../../components/Loading';
import {QrCode} from '../../../components/QrCode';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {RecoveryCodes} from './RecoveryCodes';

export function SetUpSecondFactor({onDone}: {onDone: () => void}): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const onPhone = useLayout() === 'phone';
  const [made, setMade] = useState<Answer<typeof secondFactorRoutes.begin>>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const [tries, setTries] = useState(0);
  const {run: begin, errorText} = useAction('staff', secondFactorRoutes.begin, {inline: true});
  const confirm = useAction('staff', secondFactorRoutes.confirm, {inline: true});
  const fields = useFields(secondFactorRoutes.confirm.body, {code: ''});
  const code = fields.text('code');
  useEffect(() => void begin({}).then(outcome => outcome.ok && setMade(outcome.answer)), [begin, tries]);

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => confirm.run({body}));
    if (outcome?.ok) setRecoveryCodes(outcome.answer.recoveryCodes);
  }

  if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} onDone={onDone} />;
  if (!made) return errorText ? <Failed text={errorText} onRetry={() => setTries(tries + 1)} /> : <Loading />;
  return (
    <>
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
        onSubmitEditing={() => void submit()}
        {...code}
        error={code.error ?? confirm.errorText}
      />
      <Button
        label={t('security.setUp.turnOn')}
        onPress={() => void submit()}
        busy={confirm.busy}
        disabledReason={offline?.reason}
      />
    </>
  );
}
