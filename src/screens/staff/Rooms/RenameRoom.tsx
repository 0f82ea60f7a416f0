import type {ReactElement} from 'react';
import {roomRoutes, type Room} from '#common/contract/rooms';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {withUnusedName} from '../shared/withUnusedName';

interface Props {
  /** As it was when the dialog opened. */
  opened: Room;
  rooms: Room[];
  onClose: () => void;
}

export function RenameRoom({opened, rooms, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const add = useAction('staff', roomRoutes.add, {inline: true});
  const change = useAction('staff', roomRoutes.change, {inline: true});
  const room = rooms.find(({id}) => id === opened.id);
  const editor = useEditor({
    record: room,
    schema: withUnusedName(roomRoutes.add.body, rooms, room),
    valuesOf: stored => ({name: stored?.name ?? ''}),
    fields: {name: {label: t('rooms.name')}},
    change: (changes, {id}) => change.run({params: {id}, ...changes}),
    add: body => add.run({body}),
    actions: [change, add],
  });

  return (
    <EditorDialog title={t('rooms.rename', {name: (room ?? opened).name})} editor={editor} onClose={onClose}>
      {save => (
        <TextField
          label={t('rooms.name')}
          hint={t('rooms.nameHint')}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={save}
          {...editor.text('name')}
        />
      )}
    </EditorDialog>
  );
}
