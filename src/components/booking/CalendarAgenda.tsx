import type {ReactElement} from 'react';
import {isOver} from '#common/domain/booking/booking';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import type {CalendarProps} from './calendarColumns';
import {ColumnTitle} from './ColumnTitle';
import {SlotTile} from './SlotTile';

/** The calendar on a phone: columns one under another. Free slots share a line; a patient gets a whole one. */
export function CalendarAgenda({columns, now, onPress}: CalendarProps): ReactElement[] {
  return columns.map(column => (
    <Card key={column.key} gap="s">
      <ColumnTitle column={column} />
      {column.slots.length > 0 && (
        <Row wrap gap="xs">
          {column.slots.map(slot => (
            <SlotTile
              key={slot.id}
              compact
              slot={slot}
              place={column.place}
              dimmed={isOver(slot, now) || Boolean(column.closed)}
              onPress={() => onPress(slot)}
              style={slot.state === 'free' ? {minWidth: '24%'} : {width: '100%', paddingHorizontal: 12}}
            />
          ))}
        </Row>
      )}
    </Card>
  ));
}
