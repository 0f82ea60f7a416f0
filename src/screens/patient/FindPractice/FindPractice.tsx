import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useDevice} from '../../../common/api/identity';
import {useOffline} from '../../../common/data/useOffline';
import {useWords} from '../../../common/i18n';
import type {PatientScreenProps} from '../../../common/routes';
import {makeStyles} from '../../../common/theme';
import {LinkText} from '../../../components/LinkText';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {CodeForm} from './CodeForm';
import {SavedPractices} from './SavedPractices';

/** The row of dots that ends in you, as on My wait. */
function Wordmark(): ReactElement {
  const t = useWords();
  const styles = useStyles();
  return (
    <Row style={styles.wordmark}>
      <View style={styles.mark}>
        <View style={[styles.dot, {opacity: 0.55}]} />
        <View style={[styles.dot, {opacity: 0.75}]} />
        <View style={[styles.dot, styles.you]} />
      </View>
      <Text variant="label">{t('common.appName')}</Text>
    </Row>
  );
}

export default function FindPractice({navigation}: PatientScreenProps<'FindPractice'>): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const saved = useDevice(device => device.savedPractices);

  function open(code: string, token?: string): void {
    navigation.navigate('PracticeHome', {code});
    // The code on a walk-in's slip leads on to their ticket.
    if (token) navigation.navigate('ClaimTicket', {code, token});
  }

  return (
    <PatientScreen
      title={t('home.find.title')}
      subtitle={t('home.find.lead')}
      onBack={undefined}
      leading={<Wordmark />}
      actions={<PatientLanguage />}
    >
      {saved.length > 0 && <SavedPractices practices={saved} onOpen={open} />}
      <CodeForm onFound={open} offlineReason={offline?.reason} />
      <Stack gap="s">
        {saved.length === 0 && (
          <Text variant="small" color="quiet">
            {t('home.find.noneSaved')}
          </Text>
        )}
        <LinkText small icon="log-in" label={t('home.find.staff')} onPress={() => navigation.navigate('Staff')} />
      </Stack>
    </PatientScreen>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  wordmark: {paddingVertical: space.l, flexShrink: 1},
  mark: {
    width: 36,
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.control,
    backgroundColor: colors.brand,
  },
  dot: {width: 4.5, height: 4.5, borderRadius: radius.round, backgroundColor: colors.onBrand},
  you: {width: 11, height: 11},
}));
