import {cardRoutes} from '#common/contract/cards';
import {implement, type Feature} from '#server/core/feature';
import {dismissCard, listCards, type CardReader} from './cards';

/** The features that make cards bring the readers: only they know whether a card is still true. */
export const cards = (readers: readonly CardReader[]): Feature => ({
  endpoints: implement(cardRoutes, {
    list: async ({scope, caller}) => ({items: await listCards(scope, caller.deviceRef, readers)}),
    dismiss: ({scope, caller, params}) => dismissCard(scope, caller.deviceRef, params.id, readers),
  }),
});
