import * as z from 'zod/mini';
import {addressOf, PARAM, type Route, type Who} from '#common/contract/route';
import {endpoints} from '#server/app';
import {EVERY_DAY} from '#test/support/appointments';
import type {Client} from '#test/support/client';
import {GDT_SETTINGS, gdtFile} from '#test/support/gdt';
import {tokenOf} from '#common/domain/practice/personalLink';
import {calendarFile, FRIDAY, MONDAY, picture, QUESTIONS, type BusyPatient, type BusyPractice} from './busyPractice';

export interface Sample {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** Of an upload that takes no picture. */
  file?: Buffer;
  /** Where the usual caller of this kind would be refused for another reason. */
  as?: Client;
}

export const ROUTES = endpoints.map(({route}) => route);
export const nameOf = ({method, path}: Route) => `${method} ${path}`;

/** Settings without which a route has nothing to answer. */
export const SAMPLE_ENV = {
  APPLE_APP_ID: 'A1B2C3D4E5.de.example.app',
  ANDROID_APP_ID: 'de.example.app',
  ANDROID_CERT_SHA256: 'ab'.repeat(32),
};

const PICTURE = picture();

/** By the part of the path in front of the parameter. */
const idsOf = (practice: BusyPractice, {records}: BusyPatient) => ({
  absences: practice.absence.id,
  attachments: 'sent',
  bookings: records.booking.id,
  cancellations: records.cancelled.id,
  cards: records.card.id,
  contacts: records.booking.id,
  devices: 'me',
  displays: practice.tv.id,
  forms: practice.form.id,
  imports: practice.imported.id,
  kinds: practice.kind.id,
  logos: practice.logoId,
  members: practice.staff.memberId,
  patients: practice.sentPatientId,
  practices: practice.code,
  prescriptions: records.prescription.id,
  queues: practice.queueId,
  reach: records.booking.id,
  reports: records.booking.id,
  requests: records.referral.id,
  rooms: practice.room.id,
  'saved-replies': practice.savedReply.id,
  'second-calendar': records.booking.id,
  sessions: practice.otherSessionId,
  slots: records.booking.slotId,
  submissions: records.submission.id,
  threads: records.thread.id,
  tickets: records.ticket.id,
  undo: practice.call.undoId,
  uploads: 'unsent',
  workflows: practice.workflow.id,
});

/** A route that takes input needs a line here. Several samples are for ids that do not go together. */
function inputsOf(practice: BusyPractice, patient: BusyPatient, who: Who): Record<string, Sample | Sample[]> {
  const {queueId, staff, newcomer, walkIn} = practice;
  const {records} = patient;
  const [roomId, spareId, patientName] = [practice.room.id, practice.spareQueue.id, 'Anna Berg'];
  const kindId = practice.kind.id;
  const visit = {queueId, start: `${FRIDAY}T17:00:00Z`, minutes: 15};
  const days = {queueId, from: FRIDAY, until: FRIDAY};
  const rule = {trigger: 'ticket_created', conditionQueueId: queueId, conditionKindId: kindId};
  const rules = [
    {body: {...rule, action: 'send_chat', payload: 'Willkommen'}},
    {body: {...rule, action: 'send_form', payload: practice.form.id}},
  ];
  const asNewcomer = who === 'patient' ? newcomer : undefined;
  const subjects = [
    {kind: 'request', id: records.submission.id},
    {kind: 'chat', id: records.thread.id},
  ];
  const toFile = {...GDT_SETTINGS, sentPatientId: practice.sentPatientId, confirmed: true};
  return {
    'POST /auth/code': {body: {email: 'new@praxis.example'}},
    'POST /auth/verify': {body: {email: staff.email, code: practice.mailedCode}},
    'GET /auth/code/:attempt': {params: {attempt: 'one'}},
    'POST /auth/signed-out': {body: {session: practice.otherSessionId}},
    'POST /auth/switch': {body: {practiceId: practice.id}},
    'POST /auth/second-factor': {body: {code: practice.recoveryCode}},
    'DELETE /account': {as: staff},
    'POST /account/second-factor': {as: staff},
    'POST /account/second-factor/confirm': {as: staff, body: {code: practice.enrolmentCode}},
    'PUT /practice/second-factor': {body: {required: true}},
    'GET /idempotency-keys': {query: {key: 'one'}},
    'POST /members': {body: {email: 'new@praxis.example'}},
    'POST /members/:id/invitation': {params: {id: practice.invited.id}},
    'PATCH /members/:id': {body: {role: 'admin'}},
    'POST /practices': {body: {name: 'Praxis Süd', country: 'AT', city: 'Graz'}},
    'PATCH /practice': {body: {name: 'Praxis West'}},
    'DELETE /practice': {query: {code: practice.code}},
    'PATCH /practice/holidays': {body: {region: 'HH', closedDays: [{from: FRIDAY, until: FRIDAY}]}},
    'GET /closed-days': {query: {from: MONDAY, until: FRIDAY}},
    'POST /setup/marks': {body: {mark: 'posterPrinted'}},
    'POST /queues': {body: {name: 'Impfung'}},
    'PATCH /queues/:id': {body: {hours: [{weekday: 1, from: '08:00', until: '18:00'}]}},
    'PUT /queues/:id/schedule': {body: {week: [{weekday: 6, from: '08:00', until: '08:30', minutes: 30}]}},
    'PUT /hours': {body: {hours: [{weekday: 1, from: '07:00', until: '19:00'}], earlyJoinMinutes: 0, autoClose: true}},
    'DELETE /queues/:id': {params: {id: spareId}},
    'POST /queues/:id/call-next': {body: {roomId}},
    'GET /queues/:id/room': {query: {roomId}},
    'POST /queues/:id/next-visit': {body: {roomId}},
    'POST /queues/:id/pause': {body: {until: `${MONDAY}T09:00:00Z`}},
    'POST /queues/:id/move': {body: {queueId: spareId}},
    'POST /broadcasts': {body: {queueId, text: 'Es dauert länger'}},
    'POST /rooms': {body: {name: 'Raum 3'}},
    'PATCH /rooms/:id': {body: {name: 'Raum 4'}},
    'POST /tickets': {as: asNewcomer, body: {queueId, patientName}},
    'PATCH /tickets/:id':
      who === 'patient'
        ? {body: {travelMinutes: 10}}
        : [{body: {beforeId: walkIn.id}}, {body: {state: 'called', roomId}}],
    'POST /tickets/:id/call-again': {params: {id: practice.call.id}},
    'POST /tickets/:id/move': {body: {queueId: spareId, beforeId: records.ticket.id}},
    'GET /sources/:id': {params: {id: records.booking.id}},
    'POST /sources/:id/remove': {params: {id: records.ticket.id}},
    'POST /tickets/:id/remove': {body: {block: true}},
    'POST /practices/:code/claims': [
      {as: newcomer, body: {token: walkIn.claimToken}},
      {body: {token: walkIn.claimToken, insteadOfId: records.ticket.id}},
      {as: newcomer, body: {token: tokenOf(records.booking), birthDate: patient.canaries.birthDate}},
    ],
    'POST /practices/:code/claims/preview': {body: {token: tokenOf(records.booking)}},
    'POST /bookings/:id/messages': {body: {text: 'Bitte nüchtern kommen'}},
    'PATCH /practices/:code/contacts/:id': {body: {phone: '0171 3920001', email: 'anna@example.org'}},
    'GET /agenda': {query: days},
    'GET /agenda/free-days': {query: {queueId, kindId}},
    'GET /agenda/repeats': {query: {...visit, kindId, everyDays: 7, count: 2}},
    'POST /bookings': {body: {...visit, kindId, name: patientName, squeeze: true}},
    'POST /bookings/:id/move': {body: {...visit, squeeze: true}},
    'PATCH /bookings/:id/details': {body: {name: patientName, kindId}},
    'POST /slots/block': {body: {...visit, blocked: true}},
    'POST /practices/:code/claims/stop': {body: {token: tokenOf(records.booking)}},
    'GET /sms/kannel/reports/:id': {query: {status: '1'}},
    'GET /sms/kannel/replies': {query: {key: practice.gatewayKey, from: '+491713920999', text: 'STOP'}},
    'POST /sms/seven': {
      query: {key: practice.gatewayKey},
      body: {webhook_event: 'dlr', data: {msg_id: '77', status: 'DELIVERED'}},
    },
    'POST /search': {body: {text: 'a'}},
    'GET /statistics': {query: {queueId}},
    'GET /statistics.csv': {query: {queueId}},
    'POST /pairings/token': {body: {secret: practice.pairing.secret}},
    'POST /displays': {body: {code: practice.pairing.code, name: 'Flur'}},
    'POST /forms': {body: {title: 'Impfung', fields: QUESTIONS, published: true}},
    'PATCH /forms/:id': {body: {title: 'Neu', fields: QUESTIONS}},
    'POST /forms/:id/submissions': {body: {patientName, answers: {allergies: 'Keine', since: '2001-01-01'}}},
    'PATCH /submissions/:id': {body: {read: false}},
    'POST /kinds': {body: {name: 'Impfung', minutes: 10, queueIds: [queueId]}},
    'POST /kinds/starters': {body: {items: [{starter: 'check_up', queueIds: [queueId]}]}},
    'PATCH /kinds/:id': {body: {minutes: 20, queueIds: [queueId]}},
    'GET /practices/:code/slots': {query: {...days, kindId}},
    'GET /practices/:code/free-days': {query: {queueId, kindId}},
    'GET /slots': {query: days},
    'POST /slots/series': {body: {...days, weekdays: EVERY_DAY, startTime: '14:00', endTime: '15:00', minutes: 20}},
    'PATCH /slots/:id': {body: {state: 'cancelled'}},
    'POST /absences': {body: {queueIds: [queueId], from: FRIDAY, until: FRIDAY, notice: 'Fortbildung'}},
    'DELETE /absences/:id': {query: {moveBack: 'true'}},
    'GET /absences/:id/bookings': {query: {}},
    'GET /bookings/:id/free-days': {query: {queueId}},
    'POST /absences/:id/moves': {
      body: {moves: [{bookingId: practice.movedId, ifSequence: 1, slotId: practice.freeSlot.id}]},
    },
    'POST /bookings/:id/told': {params: {id: practice.movedId}, body: {told: true}},
    'POST /imports/preview': {query: {doctors: queueId}, file: calendarFile('Anna Berg', '18:00')},
    'POST /imports': {query: {doctors: queueId}, file: calendarFile('Anna Berg', '18:00')},
    'PUT /second-calendar': {body: {isOn: true}},
    'PUT /second-calendar/:id': {body: {...visit, isEntered: true}},
    'GET /practices/:code/wait.svg': {query: {queueId}},
    'GET /slots/cancel': {query: days},
    'POST /slots/cancel': {body: days},
    'POST /slots/clear': {body: days},
    'POST /slots/:id/book': {as: asNewcomer, params: {id: practice.freeSlot.id}, body: {name: patientName, kindId}},
    'DELETE /slots/:id/booking': {query: {bookingId: records.booking.id}},
    'PATCH /bookings/:id': {body: {slotId: practice.freeSlot.id}},
    'DELETE /bookings/:id/check-in': {params: {id: records.checkedIn.id}},
    'GET /practices/:code/calendar-cancellation': {
      query: {id: 'an-erased-booking', start: `${FRIDAY}T09:00:00Z`, minutes: 15, sequence: 0},
    },
    'POST /practices/:code/messages': {body: {patientName, body: 'Hallo', clientId: 'one'}},
    'POST /practices/:code/messages/read': {body: {messageId: records.reply.id}},
    'POST /threads': {body: {ticketId: records.ticket.id}},
    'POST /threads/:id/messages': {body: {body: 'Hallo'}},
    'POST /threads/:id/read': {body: {messageId: records.message.id}},
    'POST /saved-replies': {body: {text: 'Bis gleich'}},
    'PATCH /saved-replies/:id': {body: {text: 'Bis bald'}},
    'POST /prescriptions': {body: {practiceId: practice.id, patientName, medication: 'Ibuprofen 400'}},
    'PATCH /prescriptions/:id': {body: {state: 'ready'}},
    'POST /requests': {
      body: {practiceId: practice.id, kind: 'referral', patientName, text: 'Orthopädie', attachments: ['unsent']},
    },
    'DELETE /requests/:id': {params: {id: records.held.id}},
    'PATCH /requests/:id': {body: {state: 'ready', outcome: 'by_post'}},
    'PATCH /requests/:id/assignment': {body: {taken: true}},
    'POST /requests/:id/questions': {body: {text: 'Welches Knie?'}},
    'POST /requests/:id/reply': {body: {text: 'Das linke'}},
    'GET /inbox': {query: {filter: 'open'}},
    'GET /practices/:code/endings': {query: {ids: 'one,two'}},
    'POST /unanswered/seen': {body: {kind: 'message', count: 1}},
    'POST /gdt/read': {file: gdtFile()},
    'POST /gdt/files': {file: gdtFile(), query: {ownName: GDT_SETTINGS.ownName, version: 'one', queueId}},
    'POST /gdt/patients/:id/put-away': {body: {recordIds: [walkIn.id]}},
    'GET /gdt/patients': {query: {ownName: GDT_SETTINGS.ownName}},
    'POST /gdt/expected': {body: {ownName: GDT_SETTINGS.ownName, expected: true}},
    'GET /gdt/patient-request': {query: GDT_SETTINGS},
    'GET /gdt/filing': subjects.map(query => ({query})),
    'GET /gdt/pdf': subjects.map(query => ({query})),
    'POST /gdt/results': subjects.map(subject => ({body: {...toFile, subject}})),
    'POST /gdt/filings': subjects.map(subject => ({body: {...toFile, subject}})),
    'POST /workflows': rules,
    'PATCH /workflows/:id': rules,
    'POST /workflows/run': {body: {trigger: 'slot_tomorrow'}},
    'PUT /devices/:deviceId/push': {params: {deviceId: patient.device.deviceId}, body: {token: 'another'}},
    'DELETE /devices/:deviceId/push': {params: {deviceId: patient.device.deviceId}},
  };
}

/** Requests that succeed for a caller of this kind, and that name the records of this practice and patient. */
export function samplesOf(route: Route, who: Who, practice: BusyPractice, patient = practice.patients[0]): Sample[] {
  const ids = idsOf(practice, patient);
  const parts = route.path.split('/');
  const params = Object.fromEntries(
    [...route.path.matchAll(PARAM)].map(([part, name]) => [name, ids[parts[parts.indexOf(part) - 1]]]),
  );
  const {admin, staff, tv} = practice;
  const usual = {anyone: undefined, patient: patient.device, account: admin, staff, admin, display: tv}[who];
  return [inputsOf(practice, patient, who)[nameOf(route)] ?? {}]
    .flat()
    .map(sample => ({...sample, as: sample.as ?? usual, params: {...params, ...sample.params}}));
}

export const send = async (client: Client, route: Route, sample: Sample) =>
  client.request(
    route.method,
    `/${addressOf(route, sample)}`,
    route.upload ? (sample.file ?? (await PICTURE)) : sample.body,
  );

/** The JSON schema of each field that the route reads from its query or body. */
export const fieldsOf = (route: Route, part: 'query' | 'body') =>
  route[part] ? z.toJSONSchema(route[part], {io: 'input', unrepresentable: 'any'}).properties : {};
