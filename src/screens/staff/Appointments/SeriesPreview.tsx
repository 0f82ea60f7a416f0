import type {ReactElement} from 'react';
import {useClosedDays} from '#common/data/staff/closedDays';
import {useTimes} from '#common/data/useTimes';
import {planSeries, seriesSpan, type Series} from '#common/domain/booking/series';
import {LIMITS} from '#common/domain/limits';
import type {Day, Instant} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';

interface Props {
  /** Missing while a field is incomplete. */
  series?: Series;
  now: Instant;
  today: Day;
}

const NAMED = 6;

/** The first few, and the last. */
const abridged = (items: string[]): string =>
  (items.length > NAMED ? [...items.slice(0, NAMED - 2), '…', items.at(-1)] : items).join(', ');

/** Shows the slots that the series would make, with the server's own rule, while the fields are being typed. */
export function SeriesPreview({series, now, today}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const closed = useClosedDays(today, series && series.until > today ? seriesSpan(series, today).until : today);
  if (!series || !closed) {
    return (
      <Card tinted>
        <Text color="quiet">{t('appointments.previewPending')}</Text>
      </Card>
    );
  }

  const holidays = new Map(closed.map(({day, holiday}) => [day, holiday ?? t('appointments.closed')]));
  const plan = planSeries(series, new Set(holidays.keys()), times.timeZone, now);
  if (plan.fault) {
    return <Notice tone="warning" text={t(`appointments.problems.${plan.fault}`, {limit: LIMITS.slotsInSeries})} />;
  }
  const days = [...new Set(plan.slots.map(({day}) => day))];
  const starts = plan.slots.filter(({day}) => day === days.at(-1)).map(({start}) => times.time(start));
  return (
    <Card tinted gap="xs" role="status" aria-live="polite">
      <Text variant="label">
        {`${t('appointments.slotCount', {count: plan.slots.length})} ${t('appointments.onDays', {count: days.length})}`}
      </Text>
      <Text>{abridged(starts)}</Text>
      <Text>{abridged(days.map(times.shortDay))}</Text>
      {plan.skipped.length > 0 && (
        <Text color="quiet">
          {t('appointments.skipped', {
            days: abridged(plan.skipped.map(day => `${times.shortDay(day)} (${holidays.get(day)})`)),
          })}
        </Text>
      )}
    </Card>
  );
}
