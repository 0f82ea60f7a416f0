import type {ReactElement} from 'react';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {usePageTitle} from '#common/platform/page/pageTitle';
import {font} from '#common/theme';
import {Stage} from '#components/display/Stage';
import {Loading} from '#components/screen/Loading';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {TvControls} from './TvControls';
import {usePairingCode} from './usePairingCode';

export function Pairing(): ReactElement {
  const t = useStaffWords();
  const code = usePairingCode();
  const offline = useOffline();
  usePageTitle(t('display.pairing.title'));
  return (
    <Stage>
      <Row justify="flex-end">
        <TvControls />
      </Row>
      <Stack grow gap="xxxl" align="center" style={{justifyContent: 'center'}}>
        <Text variant="title" level={1} center>
          {t('display.pairing.title')}
        </Text>
        {code ? (
          <Card tinted>
            <Text testID="pairing-code" center style={[font(170, 200, '700'), {letterSpacing: 16}]}>
              {code}
            </Text>
          </Card>
        ) : (
          !offline && <Loading />
        )}
        <Text center style={{maxWidth: 900}}>
          {t('display.pairing.how')}
        </Text>
        {offline && (
          <Stack style={{width: 900}}>
            <Notice tone="warning" icon="wifi-off" text={t('display.pairing.noServer')} />
          </Stack>
        )}
      </Stack>
    </Stage>
  );
}
