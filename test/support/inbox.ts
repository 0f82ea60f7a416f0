import type {TestServer} from './server';

/** 17:30 in Berlin, half an hour before closing. */
export const FRIDAY_EVENING = '2027-02-05T16:30:00Z';
export const MONDAY_OPENING = '2027-02-08T06:30:00.000Z';

export const WEEKDAY_HOURS = [1, 2, 3, 4, 5].map(weekday => ({weekday, from: '07:30', until: '18:00'}));

/** A practice with one form. */
export async function inboxPractice(server: TestServer, hours = WEEKDAY_HOURS) {
  const practice = await server.createPractice();
  const {id: practiceId, code, queueId, admin} = practice;
  await admin.patch(`/queues/${queueId}`, {hours});
  const fields = [{key: 'job', label: 'What is your work?', type: 'text'}];
  const form = await admin.post('/forms', {title: 'New patient', fields, published: true});
  const patient = server.patient();
  const request = (more = {}) => ({
    practiceId,
    kind: 'prescription',
    patientName: 'Anna Berg',
    text: 'Insulin',
    ...more,
  });
  return {
    ...practice,
    server,
    patient,
    form,
    request,
    send: (more = {}, from = patient) => from.post('/requests', request(more)),
    submit: (more = {}) =>
      patient.post(`/forms/${form.id}/submissions`, {patientName: 'Anna Berg', answers: {job: 'Baker'}, ...more}),
    cards: async () => (await patient.get(`/practices/${code}/cards`)).items,
    delivery: () => server.nobody.get(`/practices/${code}/delivery`),
    /** A session lasts 12 hours. */
    atDesk: () => server.signIn(admin.email),
  };
}
