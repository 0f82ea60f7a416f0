import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {use, type ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import {regionOf} from '#common/domain/practice/region';
import {useStaffWords} from '#common/i18n';
import type {SettingsRoutes} from '#common/routes';
import {LinkText} from '#components/ui/LinkText';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OpenPagesContext} from './places';

/** Says what holidays do to a week, and leads to them. */
export function HolidayNote({text}: {text: string}): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation<NavigationProp<SettingsRoutes>>();
  const {practice} = useStaff();
  return (
    <Stack gap="xs" align="flex-start">
      <Text color="quiet">{text}</Text>
      {!regionOf(practice) && practice.country !== 'AT' && <Text color="warning">{t('hours.noRegion')}</Text>}
      {use(OpenPagesContext).includes('BookingRules') && (
        <LinkText label={t('hours.setHolidays')} onPress={() => navigation.navigate('BookingRules')} />
      )}
    </Stack>
  );
}
