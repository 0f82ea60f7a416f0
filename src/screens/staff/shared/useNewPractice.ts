import {identityStore} from '#common/client/identity';
import type {Practice} from '#common/contract/practices';

/** Kept outside the screens, because the new practice's token starts them afresh. */
export const useNewPractice = identityStore<{adding: boolean; created: Practice | null}>('staff', () => ({
  adding: false,
  created: null,
}));
