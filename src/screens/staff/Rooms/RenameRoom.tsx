import type {ReactElement} from 'react';
import {roomRoutes, type Room} from '../../../common/contract/rooms';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useStaffWords} from '../../../common/i18n';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {withUnusedName} from '../shared/withUnusedName';

export function RenameRoom({room, rooms, onClose}: {room: Room; rooms: Room[]; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const {run, busy} = useAction('staff', roomRoutes.change);
  const fields = useFields(withUnusedName(roomRoutes.change.body, rooms, room), {name: room.name});

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => run({params: {id: room.id}, body}));
    if (outcome?.ok) onClose();
  }
  const save = (): void => void submit();

  return (
    <FormDialog
      title={t('rooms.rename', {name: room.name})}
      submit={{onPress: save, busy, disabledReason: offline?.reason}}
      onClose={onClose}
      changed={fields.changed}
    >
      <TextField
        label={t('rooms.name')}
        hint={t('rooms.nameHint')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
        {...fields.text('name')}
      />
    </FormDialog>
  );
}
