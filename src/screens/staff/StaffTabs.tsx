import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {memo, type ComponentType, type ReactElement, type ReactNode} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {StaffRoutes} from '#common/routes';
import {useLayout} from '#common/theme';
import {ErrorBoundary} from '#components/screen/ErrorBoundary';
import {SettingsNavigator} from './SettingsNavigator';
import {TAB_ICONS} from './shared/places';
import {STAFF_TABS} from './staffScreens';
import {StaffTabBar, type TabEntry} from './StaffTabBar';

const Tabs = createBottomTabNavigator<StaffRoutes>();

const TABS = (Object.keys(TAB_ICONS) as (keyof StaffRoutes)[]).map(
  name =>
    ({name, ...(name === 'Settings' ? {screen: SettingsNavigator} : STAFF_TABS[name])}) as TabEntry & {
      screen: ComponentType;
    },
);

// A browser only stacks the tabs that were left behind, where the keyboard would still reach them.
const BEHIND = Platform.select({web: {visibility: 'hidden'}}) as ViewStyle | undefined;

function Scene({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, !useIsFocused() && BEHIND]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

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
          <Scene>{children}</Scene>
        </SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({name, screen}) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
});
