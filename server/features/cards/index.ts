import {cardRoutes} from '../../../src/common/contract/cards';
import {implement, type Feature} from '../../core/feature';
import {found} from '../../core/refusal';
import {listCards} from './cards';

export const cards: Feature = {
  endpoints: implement(cardRoutes, {
    list: async ({scope, caller}) => ({items: await listCards(scope, caller.deviceRef)}),
    async dismiss({scope, caller, params}) {
      const own = scope
        .onlyFor(caller.deviceRef)
        .delete('cards')
        .where('id', '=', params.id)
        .where('deviceRef', '=', caller.deviceRef);
      await scope.emit({type: 'card_dismissed', ...found(await own.returning(['kind', 'refId']).executeTakeFirst())});
    },
  }),
};
