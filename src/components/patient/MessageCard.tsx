import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {makeStyles, type Tone} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import type {IconName} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {IconTile} from '#components/ui/IconTile';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

export interface MessageCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text?: string;
  /** Whom it is about. */
  person?: string;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
}

/** A reminder or a notice from the practice. */
export function MessageCard({icon, tone, title, text, person, action, onDismiss}: MessageCardProps): ReactElement {
  const t = useWords();
  const styles = useStyles();
  return (
    <Card role="listitem" style={styles.card}>
      <Row gap="m" align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Stack gap="none" grow style={styles.words}>
          <Text variant="label">{title}</Text>
          {person ? <Text variant="small">{t('cards.forPerson', {name: person})}</Text> : null}
          {text ? <Note>{text}</Note> : null}
          {action && <Button variant="quiet" small {...action} style={styles.action} />}
        </Stack>
        {onDismiss && (
          <IconButton icon="x" label={t('cards.dismiss', {title})} onPress={onDismiss} style={styles.dismiss} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {paddingVertical: space.m},
  words: {alignSelf: 'center'},
  // Its label lines up with the text, and its lower edge reaches into the card's padding.
  action: {alignSelf: 'flex-start', marginStart: -space.m, marginTop: -space.xs, marginBottom: -space.s},
  dismiss: {marginHorizontal: -space.s},
}));
