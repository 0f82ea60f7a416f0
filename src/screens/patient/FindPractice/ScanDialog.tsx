import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {readScannedCode, type ScannedCode} from '#common/domain/input/scannedCode';
import {useWords} from '#common/i18n';
import {Scanner} from '#common/platform/camera/scanner';
import {serverUrl} from '#common/platform/device/settings';
import {radius, useTheme} from '#common/theme';
import {Dialog} from '#components/overlays/Dialog';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';

interface Props {
  onFound: (scanned: ScannedCode) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export default function ScanDialog({onFound, onUnavailable, onClose}: Props): ReactElement {
  const t = useWords();
  const {colors} = useTheme();
  const [sawOther, setSawOther] = useState(false);
  const read = (text: string): void => {
    const scanned = readScannedCode(text, serverUrl);
    if (scanned) onFound(scanned);
    else setSawOther(true);
  };
  return (
    <Dialog title={t('home.find.scan')} onClose={onClose}>
      <Text color="quiet">{t('home.find.scanHint')}</Text>
      <View style={{borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.ink}}>
        <Scanner onCode={read} onUnavailable={onUnavailable} />
      </View>
      {sawOther && <Notice tone="warning" text={t('home.find.scanOther')} />}
    </Dialog>
  );
}
