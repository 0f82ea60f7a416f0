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

function Title(): ReactElement {
  return (
    <Row>
      <Icon name="alert-triangle" color="error" size={18} />
      <Text variant="small" bold>
        {useWords()('home.emergency.title')}
      </Text>
    </Row>
  );
}

export function HelpNumbers({practice, kinds}: Props & {kinds: readonly (typeof KINDS)[number][]}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const {emergency, onCall, advice} = COUNTRY_FACTS[practice.country];
  const numbers = {emergency, onCall: practice.onCallPhone ?? onCall, advice, practice: practice.phone};
  return (
    <Row wrap gap="none" style={styles.apart}>
      {kinds.map(kind => {
        const number = numbers[kind];
        return number && <PhoneLink key={kind} small number={number} label={t(`home.emergency.${kind}`, {number})} />;
      })}
    </Row>
  );
}

export function EmergencyNotice({practice}: Props): ReactElement {
  return (
    <Stack gap="none" style={useStyles().frame}>
      <Title />
      <HelpNumbers practice={practice} kinds={KINDS} />
    </Stack>
  );
}

/** Small enough to stay in sight above a chat, so it has only the number that cannot wait. */
export function EmergencyLine({practice}: Props): ReactElement {
  const t = useWords();
  const number = COUNTRY_FACTS[practice.country].emergency;
  return (
    <Row wrap gap="none" justify="space-between" style={useStyles().line}>
      <Title />
      <PhoneLink small number={number} label={t('home.emergency.emergency', {number})} />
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
  line: {columnGap: space.s, paddingVertical: space.xs},
}));
