export const patientAbsence = {
  away: {
    whole: 'The practice is closed',
    wholeLater: 'The practice will be closed',
    some: 'Not available: {{names}}',
    cover: 'Covering practice',
    booking: 'This appointment cannot take place',
    bookingText:
      'The doctor is away at this time. Please do not come. Choose a new time, or wait for the practice to give you one.',
    bookingPastText:
      'The doctor is away at this time. Please do not come. Book another appointment, or phone the practice.',
    problems: {doctor_absent: 'The doctor is away at this time.'},
  },
};
