import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useStale} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import {reloadPage} from '#common/platform/page/reload';
import {Empty} from '#components/screen/Empty';
import {OfflineBanner} from '#components/screen/OfflineBanner';
import {Screen} from '#components/screen/Screen';

/** Stands in for a screen that a browser could not fetch while offline, and brings it once the connection is back. */
export function NotDownloaded(): ReactElement {
  const t = useWords();
  const navigation = useNavigation();
  const stale = useStale();
  const due = useIsFocused() && !stale?.offline;
  useEffect(() => void (due && reloadPage()), [due]);
  return (
    <Screen
      title={t('common.appName')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      banner={<OfflineBanner stale={stale} />}
    >
      <Empty framed icon="wifi-off" title={t('device.notDownloaded.title')} hint={t('device.notDownloaded.hint')} />
    </Screen>
  );
}
