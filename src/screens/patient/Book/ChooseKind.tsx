import type {ReactElement} from 'react';
import type {PublicKind} from '#common/contract/kinds';
import {usePractice} from '#common/data/practice';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useWords} from '#common/i18n';
import {PhoneLink} from '#components/patient/PhoneLink';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import AbsenceNotices from '../shared/AbsenceNotices';
import {PatientScreen} from '../shared/PatientScreen';

interface Props {
  kinds: PublicKind[];
  onChoose: (kind: PublicKind) => void;
}

export function ChooseKind({kinds, onChoose}: Props): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const {phone} = usePractice();
  return (
    <PatientScreen title={t('booking.kind.question')}>
      <AbsenceNotices />
      <List label={t('booking.kind.question')}>
        {kinds.map(kind => (
          <ListRow
            key={kind.id}
            title={kindWords(kind, language).name}
            detail={t('common.minutes', {count: kind.minutes})}
            onPress={() => onChoose(kind)}
          />
        ))}
      </List>
      <Stack gap="none">
        <Text color="quiet">{t('booking.kind.other')}</Text>
        {phone && <PhoneLink number={phone} />}
      </Stack>
    </PatientScreen>
  );
}
