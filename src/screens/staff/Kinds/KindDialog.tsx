import type {ReactElement} from 'react';
import {KindInput, kindRoutes, type Kind} from '#common/contract/kinds';
import type {Queue} from '#common/contract/queues';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {unusedColor} from '#common/domain/booking/kinds';
import {kindWords} from '#common/domain/booking/starterKinds';
import {readNumber} from '#common/domain/input/typed';
import {useLanguage, useStaffWords} from '#common/i18n';
import {Chips} from '#components/fields/Chips';
import {optionsOf} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {Toggle} from '#components/fields/Toggle';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {ColorChoice} from './ColorChoice';
import {namesOf} from './KindRow';

interface Props {
  /** Without it, the dialog adds one. */
  id?: string;
  kinds: Kind[];
  queues: Queue[];
  onClose: () => void;
}

type Values = Pick<Kind, 'queueIds' | 'color' | 'online' | 'needsReferral'> &
  Record<'name' | 'minutes' | 'hint', string>;

export function KindDialog({id, kinds, queues, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const language = useLanguage();
  const add = useAction('staff', kindRoutes.add, {inline: true});
  const change = useAction('staff', kindRoutes.change, {inline: true});
  const record = kinds.find(kind => kind.id === id);

  function valuesOf(kind?: Kind): Values {
    const words = kind && kindWords(kind, language);
    return {
      name: words?.name ?? '',
      minutes: String(kind?.minutes ?? 15),
      queueIds: kind?.queueIds ?? queues.filter(({access}) => access !== 'internal').map(queue => queue.id),
      color: kind?.color ?? unusedColor(kinds),
      hint: words?.hint ?? '',
      online: kind?.online ?? true,
      needsReferral: kind?.needsReferral ?? false,
    };
  }

  const editor = useEditor({
    record,
    schema: KindInput,
    valuesOf,
    toInput: values => ({...values, minutes: readNumber(values.minutes)}),
    fields: {
      name: {label: t('kinds.name')},
      minutes: {label: t('kinds.minutes')},
      queueIds: {label: t('kinds.doctors'), describe: ids => namesOf(queues, ids)},
      color: {label: t('kinds.color'), describe: color => t(`kinds.colors.${color}`)},
      hint: {label: t('kinds.hint')},
      online: {label: t('kinds.online')},
      needsReferral: {label: t('kinds.needsReferral')},
    },
    change: (changes, stored) => change.run({params: {id: stored.id}, ...changes}),
    add: body => add.run({body}),
    actions: [change, add],
  });
  const doctors = editor.choice('queueIds');
  const internal = namesOf(
    queues.filter(({access}) => access === 'internal'),
    doctors.value,
  );
  return (
    <EditorDialog title={t(id ? 'kinds.edit' : 'kinds.add')} editor={editor} onClose={onClose}>
      {save => (
        <>
          <TextField
            {...editor.text('name')}
            label={t('kinds.name')}
            hint={t(record?.starter ? 'kinds.translated' : 'kinds.asWritten')}
            autoFocus={!id}
            onSubmitEditing={save}
          />
          <TextField
            {...editor.text('minutes')}
            label={t('kinds.minutes')}
            hint={id && t('kinds.minutesHint')}
            keypad="number"
            width={96}
            onSubmitEditing={save}
          />
          <Chips
            {...doctors}
            error={doctors.error && doctors.value.length === 0 ? t('kinds.chooseDoctor') : doctors.error}
            label={t('kinds.doctors')}
            options={optionsOf(queues)}
          />
          <ColorChoice {...editor.choice('color')} label={t('kinds.color')} />
          <TextField
            {...editor.text('hint')}
            label={t('kinds.hint')}
            hint={t('kinds.hintExample')}
            optional
            onSubmitEditing={save}
          />
          <Toggle
            {...editor.choice('online')}
            label={t('kinds.online')}
            hint={internal ? t('kinds.internal', {names: internal}) : undefined}
          />
          <Toggle {...editor.choice('needsReferral')} label={t('kinds.needsReferral')} hint={t('kinds.referralHint')} />
        </>
      )}
    </EditorDialog>
  );
}
