import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useStaff} from '#common/data/practice';
import type {TabCounts} from '#common/data/staff/deskInbox';
import {useStaffWords} from '#common/i18n';
import type {StaffRoutes} from '#common/routes';
import {makeStyles, useLayout} from '#common/theme';
import {PracticeMark} from '#components/patient/PracticeHeader';
import {TabButton, type TabLook} from '#components/staff/TabButton';
import {useTextScale} from '#components/staff/useTextScale';
import {useOwnRoom} from './shared/ownRoom';
import {TAB_ICONS} from './shared/places';

export interface TabEntry {
  name: keyof StaffRoutes;
  useBadge?: () => number | TabCounts;
}

/** The width that a tab needs in the bar, at the usual text size. */
const ROOM_FOR = {bar: 60, tight: 50.8};

const useNoBadge = (): number => 0;

function Tab({
  name,
  useBadge = useNoBadge,
  ...rest
}: TabEntry & {selected: boolean; look: TabLook; onPress: () => void}): ReactElement {
  const t = useStaffWords();
  const badge = useBadge();
  const {toDo: count, expiring = 0}: TabCounts = typeof badge === 'number' ? {toDo: badge} : badge;
  const title = t(`shell.shortTabs.${name}`);
  const label = count > 0 ? t('shell.tabWithBadge', {title, count}) : t(`shell.tabs.${name}`);
  return (
    <TabButton
      icon={TAB_ICONS[name]}
      text={title}
      label={expiring > 0 ? `${label}, ${t('expiry.soon', {count: expiring})}` : label}
      expiring={expiring > 0}
      count={count}
      {...rest}
    />
  );
}

/** Tabs along the bottom of a phone, a narrow rail on a desk, where ten queues need the width. */
export function StaffTabBar({tabs, state, navigation, insets}: BottomTabBarProps & {tabs: TabEntry[]}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {practice} = useStaff();
  const wide = useLayout() === 'wide';
  const [textScale, probe] = useTextScale();
  const [ownRoom] = useOwnRoom();
  // A phone's bar is full, so My room joins it only on a doctor's own. The board's menu leads there.
  const width = useWindowDimensions().width / textScale;
  // Where it would not fit, it takes the place of the prescriptions, which the inbox holds too.
  const leftOut = !ownRoom ? 'MyRoom' : width / tabs.length < ROOM_FOR.tight ? 'Prescriptions' : undefined;
  const shown = tabs.filter(({name}, index) => name !== leftOut || wide || index === state.index);
  const room = width / shown.length;
  const look = wide ? 'rail' : room >= ROOM_FOR.bar ? 'bar' : room >= ROOM_FOR.tight ? 'tight' : 'words';

  function open(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // On the open tab, this event takes the settings back to their first page.
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (index !== state.index) navigation.navigate(route.name, route.params);
  }

  // One tree for both layouts, so that turning a tablet does not restart the badges' hooks.
  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      style={
        wide
          ? [styles.rail, {paddingTop: insets.top, paddingLeft: insets.left}]
          : [styles.bar, {paddingBottom: insets.bottom}]
      }
    >
      {probe}
      <ScrollView scrollEnabled={wide} contentContainerStyle={wide && styles.inRail}>
        {wide && (
          <View accessible role="img" aria-label={practice.name} style={styles.mark}>
            <PracticeMark name={practice.name} logoUri={practice.logoUrl} compact />
          </View>
        )}
        <View role="tablist" aria-label={t('shell.navigation')} style={wide ? styles.column : styles.row}>
          {shown.map(tab => (
            <Tab
              key={tab.name}
              name={tab.name}
              useBadge={tab.useBadge}
              look={look}
              selected={tab === tabs[state.index]}
              onPress={() => open(tabs.indexOf(tab))}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  bar: {backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline},
  rail: {backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.hairline},
  inRail: {padding: space.xs, gap: space.s},
  mark: {alignSelf: 'center', marginVertical: space.s},
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {gap: space.xs, minWidth: 80},
}));
