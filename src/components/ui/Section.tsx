import type {ReactElement, ReactNode} from 'react';
import {Row} from './Row';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  title: string;
  hint?: string;
  level?: 2 | 3;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({title, hint, level = 2, action, children}: Props): ReactElement {
  return (
    <Stack gap="m">
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant={level === 2 ? 'heading' : 'subheading'} level={level}>
            {title}
          </Text>
          {action}
        </Row>
        {hint ? <Text color="quiet">{hint}</Text> : null}
      </Stack>
      {children}
    </Stack>
  );
}
