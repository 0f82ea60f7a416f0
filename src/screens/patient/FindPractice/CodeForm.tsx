import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {practiceRoutes} from '#common/contract/practices';
import {useAction} from '#common/data/useAction';
import {showReply} from '#common/data/useView';
import {readScannedCode, type ScannedCode} from '#common/domain/input/scannedCode';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {useWords} from '#common/i18n';
import {serverUrl} from '#common/platform/device/settings';
import {font} from '#common/theme';
import {TextField} from '#components/fields/TextField';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {latePart} from '#screens/lateScreen';

const ScanDialog = latePart(() => import('./ScanDialog'));

const CODE_TYPE = {...font(24, 30, '600'), letterSpacing: 2};

interface Props {
  onFound: (found: ScannedCode) => void;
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

  async function find(text: string, scanned = readScannedCode(text, serverUrl)): Promise<void> {
    const code = readPracticeCode(text);
    if (!code) return setError(t('home.find.badCode'));
    setError(undefined);
    const outcome = await lookUp.run({params: {code}});
    if (!outcome.ok) return setError(outcome.problem.status === 404 ? t('home.find.notFound') : outcome.errorText);
    showReply('patient', practiceRoutes.lookUp, {params: {code}}, outcome);
    // A pasted link is not left for the next person to read.
    setTyped(typed => (typed.includes('/') ? code : typed));
    onFound({...scanned, code});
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
          onFound={scanned => {
            setScanning(false);
            setTyped(scanned.code);
            void find(scanned.code, scanned);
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
