export const patientAbsence = {
  away: {
    whole: 'The practice is closed',
    wholeLater: 'The practice will be closed',
    some: 'Not available: {{names}}',
    cover: 'Covering practice',
  },
};
