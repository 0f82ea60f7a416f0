import type {ReactElement} from 'react';
import {displayRoutes} from '#common/contract/displays';
import {useStaff} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {TextField} from '#components/fields/TextField';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

export function PairForm(): ReactElement {
  const t = useStaffWords();
  const address = useStaff().practice.link.replace(/\/p\/\w+$/, '/tv');
  const pair = useAction('staff', displayRoutes.pair, {inline: true});
  const fields = useFields(displayRoutes.pair.body, {code: '', name: t('display.settings.defaultName')});

  async function submit(): Promise<void> {
    if (!(await fields.submit(body => pair.run({body})))?.ok) return;
    fields.clearSent({code: ''});
    toast(t('display.settings.paired'));
  }

  return (
    <Section title={t('display.settings.connect')}>
      <Card gap="l">
        <Stack gap="xs">
          <Text>{t('display.settings.open')}</Text>
          <Text variant="heading" color="brand" selectable>
            {address}
          </Text>
        </Stack>
        <TextField
          label={t('display.settings.code')}
          keypad="code"
          width={160}
          autoComplete="off"
          onSubmitEditing={submit}
          {...fields.text('code')}
        />
        <TextField label={t('display.settings.name')} width={320} onSubmitEditing={submit} {...fields.text('name')} />
        {pair.formError ? <Notice tone="error" text={pair.formError} /> : null}
        <Row>
          <OnlineButton label={t('display.settings.pair')} busy={pair.busy} onPress={submit} />
        </Row>
      </Card>
    </Section>
  );
}
