import type {ReactElement, ReactNode} from 'react';
import {space} from '#common/theme';
import {Card} from '#components/ui/Card';
import type {IconName} from '#components/ui/Icon';
import {IconTile} from '#components/ui/IconTile';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

interface Props {
  title: string;
  /** What to do next. */
  hint?: string;
  icon?: IconName;
  action?: ReactNode;
  /** In a card, where a page's list would be. */
  framed?: boolean;
}

export function Empty({title, hint, icon = 'inbox', action, framed}: Props): ReactElement {
  const content = (
    <Stack gap="m" align="center" style={{paddingVertical: space.xxl, paddingHorizontal: space.l}}>
      <IconTile name={icon} tone="neutral" large />
      <Stack gap="xs" style={{width: '100%', maxWidth: 420}}>
        <Text variant="subheading" center>
          {title}
        </Text>
        {hint ? (
          <Text color="quiet" center>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Stack>
  );
  return framed ? <Card flush>{content}</Card> : content;
}
