import type {staffAbsence as english} from '../en/staffAbsence';
import type {Words} from '../words';

export const staffAbsence: Words<typeof english> = {
  absence: {
    problems: {
      absence_over: 'Cette période est déjà passée.',
      absence_limit: 'Vous pouvez prévoir au plus {{limit}} absences.',
    },
  },
};
