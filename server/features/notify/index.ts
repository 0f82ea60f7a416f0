// Telling a patient: cards, push, mail and SMS.
import type {Feature} from '#server/core/feature';
import {cards} from './cards';
import {notifier} from './notifier';
import type {Readers} from './notifier/message';
import {push} from './push';

export const notifyFeatures = (readers: Readers): Feature[] => [cards(readers.cards), push, notifier(readers)];

export {
  addCard,
  cardsOfKind,
  storedCards,
  withdrawCardsAbout,
  withdrawCardsOfKinds,
  type CardReader,
  type FormerPlace,
  type NewCard,
  type OpenCard,
} from './cards/cards';
export {answerCardOf, passLinkToAnswer} from './contacts/answerCards';
export {checkSms} from './notifier/checkSms';
export {offeredChannels, smsNumberOf} from './notifier/addresses';
export type {MessageReader} from './notifier/message';
export {notifyPatient, resumeNews} from './notifier/notify';
export {gatewayKey} from './notifier/gatewayCalls';
export {leaveLastMessage} from './notifier/lastMessages';
export {reachOf, reachOfTicket, reachOfTickets, type ReachOfTicket} from './notifier/reach';
export {cardWaitingForMorning, isStillToTell, withdrawNews} from './notifier/unsent';
export {checkPush} from './push/check';
export {aboutTurn, screenPath, type News} from './push/news';
export {
  addContact,
  contactOf,
  contactOfToken,
  linkToRecord,
  linkOf,
  shareContactWithCheckIn,
  type Contact,
  type NewContact,
} from './contacts/contacts';
export {
  accessTo,
  linkDevice,
  linkedDevicesOf,
  linkedRecords,
  renewLink,
  unlinkDevices,
  type Access,
} from './contacts/access';
export {addressChanged} from './notifier/addressChanges';
export {addSilentContacts, emailsOf, informedAmong} from './contacts/inBulk';
