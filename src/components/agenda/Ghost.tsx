import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTimes} from '#common/data/useTimes';
import {endOf} from '#common/domain/booking/booking';
import {makeStyles} from '#common/theme';
import {Text} from '#components/ui/Text';
import type {AgendaColumn, Proposal} from './columns';
import {boxOf, type Scale} from './scale';

interface Props {
  proposal: Proposal;
  columns: readonly AgendaColumn[];
  scale: Scale;
}

/** Shows where a booking would go. The booking itself stays until the server has moved it. */
export function Ghost({proposal, columns, scale}: Props): ReactElement {
  const styles = useStyles();
  const {time} = useTimes();
  const share = 100 / columns.length;
  const place = columns.findIndex(({key}) => key === proposal.column.key);
  const {top, height} = boxOf(scale, proposal);
  return (
    <View
      aria-hidden
      testID="ghost"
      style={[styles.ghost, {top, minHeight: height, left: `${place * share}%`, width: `${share}%`}]}
    >
      <Text variant="small" bold color="onBrand" numberOfLines={1}>
        {`${time(proposal.start)}–${time(endOf(proposal))} ${proposal.booking.name}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  ghost: {
    position: 'absolute',
    paddingHorizontal: space.s,
    borderRadius: 4,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
