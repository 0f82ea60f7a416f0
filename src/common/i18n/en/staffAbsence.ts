export const staffAbsence = {
  absence: {
    problems: {absence_over: 'This time is already over.', absence_limit: 'You can plan at most {{limit}} absences.'},
  },
};
