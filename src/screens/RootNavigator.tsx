import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ComponentType, type ReactElement, type ReactNode} from 'react';
import {useGenerations} from '#common/client/identity';
import type {PatientRoutes, PatientScreenProps, RootNavigation, RootRoutes} from '#common/routes';
import {useTheme} from '#common/theme';
import {ErrorBoundary} from '#components/screen/ErrorBoundary';
import {createStack} from './createStack';
import {lateScreen} from './lateScreen';
import {linking} from './linking';
import FindPractice from './patient/FindPractice/FindPractice';
import {PATIENT_SCREENS} from './patient/patientScreens';
import {PracticeFrame} from './patient/PracticeFrame';
import {inFrontOnly} from './patient/shared/inFrontOnly';
import {TicketWatch} from './patient/TicketWatch';
import {usePushes} from './usePushes';

const Stack = createStack<RootRoutes>();

/** What was typed here ends with the patient's data too. */
function FindPracticeAfresh(props: PatientScreenProps<'FindPractice'>): ReactElement {
  return <FindPractice key={useGenerations(generations => generations.patient)} {...props} />;
}

const FirstScreen = inFrontOnly(FindPracticeAfresh);
const Display = lateScreen(() => import('./display/Display'));
const StaffNavigator = lateScreen(() => import('./staff/StaffNavigator'));

const guarded = (navigation: Pick<RootNavigation, 'reset'>, screen: ReactNode): ReactElement => (
  <ErrorBoundary onStartOver={() => navigation.reset({routes: [{name: 'FindPractice'}]})}>{screen}</ErrorBoundary>
);

export function RootNavigator(): ReactElement {
  const {colors, scheme, direction} = useTheme();
  const pushes = usePushes();
  const theme = useMemo(
    () => ({...DefaultTheme, dark: scheme === 'dark', colors: {...DefaultTheme.colors, background: colors.ground}}),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      {...pushes}
      linking={linking}
      theme={theme}
      direction={direction}
      documentTitle={{enabled: false}}
    >
      <Stack.Navigator
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}
        layout={({state, navigation, children}) => (
          <>
            {children}
            <TicketWatch front={state.routes[state.index]} dispatch={navigation.dispatch} />
          </>
        )}
        screenLayout={({navigation, children}) => guarded(navigation, children)}
      >
        <Stack.Screen name="FindPractice" component={FirstScreen} />
        <Stack.Screen name="Staff" component={StaffNavigator} />
        <Stack.Screen name="Display" component={Display} />
        {Object.entries(PATIENT_SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof PatientRoutes}
            component={screen as ComponentType}
            layout={({route, navigation, children}) => (
              <PracticeFrame code={route.params.code}>{guarded(navigation, children)}</PracticeFrame>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
