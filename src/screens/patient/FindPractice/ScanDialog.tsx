import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {readPracticeCode} from '../../../common/domain/practiceCode';
import {useWords} from '../../../common/i18n';
import {Scanner} from '../../../common/platform/scanner';
import {radius, useTheme} from '../../../common/theme';
import {Dialog} from '../../../components/Dialog';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';

interface Props {
  /** Gets only what holds a practice's code. */
  onFound: (text: string) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export default function ScanDialog({onFound, onUnavailable, onClose}: Props): ReactElement {
  const t = useWords();
  const {colors} = useTheme();
  const [sawOther, setSawOther] = useState(false);
  return (
    <Dialog title={t('home.find.scan')} onClose={onClose}>
      <Text color="quiet">{t('home.find.scanHint')}</Text>
      <View style={{borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.ink}}>
        <Scanner
          onCode={text => (readPracticeCode(text) ? onFound(text) : setSawOther(true))}
          onUnavailable={onUnavailable}
        />
      </View>
      {sawOther && <Notice tone="warning" text={t('home.find.scanOther')} />}
    </Dialog>
  );
}
