import type {CardReader} from '#server/features/notify';
import {publishedForm} from './forms';

/** An invitation carries the form's present title. */
export const readFormCard: CardReader = async (scope, card) => {
  if (card.type !== 'form' || !card.refId) return card;
  const form = await publishedForm(scope, card.refId);
  return form && {...card, text: form.title};
};
