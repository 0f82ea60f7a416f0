import type {ReactElement} from 'react';
import {COUNTRY_FACTS, type Country} from '#common/domain/practice/countries';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {PhoneLink} from './PhoneLink';

const KINDS = ['emergency', 'onCall', 'advice', 'practice'] as const;

interface Props {
  practice: {country: Country; phone?: string | null; onCallPhone?: string | null};
}

/** The numbers of these kinds that exist for the practice, each with its words. */
export function useHelpNumbers(
  practice: Props['practice'],
  kinds: readonly (typeof KINDS)[number][],
): {number: string; label: string}[] {
  const t = useWords();
  const {emergency, onCall, advice} = COUNTRY_FACTS[practice.country];
  const numbers = {emergency, onCall: practice.onCallPhone ?? onCall, advice, practice: practice.phone};
  return kinds.flatMap(kind => {
    const number = numbers[kind];
    return number ? {number, label: t(`home.emergency.${kind}`, {number})} : [];
  });
}

export function EmergencyNotice({practice}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.frame}>
      <Row>
        <Icon name="alert-triangle" color="error" size={18} />
        <Text variant="small" bold>
          {useWords()('home.emergency.title')}
        </Text>
      </Row>
      <Row wrap gap="none" style={styles.apart}>
        {useHelpNumbers(practice, KINDS).map(help => (
          <PhoneLink key={help.label} small {...help} />
        ))}
      </Row>
    </Stack>
  );
}

/** Small enough to stay in sight above a chat, so it has only the numbers that cannot wait. */
export function EmergencyLine({practice}: Props): ReactElement {
  return (
    <Row wrap gap="none" justify="center" style={useStyles().line}>
      <Icon name="phone" color="error" size={16} />
      {useHelpNumbers(practice, ['emergency', 'onCall']).map(help => (
        <PhoneLink key={help.label} small plain {...help} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  frame: {
    padding: space.l,
    paddingBottom: space.s,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  apart: {columnGap: space.xl},
  line: {columnGap: space.m},
}));
