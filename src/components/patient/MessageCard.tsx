import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {space, type Tone} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import type {IconName} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {IconTile} from '#components/ui/IconTile';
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
  return (
    <Card role="listitem">
      <Row gap="m" align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Stack gap="xs" grow style={{alignSelf: 'center'}}>
          <Text variant="label">{title}</Text>
          {person ? <Text>{t('cards.forPerson', {name: person})}</Text> : null}
          {text ? <Text color="quiet">{text}</Text> : null}
        </Stack>
        {onDismiss && (
          <IconButton
            icon="x"
            label={t('cards.dismiss', {title})}
            onPress={onDismiss}
            style={{marginHorizontal: -space.s}}
          />
        )}
      </Row>
      {action && <Button variant="secondary" small label={action.label} onPress={action.onPress} />}
    </Card>
  );
}
