import type {ReactElement} from 'react';
import {useOffline} from '../../../common/data/useOffline';
import {LANGUAGES} from '../../../common/domain/languages';
import {useStaffWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Select} from '../../../components/fields/Select';
import {LANGUAGE_NAMES} from '../../../components/LanguageSwitch';
import {QrCode} from '../../../components/QrCode';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import type {Poster} from './usePoster';

const OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function PosterCard({link, poster}: {link: string; poster: Poster}): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  return (
    <Section title={t('setup.poster.title')}>
      <Card>
        <Row wrap gap="xl" justify="center">
          <QrCode value={link} label={t('setup.poster.qr')} size={160} />
          <Stack gap="m" style={{flexGrow: 1, flexShrink: 1, flexBasis: 260}}>
            <Text>{t('setup.poster.hint')}</Text>
            <Select
              label={t('setup.poster.language')}
              options={OPTIONS}
              value={poster.language}
              onChange={poster.setLanguage}
            />
            <Row wrap align="flex-start">
              <Button
                icon="printer"
                label={t('setup.poster.print')}
                busy={poster.busy}
                disabledReason={offline?.reason}
                onPress={poster.print}
              />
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
