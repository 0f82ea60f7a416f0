// The card with a request's answer lasts for a day, so it outlives the request.
import type {Opened} from '#server/adapters/crypto/seal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

type OpenCard = Row<'cards'> & NonNullable<Opened<Row<'cards'>['content']>>;
type AnswerCard = OpenCard & Required<Pick<OpenCard, 'answer' | 'requestKind' | 'sentAt'>>;

export async function answerCardOf(scope: Scope, requestId: string): Promise<AnswerCard | undefined> {
  const rows = await scope.rowsWhere('cards', 'refId', requestId);
  return rows
    .map((row): OpenCard => ({...row, ...scope.open(row, 'content')}))
    .find((card): card is AnswerCard => 'answer' in card);
}

/** Call it before an answered request is deleted. Its link and the devices that opened it stay; its address does not. */
export async function passLinkToAnswer(scope: Scope, requestId: string): Promise<void> {
  const card = await answerCardOf(scope, requestId);
  if (card) await scope.updateRow('contacts', requestId, {requestId: null, answerCardId: card.id, email: null});
}
