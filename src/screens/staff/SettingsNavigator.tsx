import {type ComponentType, type ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import type {SettingsRoutes} from '#common/routes';
import {ErrorBoundary} from '#components/screen/ErrorBoundary';
import {createStack} from '#screens/createStack';
import {SettingsMenu} from './SettingsMenu';
import {OpenPagesContext, type SettingsTopic} from './shared/places';
import {SETTINGS_PAGES} from './staffScreens';

const Stack = createStack<SettingsRoutes>();

const topicOf = (page?: keyof SettingsRoutes): SettingsTopic | undefined =>
  page === 'SettingsHome' ? undefined : page === 'FormEditor' ? 'FormList' : page;

export function SettingsNavigator(): ReactElement {
  const {role} = useStaff();
  const pages = Object.entries(SETTINGS_PAGES).filter(([, page]) => role === 'admin' || !page.adminOnly);
  return (
    <OpenPagesContext value={pages.map(([name]) => name)}>
      <Stack.Navigator
        initialRouteName="SettingsHome"
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}
        layout={({state, navigation, children}) => (
          <SettingsMenu
            current={topicOf(state.routes.at(-1)?.name)}
            onChoose={name => navigation.reset({routes: [{name: 'SettingsHome', key: state.routes[0]?.key}, {name}]})}
          >
            {children}
          </SettingsMenu>
        )}
        screenLayout={({children}) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {pages.map(([name, {screen}]) => (
          <Stack.Screen key={name} name={name as keyof SettingsRoutes} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </OpenPagesContext>
  );
}
