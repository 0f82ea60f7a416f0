import {core} from './010-core';
import {accounts} from './020-accounts';
import {queues} from './030-queues';
import {tickets} from './035-tickets';
import {arrival} from './037-arrival';
import {cards} from './040-cards';
import {appointments} from './050-appointments';
import {chat} from './060-chat';
import {prescriptions} from './065-prescriptions';
import {forms} from './070-forms';
import {branding} from './080-branding';
import {workflows} from './075-workflows';
import {displays} from './085-displays';
import {setup} from './087-setup';
import {push} from './090-push';
import {security} from './095-security';
import {visits} from './110-visits';
import {booked} from './115-booked';
import {advice} from './120-advice';
import {desk} from './125-desk';
import {signIn} from './135-sign-in';
import {kinds} from './140-kinds';
import {freeSlots} from './141-free-slots';
import {week} from './145-week';
import {schedules} from './146-schedules';
import {absences} from './150-absences';
import {earlierOffers} from './151-earlier-offers';
import {contacts} from './160-contacts';
import {notifications} from './165-notifications';
import {requests} from './170-requests';
import {files} from './175-files';
import {serverState} from './180-server-state';
import {gdt} from './185-gdt';
import {imports} from './190-imports';
import {sources} from './195-sources';
import {deletedPractices} from './200-deleted-practices';
import {visitReasons} from './205-visit-reasons';
import {answersLast} from './201-answers-last';
import {bookingsOfKind} from './202-bookings-of-kind';
import {routes} from './215-routes';
import {originTimes} from './220-origin-times';
import type {Step} from './storedData';

/** Run in the order of their names. */
export const STEPS: Record<string, Step> = {
  '010-core': core,
  '020-accounts': accounts,
  '030-queues': queues,
  '035-tickets': tickets,
  '037-arrival': arrival,
  '040-cards': cards,
  '050-appointments': appointments,
  '060-chat': chat,
  '065-prescriptions': prescriptions,
  '070-forms': forms,
  '075-workflows': workflows,
  '080-branding': branding,
  '085-displays': displays,
  '087-setup': setup,
  '090-push': push,
  '095-security': security,
  '110-visits': visits,
  '115-booked': booked,
  '120-advice': advice,
  '125-desk': desk,
  '135-sign-in': signIn,
  '140-kinds': kinds,
  '141-free-slots': freeSlots,
  '145-week': week,
  '146-schedules': schedules,
  '150-absences': absences,
  '151-earlier-offers': earlierOffers,
  '160-contacts': contacts,
  '165-notifications': notifications,
  '170-requests': requests,
  '175-files': files,
  '180-server-state': serverState,
  '185-gdt': gdt,
  '190-imports': imports,
  '195-sources': sources,
  '200-deleted-practices': deletedPractices,
  '205-visit-reasons': visitReasons,
  '201-answers-last': answersLast,
  '202-bookings-of-kind': bookingsOfKind,
  '215-routes': routes,
  '220-origin-times': originTimes,
  // A later release adds its steps here, and never changes one that was released.
};
