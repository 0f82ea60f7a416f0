import {accountRoutes} from '#common/contract/accounts';
import {useView} from '#common/data/useView';

/** A request names the colleague who has it by this. */
export const useOwnEmail = (): string | undefined => useView('staff', accountRoutes.me, {}).data?.email;
