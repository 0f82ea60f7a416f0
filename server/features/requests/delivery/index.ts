import {deliveryRoutes} from '#common/contract/requests';
import {isAtWork, nextOpen, offeredDelivery} from '#common/domain/requests/delivery';
import {isoOrNull} from '#common/domain/time';
import {implement, type Feature} from '#server/core/feature';
import {noteActivity} from './activity';
import {deliverHeld, replanHeld} from './holding';
import {openingsOf} from './openings';

export const delivery: Feature = {
  endpoints: implement(deliveryRoutes, {
    async offered({scope}) {
      const openings = await openingsOf(scope);
      const {mode, deliverAt} = offeredDelivery(openings, scope.now);
      const opensAt = nextOpen(openings, scope.now);
      return {
        mode,
        deliverAt: isoOrNull(deliverAt),
        atWork: isAtWork(openings, scope.now),
        opensAt: opensAt === scope.now ? null : isoOrNull(opensAt),
      };
    },
    // Like any write by staff, it ends in `staff_acted`.
    reportActivity: () => {},
    deliverNow: async ({scope}) => ({count: await deliverHeld(scope)}),
  }),
  listeners: {
    practice_created: noteActivity,
    async staff_acted(scope) {
      await noteActivity(scope);
      await replanHeld(scope);
    },
  },
};
