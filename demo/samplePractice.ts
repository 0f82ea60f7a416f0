import {formRoutes} from '#common/contract/forms';
import {kindRoutes, type Kind} from '#common/contract/kinds';
import {practiceRoutes} from '#common/contract/practices';
import {queueRoutes} from '#common/contract/queues';
import {roomRoutes} from '#common/contract/rooms';
import {scheduleRoutes} from '#common/contract/schedules';
import {STARTER_KEYS, STARTER_KINDS} from '#common/domain/booking/starterKinds';
import type {QueueAccess} from '#common/domain/queue/hours';
import {withToken, type Api} from './api';
import {people, type Person} from './people';

export interface Station {
  name: string;
  access: QueueAccess;
  queueId: string;
  roomId: string;
}

export interface SamplePractice {
  url: string;
  id: string;
  code: string;
  timeZone: string;
  token: string;
  desk: Api;
  doctors: Station[];
  lab: Station;
  kinds: Kind[];
  formId: string;
  nextPerson: () => Person;
}

interface Block {
  weekday: number;
  from: string;
  until: string;
}

interface StationPlan {
  name: string;
  room: string;
  access: QueueAccess;
  hours: Block[];
  appointments: Block[];
}

const on = (weekdays: number[], from: string, until: string): Block[] =>
  weekdays.map(weekday => ({weekday, from, until}));

const WEEK = [1, 2, 3, 4, 5];

/** Two begin with an hour for walk-ins; the third works part-time, by appointment. */
const DOCTORS: StationPlan[] = [
  {
    name: 'Dr. Albers',
    room: 'Raum 1',
    access: 'walk_in',
    hours: [...on(WEEK, '08:00', '12:30'), ...on([1, 2, 4], '15:00', '18:00')],
    appointments: [...on(WEEK, '09:00', '12:00'), ...on([1, 2, 4], '15:00', '17:30')],
  },
  {
    name: 'Dr. Nowak',
    room: 'Raum 2',
    access: 'walk_in',
    hours: [...on(WEEK, '08:00', '12:30'), ...on([2, 4], '15:00', '18:00')],
    appointments: [...on(WEEK, '09:00', '12:00'), ...on([2, 4], '15:00', '17:30')],
  },
  {
    name: 'Dr. Yildiz',
    room: 'Raum 3',
    access: 'appointments',
    hours: on([1, 3, 5], '08:00', '12:30'),
    appointments: on([1, 3, 5], '08:00', '12:30'),
  },
];

const LAB: StationPlan = {
  name: 'Labor',
  room: 'Labor',
  access: 'walk_in',
  hours: on(WEEK, '08:00', '12:30'),
  appointments: [],
};

async function addStation(desk: Api, plan: StationPlan, firstQueueId?: string): Promise<Station> {
  const {name, room, access, hours, appointments} = plan;
  const id = firstQueueId ?? (await desk(queueRoutes.add, {body: {name}})).id;
  await desk(queueRoutes.change, {params: {id}, body: {name, access, hours, avgMinutes: 10}, shown: {}});
  const week = appointments.map(block => ({...block, minutes: 10}));
  if (week.length > 0) await desk(scheduleRoutes.set, {params: {id}, body: {week}, shown: {}});
  return {name, access, queueId: id, roomId: (await desk(roomRoutes.add, {body: {name: room}})).id};
}

async function addKinds(desk: Api, doctors: Station[]): Promise<Kind[]> {
  const queueIds = doctors.map(({queueId}) => queueId);
  const items = STARTER_KEYS.filter(key => !('lab' in STARTER_KINDS[key])).map(starter => ({starter, queueIds}));
  return (await desk(kindRoutes.addStarters, {body: {items}})).items;
}

async function addForm(desk: Api): Promise<string> {
  const fields = [
    {key: 'allergies', label: 'Welche Allergien haben Sie?', type: 'text', required: true},
    {key: 'medicines', label: 'Welche Medikamente nehmen Sie regelmäßig?', type: 'text'},
  ] as const;
  return (await desk(formRoutes.add, {body: {title: 'Vor dem ersten Besuch', fields: [...fields], published: true}}))
    .id;
}

/** Three doctors with weekly schedules and kinds, a walk-in lab and a form, but no patient yet. */
export async function createSamplePractice(url: string, account: Api): Promise<SamplePractice> {
  const {practice, token} = await account(practiceRoutes.create, {
    body: {name: 'Praxis am Stadtpark', country: 'DE', city: 'Hamburg'},
  });
  const desk = withToken(url, token);
  await desk(practiceRoutes.change, {
    body: {address: 'Mühlweg 3\n20095 Hamburg', phone: '040 66969 000', primaryColor: '#0B7A75'},
    shown: {},
  });

  const doctors: Station[] = [];
  for (const [index, plan] of DOCTORS.entries()) doctors.push(await addStation(desk, plan, practice.queues[index]?.id));
  const lab = await addStation(desk, LAB);
  const [kinds, formId] = [await addKinds(desk, doctors), await addForm(desk)];
  const {id, code, timeZone} = practice;
  const town = people();
  return {url, id, code, timeZone, token, desk, doctors, lab, kinds, formId, nextPerson: () => town.next().value};
}
