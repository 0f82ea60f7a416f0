import {hasTabs, storage} from '#common/platform/storage';

type Stored = Record<string, unknown>;

/** Passes every object in a stored JSON value through `change`. */
async function rewrite(key: string, change: (object: Stored, name: string) => Stored): Promise<void> {
  const text = await storage.getItem(key);
  if (!text) return;
  const revive = (name: string, value: unknown): unknown =>
    value && typeof value === 'object' && !Array.isArray(value) ? change(value as Stored, name) : value;
  const changed = JSON.stringify(JSON.parse(text, revive));
  if (changed !== text) await storage.setItem(key, changed);
}

/** Keeps the order of the keys, so that an object that lacks nothing is not written again. */
const withDefaults = (object: Stored, defaults: Stored): Stored => ({...object, ...defaults, ...object});

const DAY = 24 * 60 * 60 * 1000;

/** A receipt of release 1.0 becomes a copy without its text. */
function copyOfReceipt({status, ...receipt}: Stored): Stored {
  const isAnswered = status === 'ready' || status === 'declined';
  return {
    ...receipt,
    endsAt: Number(receipt.sentAt) + DAY,
    unsent: status === 'unsent',
    read: status === 'read',
    ...(isAnswered && {answer: {state: status, outcome: null, reasonPreset: null, message: null}}),
  };
}

/** Only the whole and a draft's values, since a form's answers may have any name. */
function upgradeKept(object: Stored, name: string): Stored {
  const {receipts, medication, ...rest} = object;
  if (name === '' && Array.isArray(receipts)) {
    const sent = (rest.sent ?? []) as Stored[];
    const missing = (receipts as Stored[]).filter(({id}) => !sent.some(copy => copy.id === id));
    return {...rest, sent: [...sent, ...missing.map(copyOfReceipt)]};
  }
  // Only a prescription's draft has this key: those of a form's draft begin with `answers.`.
  return name === 'values' && medication !== undefined ? {...rest, text: medication} : object;
}

/**
 * Each step leads from one format to the next, beginning with release 1.0's. A released step never changes. The app
 * may be closed halfway, and a browser runs them at every start, so a step must leave what is newer as it is.
 */
const STEPS: (() => Promise<void>)[] = [
  async () => {
    await rewrite('device', ({lastName, ...rest}) => withDefaults(rest, {typedName: lastName}));
    await rewrite('views', view =>
      withDefaults(view, {
        waitMinutes: view.etaMinutes,
        ...('wantsEarlier' in view && {travelMinutes: null, excusedUntil: null, forecast: null}),
        ...('chatEnabled' in view && {
          requestKinds: ['prescription'],
          absences: [],
          hours: [],
          visitReasons: [],
          bookingNoticeMinutes: 0,
        }),
      }),
    );
    await rewrite('kept', upgradeKept);
  },
];

export const FORMAT_KEY = 'format';

export async function upgradeStorage(): Promise<void> {
  const reached = Number((await storage.getItem(FORMAT_KEY)) ?? 1);
  // A tab of an older release that is still open goes on writing in its own format.
  for (let format = hasTabs ? 1 : reached; format <= STEPS.length; format++) {
    await STEPS[format - 1]?.();
    if (format >= reached) await storage.setItem(FORMAT_KEY, String(format + 1));
  }
}
