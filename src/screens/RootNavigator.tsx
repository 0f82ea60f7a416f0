import {DefaultTheme, NavigationContainer, type LinkingOptions} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {Suspense, type ComponentType, type ReactElement} from 'react';
import {serverUrl} from '../common/platform/settings';
import {SCREEN_PATHS, type PatientRoutes, type RootRoutes} from '../common/routes';
import {useTheme} from '../common/theme';
import {Loading} from '../components/Loading';
import {PATIENT_SCREENS} from './patient/patientScreens';
import {PracticeFrame} from './patient/PracticeFrame';

const Stack = createStackNavigator<RootRoutes>();

const linking: LinkingOptions<RootRoutes> = {prefixes: [serverUrl], config: {screens: SCREEN_PATHS}};

export function RootNavigator(): ReactElement {
  const {colors} = useTheme();
  const theme = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.ground}};
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}
        screenLayout={({children}) => <Suspense fallback={<Loading />}>{children}</Suspense>}
      >
        {Object.entries(PATIENT_SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof PatientRoutes}
            component={screen as ComponentType}
            layout={({route, children}) => (
              <PracticeFrame code={route.params.code}>
                <Suspense fallback={<Loading />}>{children}</Suspense>
              </PracticeFrame>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
