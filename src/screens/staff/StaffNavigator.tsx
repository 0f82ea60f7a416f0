import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
// So that stored drafts end with the sign-in on any page.
import '#common/data/staff/drafts';
import {chosenLanguage} from '#common/data/startData';
import {showLanguage, useWords} from '#common/i18n';
import {Failed} from '#components/screen/Failed';
import {Loading} from '#components/screen/Loading';
import {StaffGate} from './StaffGate';

/** Everything under /staff. A patient's start never loads this file. */
export default function StaffNavigator(): ReactElement {
  const t = useWords();
  const focused = useIsFocused();
  const [words, setWords] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [tries, setTries] = useState(0);
  useEffect(() => {
    if (!focused) return;
    showLanguage(chosenLanguage(), true).then(
      () => setWords('ready'),
      () => setWords('failed'),
    );
    return () => void showLanguage(chosenLanguage(), false).catch(() => {});
  }, [focused, tries]);

  if (words === 'failed') return <Failed text={t('problems.network')} onRetry={() => setTries(tries + 1)} />;
  if (words === 'loading') return <Loading />;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <StaffGate />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
