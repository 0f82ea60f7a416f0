import {useState, type ReactElement, type ReactNode} from 'react';
import {LONGEST_VISIT} from '#common/contract/agenda';
import type {PreviewItem, SkippedRow} from '#common/contract/imports';
import {useTimes} from '#common/data/useTimes';
import {DEFAULT_MINUTES, REMARKS, SKIP_REASONS} from '#common/domain/imports/terms';
import {useStaffWords} from '#common/i18n';
import {Checkbox} from '#components/fields/Checkbox';
import {Stepper} from '#components/fields/Stepper';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import type {PreviewProps} from './Columns';
import {useCount} from './useCount';

const SHOWN_AT_FIRST = 5;
const MORE_AT_ONCE = 100;

const joined = (...parts: (string | null | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

interface GroupProps<Item> {
  label: string;
  rows: Item[];
  /** Above the rows. */
  heading?: ReactNode;
  shownAtFirst?: number;
  children: (row: Item, place: number) => ReactElement;
}

/** A file may have thousands of rows, so they come a hundred at a time. */
function Group<Item>({label, rows, heading, shownAtFirst = SHOWN_AT_FIRST, children}: GroupProps<Item>): ReactElement {
  const t = useStaffWords();
  const counted = useCount();
  const [shown, setShown] = useState(shownAtFirst);
  const more =
    shown === 0
      ? t('exchange.showWhich')
      : t('exchange.showMore', counted(Math.min(MORE_AT_ONCE, rows.length - shown)));
  const button = rows.length > shown && (
    <Button
      small
      variant="quiet"
      icon="chevron-down"
      label={more}
      aria-label={`${more}: ${label}`}
      onPress={() => setShown(shown + MORE_AT_ONCE)}
    />
  );
  return (
    <Stack gap="s">
      {heading && (
        <Row wrap justify="space-between">
          {heading}
          {shown === 0 && button}
        </Row>
      )}
      {shown > 0 && <List label={label}>{rows.slice(0, shown).map(children)}</List>}
      {shown > 0 && button && <Row>{button}</Row>}
    </Stack>
  );
}

function usePlace({format}: PreviewProps['preview']): (row: {row: number; start: string | null}) => string {
  const t = useStaffWords();
  const {briefDay, time} = useTimes();
  return ({row, start}) =>
    joined(
      start && `${briefDay(start)}, ${time(start)}`,
      t(format === 'ics' ? 'exchange.entry' : 'exchange.row', {row}),
    );
}

export function Appointments({preview, choices, onChoose}: PreviewProps): ReactElement | null {
  const t = useStaffWords();
  const {date, briefDay, time} = useTimes();
  const counted = useCount();
  const placeOf = usePlace(preview);
  const {items} = preview;
  if (items.length === 0) return null;
  const title = t('exchange.willAdd', counted(items.length));
  const minutes = (count: number): string => t('exchange.minutes', {minutes: count});

  const whole = (item: PreviewItem, place: number): ReactElement => (
    <ListRow
      key={place}
      title={item.name}
      detail={joined(
        `${briefDay(item.start)}, ${time(item.start)}`,
        minutes(item.minutes),
        item.calendar,
        item.birthDate && date(item.birthDate),
        item.phone,
        item.email,
        item.reason,
      )}
    />
  );

  return (
    <Section title={title}>
      <Group label={title} rows={items}>
        {whole}
      </Group>
      {REMARKS.map(remark => {
        const rows = items.filter(({remarks}) => remarks.includes(remark));
        const label = `${t(`exchange.remarks.${remark}`)} (${counted(rows.length).number})`;
        return (
          rows.length > 0 && (
            <Group
              key={remark}
              {...{label, rows}}
              shownAtFirst={0}
              heading={<Status plain tone="warning" label={label} />}
            >
              {(item, place) => <ListRow key={place} title={item.name} detail={placeOf(item)} />}
            </Group>
          )
        );
      })}
      {items.some(({remarks}) => remarks.includes('no_length')) && (
        <Card>
          <Stepper
            label={t('exchange.defaultLength')}
            value={choices.minutes ?? DEFAULT_MINUTES}
            min={5}
            max={LONGEST_VISIT}
            step={5}
            format={minutes}
            onChange={chosen => onChoose({minutes: chosen})}
          />
        </Card>
      )}
    </Section>
  );
}

export function LeftOut({preview, choices, onChoose}: PreviewProps): ReactElement | null {
  const t = useStaffWords();
  const counted = useCount();
  const placeOf = usePlace(preview);
  const {skipped} = preview;
  const squeezes = choices.clashes === 'squeeze';
  if (skipped.length === 0 && !squeezes) return null;

  const line = (row: SkippedRow, place: number): ReactElement => (
    <ListRow
      key={place}
      title={row.name ?? t('exchange.faults.name')}
      detail={joined(placeOf(row), row.calendar, row.isSeries && t('exchange.series'))}
    >
      {row.fault && row.fault !== 'name' && (
        <Text variant="small" color="error">
          {[t(`exchange.faults.${row.fault}`), row.value].filter(Boolean).join(': ')}
        </Text>
      )}
    </ListRow>
  );

  return (
    <Section title={t('exchange.leftOut', counted(skipped.length))}>
      {SKIP_REASONS.map(reason => {
        const rows = skipped.filter(row => row.reason === reason);
        const label = `${t(`exchange.reasons.${reason}`)} (${counted(rows.length).number})`;
        return (
          rows.length > 0 && (
            <Group
              key={reason}
              {...{label, rows}}
              heading={
                <Text bold level={3}>
                  {label}
                </Text>
              }
            >
              {line}
            </Group>
          )
        );
      })}
      {(squeezes || skipped.some(({reason}) => reason === 'clashing')) && (
        <Checkbox
          label={t('exchange.squeeze')}
          value={squeezes}
          onChange={isOn => onChoose({clashes: isOn ? 'squeeze' : 'skip'})}
        />
      )}
    </Section>
  );
}
