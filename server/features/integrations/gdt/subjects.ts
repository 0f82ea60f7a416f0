import type {Subject} from '#common/contract/gdt';
import {isSamePerson} from '#common/domain/input/search';
import {writeDate} from '#common/domain/input/typed';
import type {StaffLanguage} from '#common/domain/languages';
import {dayOf, wallTimeOf, type Day} from '#common/domain/time';
import type {Block} from '#server/adapters/files';
import type {Staff} from '#server/core/caller';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {findThread, listMessages, listThreads} from '#server/features/chat';
import {birthDateOf, findRequest, recordToPrint, type RecordToPrint} from '#server/features/requests';
import {GDT_WORDS} from '#server/words/gdt';

/** As the patient gave them. A chat has no date of birth. */
export async function patientOf(
  scope: Scope,
  caller: Staff,
  {kind, id}: Subject,
): Promise<{name: string | null; birthDate: Day | null}> {
  if (kind === 'chat') {
    return {name: found((await listThreads(scope)).find(thread => thread.id === id)).patientName, birthDate: null};
  }
  const row = await findRequest(scope, caller, id);
  return {name: scope.open(row, 'content').patientName, birthDate: await birthDateOf(scope, row)};
}

/** One phone may write for several people, and only this one's part belongs in their record. A reply goes with what it follows. */
function messagesAbout<Message extends {from: string; patientName?: string | null}>(
  name: string,
  messages: Message[],
): Message[] {
  let isAbout = true;
  return messages.filter(({from, patientName}) => {
    if (from === 'patient') isAbout = isSamePerson(patientName ?? '', name);
    return isAbout;
  });
}

/** Without a subject, the page of a test exchange. */
export async function documentOf(
  scope: Scope,
  caller: Staff,
  subject: Subject | undefined,
  language: StaffLanguage,
): Promise<RecordToPrint> {
  const {id: practiceId, name: practiceName, timeZone} = scope.practice;
  const words = GDT_WORDS[language];
  const page = (title: string, name: string | null, blocks: Block[]): RecordToPrint => ({
    practiceId,
    text: {language, practiceName, title, footer: [name, title].flatMap(part => part || []), blocks},
    files: [],
  });
  if (!subject) return page(words.testTitle, null, [{text: words.testText}]);
  if (subject.kind === 'request') return recordToPrint(scope, caller, subject.id, language);

  const {name} = await patientOf(scope, caller, subject);
  const messages = await listMessages(scope, await findThread(scope, subject.id));
  const own = messagesAbout(name ?? '', messages);
  const blocks = own.map(({from, patientName, sentAt, body}) => {
    const [day, time] = [dayOf(Date.parse(sentAt), timeZone), wallTimeOf(Date.parse(sentAt), timeZone)];
    return {label: `${from === 'patient' ? patientName : practiceName}, ${writeDate(day)}, ${time}`, text: body};
  });
  return page(words.chat, name, own.length < messages.length ? [{text: words.othersLeftOut}, ...blocks] : blocks);
}

export const asText = ({text: {title, blocks}}: RecordToPrint): string =>
  [title, ...blocks.map(({label, text}) => [label?.replace(/[^?:]$/u, '$&:'), text].filter(Boolean).join(' '))].join(
    '\n',
  );
