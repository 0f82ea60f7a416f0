import type {ReactElement} from 'react';
import type {FreeSlot} from '#common/contract/slots';
import {useTimes} from '#common/data/useTimes';
import {makeStyles} from '#common/theme';
import {Chip} from '#components/ui/Chip';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';

interface Props {
  caption?: string;
  queueName?: string;
  slots: FreeSlot[];
  onChoose: (slot: FreeSlot) => void;
}

/** Free times of one day, four to a line. A screen reader hears each with its day and date. */
export function TimeChips({caption, queueName, slots, onChoose}: Props): ReactElement {
  const times = useTimes();
  const styles = useStyles();
  return (
    <Stack gap="xs">
      {caption && <Note>{caption}</Note>}
      <Row wrap>
        {slots.map(slot => (
          <Chip
            key={slot.id}
            label={times.time(slot.start)}
            aria-label={[times.dayAndTime(slot.start), queueName].filter(Boolean).join(times.comma)}
            onPress={() => onChoose(slot)}
            style={styles.time}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  time: {minWidth: '22.5%', paddingHorizontal: space.xs, borderColor: colors.brandLine},
}));
