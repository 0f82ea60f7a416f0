import {useState, type ReactElement} from 'react';
import type {Queue} from '#common/contract/queues';
import type {Room} from '#common/contract/rooms';
import {useStaffWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Button} from '#components/ui/Button';
import type {OwnRoom} from '../shared/ownRoom';

interface Props {
  queues: readonly Queue[];
  rooms: readonly Room[];
  before: Partial<OwnRoom>;
  onChoose: (own: OwnRoom) => void;
}

type Named = readonly {id: string; name: string}[];

const optionsOf = (all: Named): {value: string; label: string}[] => all.map(({id, name}) => ({value: id, label: name}));

/** The chosen one, while it exists, or else the only one. */
const pick = (all: Named, chosen?: string): string | undefined =>
  all.find(({id}) => id === chosen || all.length === 1)?.id;

export function ChooseRoom({queues, rooms, before, onChoose}: Props): ReactElement {
  const t = useStaffWords();
  const [chosen, setChosen] = useState(before);
  const roomId = pick(rooms, chosen.roomId);
  const queueId = pick(queues, chosen.queueId ?? queues.find(({lastRoomId}) => lastRoomId === roomId)?.id);
  const missing = rooms.length > 0 && !roomId ? t('myRoom.needsRoom') : !queueId && t('myRoom.needsQueue');
  return (
    <>
      {rooms.length > 0 && (
        <ChoiceGroup
          label={t('myRoom.whichRoom')}
          options={optionsOf(rooms)}
          value={roomId}
          onChange={id => setChosen({...chosen, roomId: id})}
        />
      )}
      <ChoiceGroup
        label={t('myRoom.whichQueue')}
        options={optionsOf(queues)}
        value={queueId}
        onChange={id => setChosen({...chosen, queueId: id})}
      />
      <Button
        label={t('myRoom.start')}
        disabledReason={missing}
        onPress={() => queueId && onChoose({queueId, roomId})}
      />
    </>
  );
}
