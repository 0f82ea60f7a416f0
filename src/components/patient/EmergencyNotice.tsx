import type {ReactElement} from 'react';
import {COUNTRY_FACTS, type Country} from '../../common/domain/countries';
import {useWords} from '../../common/i18n';
import {makeStyles} from '../../common/theme';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Stack} from '../Stack';
import {Text} from '../Text';
import {PhoneLink} from './PhoneLink';

interface Props {
  practice: {country: Country; phone?: string | null; onCallPhone?: string | null};
  /** Without the frame, above a chat. */
  compact?: boolean;
}

export function EmergencyNotice({practice, compact}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const {emergency, onCall, advice} = COUNTRY_FACTS[practice.country];
  const numbers = [
    ['emergency', emergency],
    ['onCall', practice.onCallPhone ?? onCall],
    ['advice', advice],
    ['practice', practice.phone],
  ] as const;
  return (
    <Stack gap="none" style={!compact && styles.frame}>
      <Row>
        <Icon name="alert-triangle" color="error" size={18} />
        <Text variant="small" bold>
          {t('home.emergency.title')}
        </Text>
      </Row>
      <Row wrap gap="none" style={styles.numbers}>
        {numbers.map(
          ([kind, number]) =>
            number && <PhoneLink key={kind} small number={number} label={t(`home.emergency.${kind}`, {number})} />,
        )}
      </Row>
    </Stack>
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
  numbers: {columnGap: space.xl},
}));
