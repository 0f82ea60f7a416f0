import type {patientAbsence as english} from '../en/patientAbsence';
import type {Words} from '../words';

export const patientAbsence: Words<typeof english> = {
  away: {
    whole: 'Die Praxis ist geschlossen',
    wholeLater: 'Die Praxis ist demnächst geschlossen',
    some: 'Abwesend: {{names}}',
    cover: 'Vertretung',
    booking: 'Dieser Termin kann nicht stattfinden',
    bookingText:
      'Zu dieser Zeit findet keine Sprechstunde statt. Bitte kommen Sie nicht. Wählen Sie eine neue Zeit, oder warten Sie auf einen Vorschlag der Praxis.',
    bookingPastText:
      'Zu dieser Zeit findet keine Sprechstunde statt. Bitte kommen Sie nicht. Buchen Sie einen weiteren Termin, oder rufen Sie die Praxis an.',
    problems: {doctor_absent: 'Zu dieser Zeit ist eine Abwesenheit eingetragen.'},
  },
};
