import {getFocusedRouteNameFromRoute, useIsFocused, useRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
// So that stored drafts end with the sign-in on any page.
import '#common/data/staff/drafts';
import {chosenLanguage} from '#common/data/startData';
import {showLanguage, useWords} from '#common/i18n';
import {GestureRoot} from '#common/platform/input/gestures';
import {Failed} from '#components/screen/Failed';
import {Loading} from '#components/screen/Loading';
import {StaffGate} from './StaffGate';
import {STAFF_TABS} from './staffScreens';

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
  // The tab's code loads while the server is asked who is signed in.
  const tab = getFocusedRouteNameFromRoute(useRoute()) ?? 'Board';
  useEffect(() => void STAFF_TABS[tab as keyof typeof STAFF_TABS]?.screen.load(), [tab]);

  if (words === 'failed') return <Failed text={t('problems.network')} onRetry={() => setTries(tries + 1)} />;
  if (words === 'loading') return <Loading />;
  return (
    <GestureRoot style={styles.fill}>
      <StaffGate />
    </GestureRoot>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
