import type {BottomTabBarProps, BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {createNavigatorFactory, TabRouter, useNavigationBuilder} from '@react-navigation/native';
import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = Parameters<typeof useNavigationBuilder>[1] & {tabBar: (props: BottomTabBarProps) => ReactNode};

function Navigator({tabBar, ...props}: Props): ReactElement {
  const {state, descriptors, navigation, NavigationContent} = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  const front = state.routes[state.index]?.key ?? '';
  const [visited, setVisited] = useState([front]);
  if (!visited.includes(front)) setVisited([...visited, front]);
  const isRail = (descriptors[front]?.options as BottomTabNavigationOptions).tabBarPosition === 'left';
  const bar = (
    <Fragment key="bar">{tabBar({state, descriptors, navigation, insets} as unknown as BottomTabBarProps)}</Fragment>
  );
  const scenes = (
    <View key="scenes" style={styles.scenes}>
      {state.routes
        .filter(({key}) => visited.includes(key))
        .map(({key}) => (
          <View key={key} aria-hidden={key !== front} style={[StyleSheet.absoluteFill, key !== front && styles.behind]}>
            {descriptors[key]?.render()}
          </View>
        ))}
    </View>
  );
  return (
    <NavigationContent>
      <View style={[styles.frame, isRail && styles.withRail]}>{isRail ? [bar, scenes] : [scenes, bar]}</View>
    </NavigationContent>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  withRail: {flexDirection: 'row'},
  scenes: {flex: 1, overflow: 'hidden'},
  // Keeps its size and how far it was scrolled, but is out of the keyboard's reach.
  behind: {visibility: 'hidden', zIndex: -1} as ViewStyle,
});

/** The same router as on a phone, without the headers and animations that every start of a desk would load and run. */
export const createTabs = createNavigatorFactory(Navigator);
