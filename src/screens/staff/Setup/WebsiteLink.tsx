import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {copyWithToast} from '#common/toastIfFailed';

export function WebsiteLink({link, onMore}: {link: string; onMore: () => void}): ReactElement {
  const t = useStaffWords();
  const copy = (text: string) => () => void copyWithToast(text, t('setup.link.notCopied'));
  return (
    <Section title={t('setup.link.title')} hint={t('setup.link.hint')}>
      <Card>
        <Row wrap justify="space-between" gap="m">
          <Text variant="subheading" selectable>
            {link}
          </Text>
          <Row wrap>
            <Button variant="secondary" icon="copy" label={t('setup.link.copy')} onPress={copy(link)} />
            <Button
              variant="quiet"
              icon="code"
              label={t('setup.link.copyHtml')}
              onPress={copy(`<a href="${link}">${t('setup.link.text')}</a>`)}
            />
          </Row>
        </Row>
        <Row>
          <Button variant="quiet" icon="globe" label={t('website.open')} onPress={onMore} />
        </Row>
      </Card>
    </Section>
  );
}
