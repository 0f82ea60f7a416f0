import type {Message} from '#common/contract/chat';
import type {SavedReply} from '#common/contract/savedReplies';
import type {PatientKey, Translate} from '#common/i18n';

/** A built-in reply is shown in the reader's own language. */
export const messageText = (t: Translate<PatientKey>, {preset, body}: Pick<Message, 'preset' | 'body'>): string =>
  preset ? t(`presets.${preset}`) : body;

export const replyText = (t: Translate<PatientKey>, {preset, text}: SavedReply): string =>
  messageText(t, {preset, body: text ?? ''});
