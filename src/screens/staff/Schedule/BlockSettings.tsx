import {useState, type ReactElement} from 'react';
import {kindRoutes} from '#common/contract/kinds';
import {useView} from '#common/data/useView';
import {SLOT_ONLINE} from '#common/domain/booking/fitting';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useStaffWords} from '#common/i18n';
import {Chips} from '#components/fields/Chips';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {useBlockSummary} from './useBlockSummary';
import type {TypedBlock} from './useScheduleEditor';

interface Props {
  queueId: string;
  /** `Monday (2)` */
  name: string;
  block: TypedBlock;
  onChange: (changes: Partial<TypedBlock>) => void;
}

const ICONS = {always: 'globe', on_the_day: 'sunrise', never: 'phone'} as const;

/** A button that says who can book a block and for what, and the dialog that changes it. */
export function BlockSettings({queueId, name, block, onChange}: Props): ReactElement {
  const t = useStaffWords();
  const language = useLanguage();
  const summary = useBlockSummary()(block);
  const [open, setOpen] = useState(false);
  const kinds = (useView('staff', kindRoutes.list, {}).data?.items ?? []).filter(
    ({id, queueIds}) => queueIds.includes(queueId) || block.kindIds.includes(id),
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        small
        oneLine
        variant="quiet"
        icon={ICONS[block.online]}
        label={summary}
        aria-label={`${summary}: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={`${name}, ${block.from}–${block.until}`}
          onClose={close}
          actions={<Button label={t('schedule.apply')} onPress={close} />}
        >
          <ChoiceGroup
            label={t('schedule.whoBooks')}
            options={SLOT_ONLINE.map(value => ({
              value,
              label: t(`schedule.online.${value}`),
              hint: t(`schedule.onlineHints.${value}`),
            }))}
            value={block.online}
            onChange={online => onChange({online})}
          />
          {kinds.length > 0 && (
            <Chips
              label={t('schedule.kinds')}
              hint={t('schedule.kindsHint')}
              options={kinds.map(kind => ({value: kind.id, label: kindWords(kind, language).name}))}
              value={block.kindIds}
              onChange={kindIds => onChange({kindIds})}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
