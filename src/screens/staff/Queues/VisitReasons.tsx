import type {ReactElement} from 'react';
import * as z from 'zod/mini';
import {practiceRoutes} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {LIMITS} from '#common/domain/limits';
import {STARTER_REASONS} from '#common/domain/queue/starterReasons';
import {reasonInWords} from '#common/domain/queue/visitReasons';
import {useLanguage, useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {useDialog} from '#components/overlays/useDialog';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

const Reasons = z.pick(practiceRoutes.change.body, {visitReasons: true});

function ReasonsDialog({onClose}: {onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const language = useLanguage();
  const change = useAction('staff', practiceRoutes.change, {inline: true});
  const editor = useEditor({
    record: useStaff().practice,
    schema: Reasons,
    valuesOf: ({visitReasons}) => ({visitReasons: visitReasons.map(one => reasonInWords(one, language)).join('\n')}),
    toInput: ({visitReasons}) => ({visitReasons: visitReasons.split('\n').filter(line => line.trim())}),
    fields: {visitReasons: {label: t('queues.reasons.title')}},
    change: changes => change.run(changes),
    actions: [change],
  });
  const field = editor.text('visitReasons');
  const lineError = field.value
    .split('\n')
    .map((_, index) => editor.at(`visitReasons.${index}`).error)
    .find(Boolean);
  return (
    <EditorDialog title={t('queues.reasons.title')} editor={editor} onClose={onClose}>
      {() => (
        <>
          <TextField
            {...field}
            multiline
            label={t('queues.reasons.field')}
            hint={t('queues.reasons.fieldHint', {limit: LIMITS.visitReasons})}
            error={field.error ?? lineError}
            style={ROOM_FOR_ALL}
          />
          <Row>
            <Button
              small
              variant="quiet"
              icon="rotate-ccw"
              label={t('queues.reasons.suggest')}
              onPress={() => field.onChangeText(STARTER_REASONS.map(words => words[language]).join('\n'))}
            />
          </Row>
        </>
      )}
    </EditorDialog>
  );
}

const ROOM_FOR_ALL = {minHeight: 24 * LIMITS.visitReasons};

/** What patients may choose from when they join. */
export function VisitReasons(): ReactElement {
  const t = useStaffWords();
  const language = useLanguage();
  const {practice, role} = useStaff();
  const {subject: editing, open, close} = useDialog<true>();
  const listed = practice.visitReasons.map(reason => reasonInWords(reason, language)).join(' · ');
  return (
    <Section title={t('queues.reasons.title')} hint={t('queues.reasons.hint')}>
      <Card>
        <Text>{listed || t('queues.reasons.none')}</Text>
        {role === 'admin' && (
          <Row>
            <OnlineButton small variant="secondary" label={t('queues.reasons.edit')} onPress={() => open(true)} />
          </Row>
        )}
      </Card>
      {editing && <ReasonsDialog onClose={close} />}
    </Section>
  );
}
