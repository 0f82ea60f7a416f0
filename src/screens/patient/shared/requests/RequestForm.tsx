import {useState, type ReactElement} from 'react';
import * as z from 'zod/mini';
import {useDevice} from '#common/client/identity';
import {NewRequest, requestRoutes, type Deliver} from '#common/contract/requests';
import {rememberAddresses, useKnownAddresses} from '#common/data/patient/contact';
import {rememberMedicines} from '#common/data/patient/medicines';
import {showRequest} from '#common/data/patient/ownRequests';
import {findPerson} from '#common/data/patient/people';
import {useSavedDraft} from '#common/data/patient/useDraft';
import {useRequest} from '#common/data/patient/useRequest';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {writeDate} from '#common/domain/input/typed';
import {KINDS, type RequestKind} from '#common/domain/requests/kinds';
import {useWords} from '#common/i18n';
import {tellScreenReader} from '#common/platform/attention';
import {Checkbox} from '#components/fields/Checkbox';
import {TextField} from '#components/fields/TextField';
import {EmergencyNotice} from '#components/patient/EmergencyNotice';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Attachments} from '../Attachments';
import {BirthDateField} from '../BirthDateField';
import {ClosedForLong} from '../ClosedForLong';
import {ContactFields} from '../contact/ContactFields';
import ForWhom, {lastPerson} from '../ForWhom';
import {SendRequest} from '../SendRequest';
import {useKeepRequestDraft} from '../useDelivery';
import {Medicines} from './Medicines';
import {SameAgain} from './SameAgain';

/** A draft is kept under the kind's name. */
type Values = Record<'patientName' | 'text' | 'note' | 'birthDate' | 'phone' | 'email', string> & {
  remember: boolean;
  attachments: string[];
};

/** The API takes a callback without a number, since a practice may have it on file. The form asks for it. */
const Asked = NewRequest.check(
  z.refine(({kind, phone}) => !KINDS[kind].needsPhone || Boolean(phone), {error: 'required', path: ['phone']}),
);

const withoutBlankLines = (text: string): string =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');

export function RequestForm({kind, onSent}: {kind: RequestKind; onSent: () => void}): ReactElement {
  const t = useWords();
  const practice = usePractice();
  const {id: practiceId, code, requestKinds} = practice;
  const {isList, needsPhone} = KINDS[kind];
  const request = useAction('patient', requestRoutes.send, {inline: true});
  const addresses = useKnownAddresses();
  const [blank] = useState((): Values => {
    const {name, birthDate} = lastPerson();
    return {patientName: name, birthDate, text: '', note: '', ...addresses, remember: false, attachments: []};
  });
  const fields = useFields(Asked, {...blank, ...useSavedDraft<Partial<Values>>(kind)}, typed => ({
    ...typed,
    ...{practiceId, kind},
    text: isList ? withoutBlankLines(typed.text) : typed.text,
  }));
  const {patientName, text, note, birthDate, phone, email, remember, attachments} = fields.values;
  const hasBegun =
    text ||
    note ||
    attachments.length > 0 ||
    birthDate !== blank.birthDate ||
    phone !== blank.phone ||
    email !== blank.email;
  useKeepRequestDraft(kind, hasBegun ? fields.values : null, typed => fields.set({...blank, ...typed}));

  const send = useRequest({
    draftName: kind,
    fields,
    bodyOf: valid => valid,
    post: (body, options) => request.run({body, ...options}),
    about: {kind, text: withoutBlankLines(text)},
  });

  async function sendAndShow(deliver: Deliver): Promise<void> {
    const sent = await send(deliver);
    if (!sent) return;
    rememberAddresses({phone: phone.trim(), email: email.trim()});
    if (remember) void rememberMedicines(code, {patientName: patientName.trim(), text: sent.text});
    showRequest(code, sent);
    tellScreenReader(t(sent.held ? 'requests.status.held' : 'requests.sent'));
    onSent();
  }

  function fillIn({remembered, ...earlier}: {patientName: string; text: string; remembered: boolean}): void {
    const known = findPerson(useDevice.getState().people, earlier.patientName)?.birthDate;
    fields.set({...earlier, remember: remembered, birthDate: known ? writeDate(known) : ''});
  }

  if (!requestKinds.includes(kind)) return <Notice text={t('requests.problems.request_not_offered')} />;
  const asked = {...fields.text('text'), label: t(`requests.ask.${kind}.label`), hint: t(`requests.ask.${kind}.hint`)};
  return (
    <Stack gap="xl">
      <ClosedForLong />
      {isList && !text && <SameAgain onChoose={fillIn} />}
      {isList ? <Medicines {...asked} /> : <TextField {...asked} multiline />}
      <ForWhom
        name={patientName}
        onChoose={person => fields.set({patientName: person.name, birthDate: person.birthDate})}
      />
      <TextField {...fields.text('patientName')} label={t('requests.name')} keypad="name" autoComplete="name" />
      <BirthDateField {...fields.text('birthDate')} />
      <ContactFields
        fields={fields}
        needsPhone={needsPhone}
        phoneLabel={needsPhone ? t('requests.phone') : undefined}
      />
      <Attachments
        value={attachments}
        onChange={ids => fields.set({attachments: ids})}
        error={fields.at('attachments').error}
      />
      {isList && (
        <>
          <TextField {...fields.text('note')} label={t('requests.note')} multiline optional />
          <Checkbox
            label={t('requests.remember')}
            hint={t('requests.rememberHint')}
            value={remember}
            onChange={value => fields.set({remember: value})}
          />
        </>
      )}
      <SendRequest label={t('requests.send')} action={request} onSend={deliver => void sendAndShow(deliver)} />
      <EmergencyNotice practice={practice} />
    </Stack>
  );
}
