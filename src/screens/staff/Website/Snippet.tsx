import type {ReactElement, ReactNode} from 'react';
import {useStaffWords} from '#common/i18n';
import {copyWithToast} from '#common/toastIfFailed';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

interface Props {
  label: string;
  address: string;
  html: string;
  /** How it will look. */
  children: ReactNode;
}

export function Snippet({label, address, html, children}: Props): ReactElement {
  const t = useStaffWords();
  const copying = (action: string, text: string): {label: string; 'aria-label': string; onPress: () => void} => ({
    label: action,
    'aria-label': `${action}: ${label}`,
    onPress: () => void copyWithToast(text, t('setup.link.notCopied')),
  });
  return (
    <>
      <Row wrap justify="space-between" gap="m">
        {children}
        <Row wrap>
          <Button variant="secondary" icon="code" {...copying(t('setup.link.copyHtml'), html)} />
          <Button variant="quiet" icon="copy" {...copying(t('setup.link.copy'), address)} />
        </Row>
      </Row>
      <Text variant="small" color="quiet" selectable>
        {address}
      </Text>
    </>
  );
}
