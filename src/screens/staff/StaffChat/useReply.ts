import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {chatRoutes} from '#common/contract/chat';
import {savedReplyRoutes} from '#common/contract/savedReplies';
import {putStaffDraft, staffDraft, useStaffDraft} from '#common/data/staff/drafts';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useSendInTurn} from '#common/data/useSendInTurn';
import {useView} from '#common/data/useView';
import {typedSince} from '#common/domain/input/typedSince';
import type {ReplyPreset} from '#common/domain/notices/presets';
import {useWords} from '#common/i18n';
import {newId} from '#common/platform/storage/ids';
import {replyText} from '#components/chat/messageText';
import type {TextFieldProps} from '#components/fields/TextField';

export interface ReplyChoice {
  id: string;
  text: string;
  preset: ReplyPreset | null;
}

export interface Reply {
  field: Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;
  choices: ReplyChoice[];
  choose: (choice: ReplyChoice) => void;
  /** The text is a built-in reply, so the patient will read it in their own language. */
  translated: boolean;
  busy: boolean;
  sends: number;
  send: () => void;
}

/** What is typed stays with its thread until it is sent. */
export function useReply(threadId: string): Reply {
  const draftName = `reply/${threadId}`;
  const typed = (): string => (staffDraft(draftName)?.values as string | undefined) ?? '';
  const words = useWords();
  const saved = useView('staff', savedReplyRoutes.list, {}).data?.items ?? [];
  const choices = saved.map(reply => ({...reply, text: replyText(words, reply)}));
  const reply = useAction('staff', chatRoutes.reply, {inline: true});
  const fields = useFields(chatRoutes.reply.body, {body: typed()});
  const input = useRef<TextInput>(null);
  const [sends, setSends] = useState(0);
  const {body} = fields.values;
  const preset = choices.find(choice => choice.text === body.trim())?.preset ?? undefined;
  useStaffDraft(draftName, body || null, (text = '') => fields.set({body: text}));

  const send = useSendInTurn(body, reply.busy, async () => {
    const idempotencyKey = staffDraft(draftName)?.idempotencyKey;
    const outcome = await fields.submit(valid =>
      reply.run({params: {id: threadId}, body: {...valid, preset}, idempotencyKey}),
    );
    if (!outcome?.ok) return false;
    const rest = typedSince(body, typed());
    putStaffDraft(draftName, rest ? {values: rest, idempotencyKey: newId()} : undefined);
    setSends(count => count + 1);
    return true;
  });

  function choose({text}: ReplyChoice): void {
    const replaces = body.trim() === '' || choices.some(choice => choice.text === body.trim());
    fields.set({body: replaces ? text : `${body.trimEnd()} ${text}`});
    input.current?.focus();
  }

  const field = fields.text('body');
  return {
    field: {...field, ref: input, error: field.error ?? reply.errorText},
    choices,
    choose,
    translated: preset !== undefined,
    busy: reply.busy,
    sends,
    send: () => (body.trim() === '' ? input.current?.focus() : send()),
  };
}
