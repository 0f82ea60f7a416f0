import {kindRoutes} from '#common/contract/kinds';
import {useView} from '#common/data/useView';
import type {Block} from '#common/domain/booking/schedule';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useStaffWords} from '#common/i18n';

/** Who can book a block, and for what. */
export function useBlockSummary(): (block: Pick<Block, 'kindIds' | 'online'>) => string {
  const t = useStaffWords();
  const language = useLanguage();
  const kinds = useView('staff', kindRoutes.list, {}).data?.items ?? [];
  return ({kindIds, online}) => {
    const names = kinds.filter(({id}) => kindIds.includes(id)).map(kind => kindWords(kind, language).name);
    return [t(`schedule.online.${online}`), names.join(', ')].filter(Boolean).join(' · ');
  };
}
