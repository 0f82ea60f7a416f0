/** Each key names its words. A practice gets a copy, in the language of whoever makes it. */
export const STARTER_FORMS = {
  newPatient: [
    {key: 'birthDate', type: 'date', required: true},
    {key: 'phone', type: 'text', required: true},
    {key: 'conditions', type: 'text', required: false},
    {key: 'medicines', type: 'text', required: false},
    {key: 'allergies', type: 'text', required: false},
    {key: 'smokes', type: 'bool', required: false},
  ],
  sickNote: [
    {key: 'birthDate', type: 'date', required: true},
    {key: 'since', type: 'date', required: true},
    {key: 'job', type: 'text', required: false},
    {key: 'followUp', type: 'bool', required: true},
    {key: 'accident', type: 'bool', required: true},
  ],
} as const;

export type StarterName = keyof typeof STARTER_FORMS;
export const STARTER_NAMES = Object.keys(STARTER_FORMS) as StarterName[];
