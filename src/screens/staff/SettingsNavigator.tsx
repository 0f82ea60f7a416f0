import {type ComponentType, type ReactElement} from 'react';
import {useStaff} from '../../common/data/practice';
import type {SettingsRoutes} from '../../common/routes';
import {ErrorBoundary} from '../../components/ErrorBoundary';
import {createStack} from '../createStack';
import {OpenPagesContext} from './shared/places';
import {SETTINGS_PAGES} from './staffScreens';

const Stack = createStack<SettingsRoutes>();

export function SettingsNavigator(): ReactElement {
  const {role} = useStaff();
  const pages = Object.entries(SETTINGS_PAGES).filter(([, page]) => role === 'admin' || !page.adminOnly);
  return (
    <OpenPagesContext value={pages.map(([name]) => name)}>
      <Stack.Navigator
        initialRouteName="SettingsHome"
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}
        screenLayout={({children}) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {pages.map(([name, {screen}]) => (
          <Stack.Screen key={name} name={name as keyof SettingsRoutes} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </OpenPagesContext>
  );
}
