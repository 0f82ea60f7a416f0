import type {BoardTicket} from '#common/contract/tickets';
import type {Language} from '#common/domain/languages';
import {reasonInWords} from '#common/domain/queue/visitReasons';

/** Why they come, and then the note. A checked-in booking may hold the same words in both. */
export function purposeOf({reason, note}: Pick<BoardTicket, 'reason' | 'note'>, language: Language): string {
  return [reason && reasonInWords(reason, language), note !== reason && note].filter(Boolean).join(' · ');
}
