import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {practiceRoutes} from '../../common/contract/practices';
import {PracticeContext, TimeZoneContext} from '../../common/data/practice';
import {useView} from '../../common/data/useView';
import {showCountry, useWords} from '../../common/i18n';
import type {RootRoutes} from '../../common/routes';
import {ThemeProvider} from '../../common/theme';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';

/** Loads the practice of a patient's screen, and gives the screen its colours, country and time. */
export function PracticeFrame({code, children}: {code: string; children: ReactNode}): ReactElement {
  const t = useWords();
  const navigation = useNavigation<StackNavigationProp<RootRoutes>>();
  const view = useView('patient', practiceRoutes.lookUp, {params: {code}});
  const practice = view.data;
  const country = practice?.country;
  useEffect(() => country && showCountry(country), [country]);

  if (!practice) {
    return (
      <Screen title={t('common.appName')} onBack={() => navigation.navigate('FindPractice')}>
        <Loaded view={view}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <PracticeContext value={practice}>
      <TimeZoneContext value={practice.timeZone}>
        <ThemeProvider brandColor={practice.primaryColor}>{children}</ThemeProvider>
      </TimeZoneContext>
    </PracticeContext>
  );
}
