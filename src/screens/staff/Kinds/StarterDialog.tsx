import {useState, type ReactElement} from 'react';
import {kindRoutes} from '#common/contract/kinds';
import type {Queue} from '#common/contract/queues';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {
  guessLab,
  STARTER_KINDS,
  starterQueues,
  type StarterKey,
  type StarterKind,
} from '#common/domain/booking/starterKinds';
import {onlineQueueIds} from '#common/domain/booking/kinds';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {Checkbox} from '#components/fields/Checkbox';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {FormDialog} from '#components/overlays/FormDialog';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {namesOf} from './KindRow';

interface Props {
  /** Those that the practice does not have. */
  missing: StarterKey[];
  queues: Queue[];
  onClose: () => void;
}

export function StarterDialog({missing, queues, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const language = useLanguage();
  const offline = useOffline();
  const add = useAction('staff', kindRoutes.addStarters, {inline: true});
  // As it opened: the live list may hold the new kinds before the answer is here.
  const [offered] = useState(missing);
  const [chosen, setChosen] = useState(missing);
  const [labId, setLabId] = useState(guessLab(queues));

  async function save(): Promise<void> {
    const starters = offered.filter(key => chosen.includes(key));
    const items = starters.map(starter => ({starter, queueIds: starterQueues(starter, queues, labId)}));
    if ((await add.run({body: {items}})).ok) onClose();
  }

  const submit = {
    label: t('kinds.starters.add', {count: chosen.length}),
    busy: add.busy,
    disabledReason: offline?.reason ?? (chosen.length === 0 ? t('kinds.starters.chooseOne') : undefined),
    onPress: save,
  };
  return (
    <FormDialog title={t('kinds.starters.title')} submit={submit} onClose={onClose}>
      {add.formError && <Notice tone="error" text={add.formError} />}
      <Text>{t('kinds.starters.intro')}</Text>
      {queues.length > 1 && (
        <Select
          label={t('kinds.starters.lab')}
          options={[{value: null, label: t('kinds.starters.noLab')}, ...optionsOf(queues)]}
          value={labId}
          onChange={setLabId}
        />
      )}
      <Stack gap="none" role="group" aria-label={t('kinds.starters.title')}>
        {offered.map(key => {
          const {name, minutes, online}: StarterKind = STARTER_KINDS[key];
          const queueIds = starterQueues(key, queues, labId);
          const doctors = namesOf(queues, queueIds);
          const deskOnly = onlineQueueIds({online, queueIds}, queues).length === 0;
          return (
            <Checkbox
              key={key}
              label={name[language]}
              hint={[words('common.minutes', {count: minutes}), doctors, deskOnly && t('kinds.deskOnly')]
                .filter(Boolean)
                .join(' · ')}
              value={chosen.includes(key)}
              onChange={on => setChosen(on ? [...chosen, key] : chosen.filter(other => other !== key))}
            />
          );
        })}
      </Stack>
    </FormDialog>
  );
}
