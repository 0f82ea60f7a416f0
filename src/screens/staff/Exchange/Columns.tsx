import type {ReactElement} from 'react';
import type {ImportChoices, ImportPreview} from '#common/contract/imports';
import {DATE_ORDERS, ENCODINGS, FIELDS, type Field} from '#common/domain/imports/terms';
import {useStaffWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Select} from '#components/fields/Select';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Section} from '#components/ui/Section';
import {SelectGrid} from './SelectGrid';

export interface PreviewProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose: (changes: ImportChoices) => void;
}

const LONGEST_EXAMPLE = 26;

const shortened = (text: string): string =>
  (text.length > LONGEST_EXAMPLE ? `${text.slice(0, LONGEST_EXAMPLE)}…` : text).replace(/\s+/g, ' ');

export function Columns({preview, choices, onChoose}: PreviewProps): ReactElement {
  const t = useStaffWords();
  const {columns, question, ambiguousDate, sheets, headingRow} = preview;
  const fields = (choices.columns?.split(',') as Field[] | undefined) ?? columns.map(({field}) => field);
  const options = FIELDS.map(value => ({value, label: t(`exchange.fields.${value}`)}));
  const dateOrder = choices.dateOrder ?? preview.dateOrder;

  function setField(column: number, field: Field): void {
    const next = fields.map((each, at) => (at === column ? field : each === field ? 'ignored' : each));
    const keepsDoctors = next.indexOf('calendar') === fields.indexOf('calendar');
    onChoose({columns: next.join(), ...(!keepsDoctors && {doctors: undefined})});
  }

  return (
    <Section
      title={t('exchange.columns.title')}
      hint={headingRow > 1 ? t('exchange.columns.belowTitle', {row: headingRow}) : t('exchange.columns.hint')}
    >
      {question && question !== 'import_date_order' && (
        <Notice tone="warning" text={t(`exchange.problems.${question}`)} />
      )}
      {(ambiguousDate || dateOrder) && (
        <Card tinted={!dateOrder}>
          <ChoiceGroup
            label={ambiguousDate ? t('exchange.dateOrder.question', ambiguousDate) : t('exchange.dateOrder.title')}
            hint={t('exchange.dateOrder.hint')}
            options={DATE_ORDERS.map(value => ({value, label: t(`exchange.dateOrder.${value}`)}))}
            value={dateOrder}
            onChange={order => onChoose({dateOrder: order})}
          />
        </Card>
      )}
      {sheets.length > 1 && (
        <Card>
          <Select
            label={t('exchange.columns.sheet')}
            hint={t('exchange.columns.sheetHint', {total: sheets.length})}
            options={sheets.map((label, value) => ({value, label}))}
            value={choices.sheet ?? preview.sheet}
            onChange={sheet => onChoose({sheet, columns: undefined, doctors: undefined})}
          />
        </Card>
      )}
      <SelectGrid>
        {columns.map(
          ({heading, example}, column) =>
            example !== '' && (
              <Select
                key={column}
                label={heading || t('exchange.columns.numbered', {number: column + 1})}
                hint={shortened(example)}
                options={options}
                value={fields[column]}
                onChange={field => setField(column, field)}
              />
            ),
        )}
        {preview.encoding && (
          <Select
            label={t('exchange.columns.encoding')}
            hint={t('exchange.columns.encodingHint')}
            options={ENCODINGS.map(value => ({value, label: value}))}
            value={choices.encoding ?? preview.encoding}
            onChange={encoding => onChoose({encoding, doctors: undefined})}
          />
        )}
      </SelectGrid>
    </Section>
  );
}
