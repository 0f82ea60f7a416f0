import type {ReactElement} from 'react';
import {forgetMedicines, useEarlierMedicines} from '#common/data/patient/medicines';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import {IconButton} from '#components/ui/IconButton';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';

interface Props {
  onChoose: (earlier: {patientName: string; text: string; remembered: boolean}) => void;
}

/** Earlier prescriptions from this device. One press fills the form in. */
export function SameAgain({onChoose}: Props): ReactElement | null {
  const t = useWords();
  const {code} = usePractice();
  const earlier = useEarlierMedicines(code);
  if (earlier.length === 0) return null;
  return (
    <Section title={t('requests.sameAgain')}>
      <List label={t('requests.sameAgain')}>
        {earlier.map(one => {
          const text = one.text.replaceAll('\n', ', ');
          const forget = (): void => void forgetMedicines(code, one);
          return (
            <ListRow
              key={`${one.patientName}\n${one.text}`}
              icon="repeat"
              title={text}
              detail={one.patientName}
              onPress={() => onChoose(one)}
              actions={one.remembered && <IconButton icon="x" label={t('requests.forget', {text})} onPress={forget} />}
            />
          );
        })}
      </List>
    </Section>
  );
}
