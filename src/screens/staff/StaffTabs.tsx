import {memo, type ComponentType, type ReactElement} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {StaffRoutes} from '#common/routes';
import {useLayout} from '#common/theme';
import {ErrorBoundary} from '#components/screen/ErrorBoundary';
import {createTabs} from './createTabs';
import {SettingsNavigator} from './SettingsNavigator';
import {TAB_ICONS} from './shared/places';
import {STAFF_TABS} from './staffScreens';
import {StaffTabBar, type TabEntry} from './StaffTabBar';

const Tabs = createTabs<StaffRoutes>();

const TABS = (Object.keys(TAB_ICONS) as (keyof StaffRoutes)[]).map(
  name =>
    ({name, ...(name === 'Settings' ? {screen: SettingsNavigator} : STAFF_TABS[name])}) as TabEntry & {
      screen: ComponentType;
    },
);

export const StaffTabs = memo(function StaffTabs(): ReactElement {
  const wide = useLayout() === 'wide';
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{headerShown: false, tabBarPosition: wide ? 'left' : 'bottom'}}
      tabBar={props => <StaffTabBar tabs={TABS} {...props} />}
      screenLayout={({children}) => (
        // The bar has taken the inset on its side.
        <SafeAreaInsetsContext value={{...insets, ...(wide ? {left: 0} : {bottom: 0})}}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({name, screen}) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
});
