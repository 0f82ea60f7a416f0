import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import type {CalendarColumn} from './calendarColumns';

export function ColumnTitle({column: {title, closed, today, slots}}: {column: CalendarColumn}): ReactElement {
  const t = useStaffWords();
  const count = (state: string): number => slots.filter(slot => slot.state === state).length;
  return (
    <Stack gap="none">
      <Text variant="label" level={2} color={today ? 'brand' : 'text'}>
        {title}
      </Text>
      {closed && <Status plain tone="warning" icon="sun" label={closed} />}
      {(!closed || slots.length > 0) && (
        <Note>
          {slots.length > 0
            ? t('appointments.tally', {booked: count('booked'), free: count('free')})
            : t('appointments.noSlots')}
        </Note>
      )}
    </Stack>
  );
}
