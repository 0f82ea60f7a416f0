import type {ReactElement} from 'react';
import {practiceRoutes} from '#common/contract/practices';
import type {Input} from '#common/contract/route';
import {useStaff} from '#common/data/practice';
import {actOnShown} from '#common/data/staff/actOnShown';
import {shownOf} from '#common/data/staff/shownOf';
import {act} from '#common/data/useAction';
import {useToday} from '#common/data/useTimes';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import type {SettingsScreenProps} from '#common/routes';
import {Select} from '#components/fields/Select';
import {Toggle} from '#components/fields/Toggle';
import {Card} from '#components/ui/Card';
import {Section} from '#components/ui/Section';
import {StaffScreen} from '../shared/StaffScreen';
import {BookedWhileClosed} from './BookedWhileClosed';
import {OwnClosedDays} from './OwnClosedDays';
import {PublicHolidays} from './PublicHolidays';

const NOTICE_MINUTES = [0, 15, 30, 60, 120, 240, 720, 1440, 2880, 4320, 10_080];
const HORIZON_DAYS = [7, 14, 28, 60, 90, 180, 365];

/** A value that was set through the API is among the choices too. */
const including = (value: number, usual: number[]): number[] => [...new Set([...usual, value])].sort((a, b) => a - b);

export default function BookingRules({navigation}: SettingsScreenProps<'BookingRules'>): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {practice} = useStaff();
  const today = useToday();

  async function save(body: Input<typeof practiceRoutes.change>['body']): Promise<void> {
    const outcome = await actOnShown(practice, practiceRoutes.change, seen =>
      act('staff', practiceRoutes.change, {body, shown: shownOf(seen, body)}, {inline: true}),
    );
    if (outcome?.ok) toast(words('common.saved'));
  }

  function duration(minutes: number): string {
    if (minutes === 0) return t('appointments.rules.noNotice');
    if (minutes % 1440 === 0) return t('appointments.rules.days', {count: minutes / 1440});
    if (minutes % 60 === 0) return t('appointments.rules.hours', {count: minutes / 60});
    return words('common.minutes', {count: minutes});
  }

  return (
    <StaffScreen title={t('shell.pages.BookingRules')}>
      <BookedWhileClosed onShow={day => navigation.getParent()?.navigate('Appointments', {day})} />
      <Section title={t('appointments.rules.online')} hint={t('appointments.rules.onlineHint')}>
        <Card gap="l">
          <Select
            label={t('appointments.rules.notice')}
            options={including(practice.bookingNoticeMinutes, NOTICE_MINUTES).map(value => ({
              value,
              label: duration(value),
            }))}
            value={practice.bookingNoticeMinutes}
            onChange={bookingNoticeMinutes => void save({bookingNoticeMinutes})}
          />
          <Select
            label={t('appointments.rules.horizon')}
            options={including(practice.bookingHorizonDays, HORIZON_DAYS).map(value => ({
              value,
              label: t('appointments.rules.days', {count: value}),
            }))}
            value={practice.bookingHorizonDays}
            onChange={bookingHorizonDays => void save({bookingHorizonDays})}
          />
          <Toggle
            label={t('contact.required')}
            hint={t('contact.requiredHint')}
            value={practice.bookingNeedsContact}
            onChange={bookingNeedsContact => void save({bookingNeedsContact})}
          />
        </Card>
      </Section>
      <OwnClosedDays today={today} />
      <PublicHolidays />
    </StaffScreen>
  );
}
