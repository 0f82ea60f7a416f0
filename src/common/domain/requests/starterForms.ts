const BIRTH_DATE = {key: 'birthDate', type: 'date', required: true, dateRange: 'birth'} as const;
const IF_FOR_ANOTHER = {key: 'forAnother', anyOf: [true]};

/** Each key names its words. A practice gets a copy, in the language of whoever makes it. */
export const STARTER_FORMS = {
  newPatient: [
    BIRTH_DATE,
    {key: 'phone', type: 'text', required: true},
    {key: 'conditions', type: 'text', required: false},
    {key: 'medicines', type: 'text', required: false},
    {key: 'allergies', type: 'text', required: false},
    {key: 'smokes', type: 'bool', required: false},
  ],
  sickNote: [
    BIRTH_DATE,
    {key: 'since', type: 'date', required: true, dateRange: 'past'},
    {key: 'job', type: 'text', required: false},
    {key: 'followUp', type: 'bool', required: true},
    {key: 'accident', type: 'bool', required: true},
  ],
  consent: [
    BIRTH_DATE,
    {key: 'consentText', type: 'info', required: false},
    {key: 'mayShare', type: 'bool', required: true},
    {key: 'mayRemind', type: 'bool', required: true},
    {key: 'forAnother', type: 'bool', required: true},
    {key: 'signer', type: 'text', required: true, showIf: IF_FOR_ANOTHER},
    {key: 'signature', type: 'signature', required: true},
  ],
} as const;

export type StarterName = keyof typeof STARTER_FORMS;
export const STARTER_NAMES = Object.keys(STARTER_FORMS) as StarterName[];
