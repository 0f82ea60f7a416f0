// Telling a patient: cards and push.
import type {Feature} from '#server/core/feature';
import {cards} from './cards';
import type {CardReader} from './cards/cards';
import {push} from './push';

export const notifyFeatures = (readers: readonly CardReader[]): Feature[] => [cards(readers), push(readers)];

export {addCard, cardsOfKind, withdrawCardsAbout, type CardReader, type NewCard, type OpenCard} from './cards/cards';
export {holdAddresses, releaseAddress} from './push/addresses';
export {checkPush} from './push/check';
export {deliverNews, sendNews} from './push/deliver';
export {aboutTurn, screenPath, type News} from './push/news';
export {devicesWithPush} from './push/reach';
export {
  addContact,
  contactOf,
  linkOf,
  shareContactWithCheckIn,
  type Contact,
  type NewContact,
} from './contacts/contacts';
