import type {staffAbsence as english} from '../en/staffAbsence';
import type {Words} from '../words';

export const staffAbsence: Words<typeof english> = {
  absence: {
    problems: {
      absence_over: 'Questo periodo è già trascorso.',
      absence_limit: 'Può pianificare al massimo {{limit}} assenze.',
    },
  },
};
