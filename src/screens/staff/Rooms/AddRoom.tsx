import type {ReactElement} from 'react';
import {roomRoutes, type Room} from '#common/contract/rooms';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useSendInTurn} from '#common/data/useSendInTurn';
import {useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Row} from '#components/ui/Row';
import {OnlineButton} from '#screens/OnlineButton';
import {useConfirmLeave} from '../shared/useConfirmLeave';
import {withUnusedName} from '../shared/withUnusedName';

/** Stays open, so that a name and Enter add one room after another. */
export function AddRoom({rooms}: {rooms: Room[]}): ReactElement {
  const t = useStaffWords();
  const {run, busy, errorText} = useAction('staff', roomRoutes.add, {inline: true});
  const fields = useFields(withUnusedName(roomRoutes.add.body, rooms), {name: ''});
  const name = fields.text('name');
  useConfirmLeave(name.value.trim() !== '');

  const add = useSendInTurn(name.value, busy, async () => {
    const outcome = await fields.submit(body => run({body}));
    if (outcome?.ok) fields.clearSent({name: ''});
    return outcome?.ok === true;
  });

  return (
    <>
      <TextField
        label={t('rooms.newName')}
        hint={t('rooms.nameHint')}
        onSubmitEditing={add}
        {...name}
        error={name.error ?? errorText}
      />
      <Row wrap>
        <OnlineButton icon="plus" label={t('rooms.add')} onPress={add} busy={busy} />
      </Row>
    </>
  );
}
