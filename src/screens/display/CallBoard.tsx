import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DisplayView} from '#common/contract/displays';
import {useStale} from '#common/data/useOffline';
import {useNow, useTimes} from '#common/data/useTimes';
import {SECOND} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {usePageTitle} from '#common/platform/page/pageTitle';
import {makeStyles} from '#common/theme';
import {CallHero} from '#components/display/CallHero';
import {CallTiles} from '#components/display/CallTiles';
import {NextNumbers} from '#components/display/NextNumbers';
import {Stage, useIsUpright} from '#components/display/Stage';
import {PracticeMark} from '#components/patient/PracticeHeader';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {QrCode} from '#components/ui/QrCode';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {TvControls} from './TvControls';
import {useAnnouncements} from './useAnnouncements';

function Clock(): ReactElement {
  return <Text variant="title">{useTimes().time(useNow(5 * SECOND))}</Text>;
}

export function CallBoard({practice, calls, lastCallAt, queues}: DisplayView): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const upright = useIsUpright();
  const stale = useStale();
  const announcing = useAnnouncements({calls, lastCallAt});
  // Calls that still stand come first, then the latest.
  const ranked = [...calls].reverse().sort((a, b) => Number(a.over) - Number(b.over));
  const foremost = announcing ?? ranked[0];
  usePageTitle(practice.name);

  return (
    <Stage>
      <Row gap="xl">
        <PracticeMark name={practice.name} logoUri={practice.logoUrl} />
        <Text variant="heading" level={1} numberOfLines={1} style={styles.fill}>
          {practice.name}
        </Text>
        <TvControls />
        <Clock />
      </Row>
      {stale && (
        <Notice
          tone="warning"
          icon="wifi-off"
          title={t('display.stale')}
          text={stale.since && t('display.staleSince', {time: stale.since})}
        />
      )}
      <View style={[styles.halves, !upright && styles.sideBySide]}>
        <Stack gap="xl" style={upright ? styles.fill : styles.calls}>
          <CallHero call={foremost} announcing={Boolean(announcing)} />
          <CallTiles calls={ranked.filter(call => call !== foremost)} />
        </Stack>
        <Stack gap="xl" style={styles.fill}>
          <NextNumbers queues={queues} />
          {!stale && (
            <Card>
              <Row gap="xl">
                <QrCode value={practice.link} label={t('display.scan')} size={200} />
                <Text bold>{t('display.scan')}</Text>
              </Row>
            </Card>
          )}
        </Stack>
      </View>
    </Stage>
  );
}

const useStyles = makeStyles(({space}) => ({
  fill: {flex: 1},
  halves: {flex: 1, gap: space.xl},
  sideBySide: {flexDirection: 'row'},
  calls: {flex: 1.7},
}));
