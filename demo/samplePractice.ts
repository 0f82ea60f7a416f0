import {bookingRoutes} from '#common/contract/bookings';
import {practiceRoutes} from '#common/contract/practices';
import {queueRoutes} from '#common/contract/queues';
import {roomRoutes} from '#common/contract/rooms';
import {slotRoutes} from '#common/contract/slots';
import {addDays, dayOf} from '#common/domain/time';
import {newPatient, withToken, type Api} from './api';
import {nextPerson} from './people';

export interface SamplePractice {
  url: string;
  id: string;
  code: string;
  desk: Api;
  doctors: {queueId: string; roomId: string}[];
}

const QUEUES = [
  {name: 'Dr. Albers', room: 'Raum 1'},
  {name: 'Dr. Nowak', room: 'Raum 2'},
  {name: 'Labor', room: 'Labor'},
];

async function offerAppointments(url: string, desk: Api, queueId: string, timeZone: string): Promise<void> {
  const from = addDays(dayOf(Date.now(), timeZone), 1);
  const series = {
    queueId,
    from,
    until: addDays(from, 27),
    weekdays: [1, 2, 3, 4, 5],
    startTime: '09:00',
    endTime: '12:00',
    minutes: 20,
  };
  const {items} = await desk(slotRoutes.addSeries, {body: series});
  for (const {id} of items.slice(0, 20).filter((_, index) => index % 3 === 0)) {
    const {name, language} = nextPerson();
    await newPatient(url, language)(bookingRoutes.book, {params: {id}, body: {name}});
  }
}

export async function createSamplePractice(url: string, account: Api): Promise<SamplePractice> {
  const {practice, token} = await account(practiceRoutes.create, {
    body: {name: 'Praxis am Stadtpark', country: 'DE', city: 'Hamburg'},
  });
  const desk = withToken(url, token);
  await desk(practiceRoutes.change, {
    body: {address: 'Mühlweg 3\n20095 Hamburg', phone: '040 66969 000', primaryColor: '#0B7A75'},
    shown: {},
  });

  const doctors: SamplePractice['doctors'] = [];
  for (const [index, {name, room}] of QUEUES.entries()) {
    // Visits of a minute, so that a morning can be watched.
    const body = {name, avgMinutes: 1};
    const existing = practice.queues[index];
    const queue = await (existing
      ? desk(queueRoutes.change, {params: {id: existing.id}, body, shown: {}})
      : desk(queueRoutes.add, {body}));
    doctors.push({queueId: queue.id, roomId: (await desk(roomRoutes.add, {body: {name: room}})).id});
    if (name.startsWith('Dr.')) await offerAppointments(url, desk, queue.id, practice.timeZone);
  }
  return {url, id: practice.id, code: practice.code, desk, doctors};
}
