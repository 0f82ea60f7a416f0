import type {Fact, FactName, HeldRecord} from '#common/contract/privacy';
import type {Answer} from '#common/domain/requests/formFields';
import {statusOf} from '#common/domain/requests/status';
import {iso} from '#common/domain/time';
import type {Opened, Sealed} from '#server/adapters/crypto/seal';
import type {Row, Tables} from '#server/db/tables';
import {earlierVisitsOf} from '#server/features/queue';

export type DeviceTable = {
  [Table in keyof Tables]: 'deviceRef' extends keyof Tables[Table] ? Table : never;
}[keyof Tables];

/** Stands for any `DeviceTable` in a query, which Kysely cannot type for a name that is only known at run time. */
export type AnyDeviceTable = 'cards';

type SealedColumn<Of> = {
  [Column in keyof Of]: NonNullable<Of[Column]> extends Sealed<unknown> ? Column : never;
}[keyof Of];

/** A credential, or a copy of what is listed anyway. */
export const WITHHELD = 'withheld';

export interface Description<Of> {
  kind: HeldRecord['kind'] | ((row: Of) => HeldRecord['kind']);
  /** Beyond the columns that mean the same in every table. */
  plain?: (row: Of) => Fact[];
  /** Records that the row holds within itself. Their columns are read as a row's are. */
  nested?: (row: Of) => {kind: HeldRecord['kind']; columns: Record<string, unknown>}[];
  sealed: {[Column in SealedColumn<Of>]: ((value: NonNullable<Opened<Of[Column]>>) => Fact[]) | typeof WITHHELD};
}

/** None for what is empty or switched off. */
export const fact = (name: FactName, value: unknown): Fact[] =>
  value || value === 0 ? [{name, value: value as Fact['value']}] : [];

const whole =
  (name: FactName) =>
  (value: unknown): Fact[] =>
    fact(name, value);

/** Every key needs a line, so a field that is added to a sealed object cannot be forgotten. Null leaves one out. */
const parts =
  <Value extends object>(names: NoInfer<Record<keyof Value, FactName | null>>) =>
  (value: Value): Fact[] =>
    (Object.entries(names) as [keyof Value, FactName | null][]).flatMap(([key, name]) =>
      name ? fact(name, value[key]) : [],
    );

function answerFacts({label: question, type, value, unit}: Answer): Fact[] {
  if (value === null || type === 'photo') return [];
  const name = type === 'date' ? 'dateAnswer' : 'answer';
  if (Array.isArray(value)) return value.map(chosen => ({name, question, value: chosen}));
  if (typeof value !== 'object') return [{name, question, value: unit ? `${value} ${unit}` : value}];
  return 'typedName' in value ? [{name, question, value: value.typedName}] : fact('signed', true);
}

const practiceAnswer = parts<Record<'outcome' | 'reasonPreset' | 'message', unknown>>({
  outcome: 'outcome',
  reasonPreset: 'preset',
  message: 'practiceNote',
});

/**
 * How each table that "Delete my data" empties is shown to its patient. A new table with `deviceRef`, a new sealed column
 * or a new field inside one does not compile until it has its line here. Privacy lists them in this order.
 */
export const DESCRIPTIONS: {[Table in DeviceTable]: Description<Row<Table>>} = {
  tickets: {
    kind: 'ticket',
    plain: ({state}) => fact('noShow', state === 'no_show'),
    nested: row => earlierVisitsOf(row).map(columns => ({kind: 'visit', columns})),
    sealed: {
      patientName: whole('name'),
      details: parts({
        birthDate: 'birthDate',
        phone: 'phone',
        reason: 'reason',
        note: 'practiceNote',
        infectious: 'infectious',
        needsFetching: 'fetching',
        claimSecret: null,
      }),
    },
  },
  bookings: {
    kind: 'booking',
    plain: ({state}) => fact('cancelled', state === 'cancelled'),
    sealed: {name: whole('name'), birthDate: whole('birthDate'), phone: whole('phone'), reason: whole('reason')},
  },
  requests: {
    kind: ({kind}) => (kind === 'form' || kind === 'prescription' ? kind : 'request'),
    plain: row => [
      ...fact('requestKind', row.kind !== 'form' && row.kind !== 'prescription' && row.kind),
      ...fact('status', statusOf({...row, awaitsReply: row.lastQuestion === 'asked'})),
      ...fact('deliverAt', row.hold === 'opening' && iso(row.deliverAt)),
      ...fact('hasFiles', row.files !== null),
    ],
    sealed: {
      content: parts({patientName: 'name', birthDate: 'birthDate', phone: 'phone', text: 'text', note: 'note'}),
      questions: questions =>
        questions.flatMap(parts({preset: 'question', text: 'practiceNote', askedAt: 'askedAt', reply: 'note'})),
      answer: practiceAnswer,
      answers: answers => answers.flatMap(answerFacts),
      files: WITHHELD,
    },
  },
  uploads: {kind: 'upload', sealed: {file: WITHHELD}},
  threads: {kind: 'chat', sealed: {}},
  messages: {
    kind: ({sender}) => (sender === 'patient' ? 'message' : 'reply'),
    sealed: {
      patientName: whole('name'),
      content: content =>
        parts<typeof content>(content.preset ? {preset: 'preset', body: null} : {preset: null, body: 'text'})(content),
    },
  },
  cards: {
    kind: 'card',
    plain: ({kind}) => fact('card', kind),
    sealed: {
      content: ({answer, ...content}) => [
        ...parts<typeof content>({
          ...{text: 'text', at: 'start', preset: 'preset', minutes: null, bookingId: null, movedFrom: null},
          ...{requestKind: 'requestKind', sentAt: 'sentAt', birthDate: 'birthDate', sentOnHold: null},
        })(content).map(one => (one.name === 'preset' ? {...one, minutes: content.minutes} : one)),
        ...(answer ? [...fact('status', answer.state), ...practiceAnswer(answer)] : []),
      ],
    },
  },
  linkedDevices: {kind: 'link', sealed: {}},
  pushAddresses: {kind: 'push', sealed: {address: WITHHELD}},
  lastMessages: {kind: 'copies', sealed: {content: WITHHELD}},
  removedRecords: {kind: 'copies', sealed: {content: WITHHELD}},
  idempotencyKeys: {kind: 'copies', sealed: {answer: WITHHELD}},
};
