import type {ReactElement} from 'react';
import {useOffline} from '#common/data/useOffline';
import {LANGUAGES} from '#common/domain/languages';
import {localHostOf} from '#common/domain/localLink';
import {useStaffWords} from '#common/i18n';
import {Select} from '#components/fields/Select';
import {LANGUAGE_NAMES} from '#components/screen/LanguageSwitch';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {QrCode} from '#components/ui/QrCode';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import type {Poster} from './usePoster';

const OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function PosterCard({link, poster}: {link: string; poster: Poster}): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const host = localHostOf(link);
  return (
    <Section title={t('setup.poster.title')}>
      {host && (
        <Notice silent tone="warning" title={t('localPoster.title')} text={t('localPoster.why', {host})}>
          {t('localPoster.remedy')}
        </Notice>
      )}
      <Card>
        <Row wrap gap="xl" justify="center">
          <QrCode value={link} label={t('setup.poster.qr')} size={160} />
          <Stack gap="m" style={{flexGrow: 1, flexShrink: 1, flexBasis: 260}}>
            {!host && <Text>{t('setup.poster.hint')}</Text>}
            <Select
              label={t('setup.poster.language')}
              options={OPTIONS}
              value={poster.language}
              onChange={poster.setLanguage}
            />
            <Row wrap align="flex-start">
              <OnlineButton icon="printer" label={t('setup.poster.print')} busy={poster.busy} onPress={poster.print} />
              <Button
                variant="secondary"
                icon="download"
                label={t('setup.poster.save')}
                disabled={Boolean(offline)}
                onPress={poster.save}
              />
            </Row>
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}
