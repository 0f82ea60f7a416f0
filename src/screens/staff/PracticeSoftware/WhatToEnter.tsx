import type {ReactElement} from 'react';
import {GdtSettings} from '#common/contract/gdt';
import {useStaff} from '#common/data/practice';
import {changeGdtDesk, useGdtDesk} from '#common/data/staff/gdt/desk';
import {useFields} from '#common/data/useFields';
import {GDT_CHARSETS} from '#common/domain/gdt/files';
import {useStaffWords} from '#common/i18n';
import {sharedLine} from '#components/booking/DayRangeFields';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {FormDialog} from '#components/overlays/FormDialog';
import {useDialog} from '#components/overlays/useDialog';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';

const CHARSET_NAMES = {cp437: 'IBM CP437 (DOS)', cp1252: 'ANSI (CP1252)', utf8: 'UTF-8', ascii: '7 Bit'};

function SettingsDialog({onClose}: {onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const {id} = useStaff().practice;
  const fields = useFields(GdtSettings, useGdtDesk());

  function save(): void {
    const valid = fields.check();
    if (!valid) return;
    changeGdtDesk(id, valid);
    onClose();
  }

  const text = (name: Exclude<keyof GdtSettings, 'charset'>, optional = false): ReactElement => (
    <TextField
      label={t(`gdt.fields.${name}`)}
      hint={t(`gdt.hints.${name}`)}
      optional={optional}
      autoComplete="off"
      onSubmitEditing={save}
      {...fields.text(name)}
    />
  );
  return (
    <FormDialog title={t('gdt.setup.change')} changed={fields.changed} submit={{onPress: save}} onClose={onClose}>
      {text('ownName')}
      {text('softwareName')}
      <Select
        label={t('gdt.fields.charset')}
        options={GDT_CHARSETS.map(value => ({value, label: CHARSET_NAMES[value]}))}
        {...fields.choice('charset')}
      />
      {text('procedure')}
      {text('fileName', true)}
      {text('folderPath', true)}
    </FormDialog>
  );
}

export function WhatToEnter(): ReactElement {
  const t = useStaffWords();
  const {ownName, softwareName, charset, procedure, fileName, folderPath} = useGdtDesk();
  const {subject: isOpen, open, close} = useDialog<true>();
  const entries = {
    ownName,
    softwareName,
    directory: folderPath || t('gdt.setup.sameFolder'),
    exportFile: `${ownName}${softwareName}.GDT`,
    importFile: fileName || `${softwareName}${ownName}.000, .001 …`,
    recordType: t('gdt.setup.recordTypes'),
    version: '2.1',
    charset: CHARSET_NAMES[charset],
    procedure,
  };
  return (
    <Section title={t('gdt.setup.enter')} hint={t('gdt.setup.enterHint')}>
      <Card>
        {(Object.keys(entries) as (keyof typeof entries)[]).map(name => (
          <Row key={name} wrap align="flex-start" gap="none">
            <Text color="quiet" style={sharedLine(260)}>
              {t(`gdt.fields.${name}`)}
            </Text>
            <Text bold selectable style={sharedLine(260)}>
              {entries[name]}
            </Text>
          </Row>
        ))}
        <Note>{t('gdt.setup.switches')}</Note>
        <Row>
          <Button variant="secondary" icon="edit-2" label={t('gdt.setup.change')} onPress={() => open(true)} />
        </Row>
      </Card>
      {isOpen && <SettingsDialog onClose={close} />}
    </Section>
  );
}
