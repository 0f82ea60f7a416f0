import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {deskRoutes} from '#common/contract/desk';
import {ticketRoutes} from '#common/contract/tickets';
import {SECOND} from '#common/domain/time';
import {newPatient} from './api';
import {nextPerson} from './people';
import type {SamplePractice} from './samplePractice';

const WAITING_AT_FIRST = 4;

const about = (seconds: number): Promise<void> => sleep(seconds * SECOND * (0.7 + 0.6 * Math.random()));

/** Whoever watches may work the board too, so a step can be refused; the morning goes on. */
async function forever(step: () => Promise<unknown>, pause: number): Promise<never> {
  for (;;) {
    await step().catch(() => {});
    await about(pause);
  }
}

async function arrive({url, desk}: SamplePractice, queueId: string): Promise<void> {
  const {name, language} = nextPerson();
  const isWalkIn = Math.random() < 0.3;
  await (isWalkIn ? desk : newPatient(url, language))(ticketRoutes.join, {body: {queueId, patientName: name}});
}

/** Has phoned, and has only SMS. The numbers are from the range that is set aside for films. */
async function takeCall({desk}: SamplePractice, queueId: string): Promise<void> {
  const phone = `0171 39200${String(randomInt(100)).padStart(2, '0')}`;
  const body = {queueId, patientName: nextPerson().name, phone, presence: 'home', travelMinutes: 2} as const;
  await desk(ticketRoutes.join, {body});
}

async function seeNext({desk}: SamplePractice, queueId: string, roomId: string): Promise<void> {
  const {id} = await desk(deskRoutes.callNext, {params: {id: queueId}, body: {roomId}});
  await about(10);
  await desk(ticketRoutes.change, {params: {id}, body: {state: 'in_room'}});
  await about(45);
  await desk(ticketRoutes.change, {params: {id}, body: {state: 'done'}});
}

export async function playMorning(practice: SamplePractice): Promise<void> {
  for (const {queueId, roomId} of practice.doctors) {
    for (let waiting = 0; waiting < WAITING_AT_FIRST; waiting++) await arrive(practice, queueId);
    void forever(() => arrive(practice, queueId), 75);
    void forever(() => takeCall(practice, queueId), 360);
    void forever(() => seeNext(practice, queueId, roomId), 5);
  }
}
