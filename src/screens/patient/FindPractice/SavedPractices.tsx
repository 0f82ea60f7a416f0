import type {ReactElement} from 'react';
import type {SavedPractice} from '#common/client/identity';
import {useHeldTickets} from '#common/data/patient/myTicket';
import {forgetPractice, savePractice} from '#common/data/patient/savedPractices';
import {useWords} from '#common/i18n';
import {toastWithUndo} from '#common/overlays';
import {IconButton} from '#components/ui/IconButton';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';

interface Props {
  practices: SavedPractice[];
  onOpen: (code: string) => void;
}

export function SavedPractices({practices, onOpen}: Props): ReactElement {
  const t = useWords();
  const tickets = useHeldTickets();
  const forget = (practice: SavedPractice): void => {
    forgetPractice(practice.code);
    toastWithUndo(t('home.find.forgotten', {name: practice.name}), () => savePractice(practice));
  };
  return (
    <Section title={t('home.find.saved')}>
      <List>
        {practices.map(practice => (
          <ListRow
            key={practice.code}
            icon="map-pin"
            title={practice.name}
            detail={practice.city}
            onPress={() => onOpen(practice.code)}
            actions={
              // Only a saved practice's call is listened for.
              !tickets[practice.code] && (
                <IconButton
                  icon="x"
                  label={t('home.find.forget', {name: practice.name})}
                  onPress={() => forget(practice)}
                />
              )
            }
          />
        ))}
      </List>
    </Section>
  );
}
