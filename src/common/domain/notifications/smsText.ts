// An SMS holds 160 characters of the GSM alphabet. One character from outside it cuts that to 70, and each part is paid.
const SEGMENT = 160;
/** Cut shorter, a practice's name would no longer be recognised. */
const SHORTEST_NAME = 16;

const GSM = /^[\n\r -#%-?A-Za-z@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]*$/;
const LOOK_ALIKES: [RegExp, string][] = [
  [/[„“”«»]/g, '"'],
  [/[‚‘’´`]/g, "'"],
  [/[–—|]/g, '-'],
  [/[^\S\n]/g, ' '],
];

export const isGsm = (text: string): boolean => GSM.test(text);

/** With plain quotes and dashes, and without the accents that the alphabet lacks. */
function plainly(text: string): string {
  const plain = LOOK_ALIKES.reduce((sofar, [from, to]) => sofar.replace(from, to), text);
  return [...plain].map(sign => (isGsm(sign) ? sign : sign.normalize('NFD').replace(/\p{M}/gu, ''))).join('');
}

/** "Practice: text", in one segment where the language allows it. The name gives way, and the text never does. */
export function smsText(practiceName: string, text: string): string {
  const [name, rest] = [plainly(practiceName), `: ${plainly(text)}`];
  if (!isGsm(name + rest)) return `${practiceName}: ${text}`;
  const room = SEGMENT - rest.length;
  return name.length <= room || room < SHORTEST_NAME ? name + rest : `${name.slice(0, room - 1).trimEnd()}.${rest}`;
}

/** Whether a reply asks for no more messages. */
export const asksToStop = (reply: string): boolean =>
  /^[^\p{L}]*(stopp?|ende|abmelden|arr[eê]t|basta|dur|[iİ]ptal|стоп|[إا]يقاف|توقف|قف)(?!\p{L})/iu.test(reply);
