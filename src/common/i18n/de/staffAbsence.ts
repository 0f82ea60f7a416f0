import type {staffAbsence as english} from '../en/staffAbsence';
import type {Words} from '../words';

export const staffAbsence: Words<typeof english> = {
  absence: {
    problems: {
      absence_over: 'Dieser Zeitraum ist schon vorbei.',
      absence_limit: 'Sie können höchstens {{limit}} Abwesenheiten planen.',
    },
  },
};
