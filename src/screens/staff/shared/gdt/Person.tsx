import type {ReactElement} from 'react';
import {writeDate} from '#common/domain/input/typed';
import {useStaffWords} from '#common/i18n';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

interface Props {
  /** Where these details come from. */
  source: string;
  name: string | null;
  birthDate: string | null;
  patientNumber?: string | null;
}

export function Person({source, name, birthDate, patientNumber}: Props): ReactElement {
  const t = useStaffWords();
  const facts = [
    birthDate ? t('gdt.born', {date: writeDate(birthDate)}) : t('gdt.noBirthDate'),
    patientNumber && t('gdt.number', {number: patientNumber}),
  ];
  return (
    <Stack gap="none" grow>
      <Text variant="small" color="quiet">
        {source}
      </Text>
      <Text bold>{name || t('gdt.noName')}</Text>
      <Text>{facts.filter(Boolean).join(' · ')}</Text>
    </Stack>
  );
}
