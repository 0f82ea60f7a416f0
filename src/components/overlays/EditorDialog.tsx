import type {ReactElement, ReactNode} from 'react';
import type {Editor, EditorStatus} from '#common/data/staff/useEditor';
import {EditorNotices} from '#components/forms/EditorNotices';
import {FormDialog} from './FormDialog';

interface Props {
  title: string;
  editor: EditorStatus & Pick<Editor<unknown, unknown>, 'changed' | 'saveButton' | 'save'>;
  onClose: () => void;
  /** Gets the action of the Save button, for a field's Enter key. */
  children: (save: () => void) => ReactNode;
}

/** A `FormDialog` around `useEditor`, which closes once the record is saved. */
export function EditorDialog({title, editor, onClose, children}: Props): ReactElement {
  const save = (): void => void editor.save().then(saved => saved && onClose());
  return (
    <FormDialog title={title} submit={{...editor.saveButton, onPress: save}} changed={editor.changed} onClose={onClose}>
      <EditorNotices editor={editor} />
      {children(save)}
    </FormDialog>
  );
}
