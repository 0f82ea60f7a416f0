import {create} from 'zustand';
import type {Practice} from '../../../common/contract/practices';

/** Kept outside the screens, because the new practice's token starts them afresh. */
export const useNewPractice = create<{adding: boolean; created: Practice | null}>(() => ({
  adding: false,
  created: null,
}));
