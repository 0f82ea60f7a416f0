import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {practiceRoutes} from '#common/contract/practices';
import {useAction} from '#common/data/useAction';
import {showReply} from '#common/data/useView';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {useWords} from '#common/i18n';
import {font} from '#common/theme';
import {TextField} from '#components/fields/TextField';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {latePart} from '#screens/lateScreen';

const ScanDialog = latePart(() => import('./ScanDialog'));

const CODE_TYPE = {...font(24, 30, '600'), letterSpacing: 2};

interface Props {
  onFound: (code: string, claimToken?: string) => void;
  offlineReason?: string;
}

export function CodeForm({onFound, offlineReason}: Props): ReactElement {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [scanning, setScanning] = useState(false);
  const field = useRef<TextInput>(null);
  const lookUp = useAction('patient', practiceRoutes.lookUp, {inline: true});

  // In an effect, because the scanner's dialog holds the focus until it has gone.
  useEffect(() => {
    if (error) field.current?.focus();
  }, [error]);

  async function find(text: string, claimToken?: string): Promise<void> {
    const code = readPracticeCode(text);
    if (!code) return setError(t('home.find.badCode'));
    setError(undefined);
    const outcome = await lookUp.run({params: {code}});
    if (!outcome.ok) return setError(outcome.problem.status === 404 ? t('home.find.notFound') : outcome.errorText);
    showReply('patient', practiceRoutes.lookUp, {params: {code}}, outcome);
    onFound(code, claimToken);
  }

  function scan(): void {
    setError(undefined);
    setScanning(true);
  }

  return (
    <Card>
      <TextField
        ref={field}
        label={t('home.find.code')}
        hint={t('home.find.codeHint')}
        keypad="code"
        autoComplete="off"
        enterKeyHint="go"
        value={typed}
        error={error}
        style={CODE_TYPE}
        onChangeText={text => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void find(typed)}
      />
      <Button
        label={t('common.continue')}
        busy={lookUp.busy}
        busyLabel={t('home.find.searching')}
        disabledReason={offlineReason}
        onPress={() => void find(typed)}
      />
      {!offlineReason && <Button variant="secondary" icon="camera" label={t('home.find.scan')} onPress={scan} />}
      {scanning && (
        <ScanDialog
          onClose={() => setScanning(false)}
          onFound={({code, claimToken}) => {
            setScanning(false);
            setTyped(code);
            void find(code, claimToken);
          }}
          onUnavailable={() => {
            setScanning(false);
            setError(t('home.find.noCamera'));
          }}
        />
      )}
    </Card>
  );
}
