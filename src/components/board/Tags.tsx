import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BoardTicket} from '#common/contract/tickets';
import {useTimes} from '#common/data/useTimes';
import {useLanguage, useStaffWords} from '#common/i18n';
import {font, makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Text} from '#components/ui/Text';
import {tagsOf, type Wording} from './ticketTags';

export function useWording(): Wording {
  return {t: useStaffWords(), time: useTimes().time, language: useLanguage()};
}

interface Props {
  ticket: BoardTicket;
  large?: boolean;
  /** Why they come. It leads, and is cut to one line. */
  purpose?: string;
}

/** Lighter than a row of `Status`, since every row of the board has them. */
export function Tags({ticket, large, purpose}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tags, large && styles.apart]}>
      {purpose ? (
        <Text variant="small" numberOfLines={1} style={!large && styles.tiny}>
          {purpose}
        </Text>
      ) : null}
      {tagsOf(ticket, useWording()).map(({label, icon, tone}) => (
        <Text
          key={label}
          variant="small"
          color={tone}
          bold={tone === 'error' || tone === 'warning'}
          style={!large && styles.tiny}
        >
          <Icon name={icon} color={tone} size={large ? 12 : 11} />
          {`\u00a0${label}`}
        </Text>
      ))}
    </View>
  );
}

const {fontSize, lineHeight} = font(12, 16);

const useStyles = makeStyles(({space}) => ({
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, flexShrink: 1},
  apart: {columnGap: space.m},
  tiny: {fontSize, lineHeight},
}));
