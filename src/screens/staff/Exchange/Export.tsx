import type {ReactElement} from 'react';
import {exportRoutes} from '#common/contract/imports';
import {useAction} from '#common/data/useAction';
import {useToday} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {saveFile} from '#common/platform/files';
import {toastIfFailed} from '#common/toastIfFailed';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

function Download({format}: {format: keyof typeof exportRoutes}): ReactElement {
  const t = useStaffWords();
  const today = useToday();
  const route = exportRoutes[format];
  const exporting = useAction('staff', route);

  async function download(): Promise<void> {
    const outcome = await exporting.run({});
    const name = `${t('exchange.export.fileName')}_${today}.${format}`;
    if (outcome.ok) await toastIfFailed(saveFile({name, type: route.file, bytes: outcome.answer}));
  }

  return (
    <OnlineButton
      variant="secondary"
      icon="download"
      label={t(`exchange.export.${format}`)}
      busy={exporting.busy}
      onPress={download}
    />
  );
}

export function Export(): ReactElement {
  const t = useStaffWords();
  return (
    <Section title={t('exchange.export.title')}>
      <Card>
        <Text>{t('exchange.export.hint')}</Text>
        <Row wrap>
          <Download format="csv" />
          <Download format="ics" />
        </Row>
      </Card>
    </Section>
  );
}
