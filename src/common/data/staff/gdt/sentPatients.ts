import {useEffect, useEffectEvent, useRef} from 'react';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import {identityStore, useGenerations} from '#common/client/identity';
import {gdtInRoutes, type SentPatient} from '#common/contract/gdt';
import {shortName} from '#common/domain/gdt/patient';
import {writeDate} from '#common/domain/input/typed';
import {MINUTE} from '#common/domain/time';
import {useView} from '../../useView';
import {useGdtDesk} from './desk';
import {askForPatient, type Handed} from './outgoing';

/** The latest first. Undefined until the server has answered. */
export function useSentPatients(): SentPatient[] | undefined {
  const {ownName} = useGdtDesk();
  return useView('staff', gdtInRoutes.sent, {query: {ownName}}, {memoryOnly: true}).data?.items;
}

/** Follows something that has succeeded, so its own failure is no news: the patient is just offered for longer. */
export function putAwayWith(id: string | undefined, records: {id: string}[]): void {
  if (!id) return;
  const input = {params: {id}, body: {recordIds: records.map(record => record.id)}};
  void callWhileCurrent('staff', gdtInRoutes.putAway, input, {}).catch(() => {});
}

/** A sent patient as a form shows them. */
export interface Prefill {
  sentPatientId: string;
  name: string;
  birthDate: string;
  phone: string;
  email: string;
}

/** Without a queue it is for a booking. */
const useHandOver = identityStore<{prefill?: Prefill; queueId?: string}>('staff', () => ({}));

export function fillInForm(patient: SentPatient, queueId?: string): void {
  const {id: sentPatientId, birthDate, phone, email} = patient;
  const typed = {birthDate: birthDate ? writeDate(birthDate) : '', phone: phone ?? '', email: email ?? ''};
  useHandOver.setState({queueId, prefill: {sentPatientId, name: shortName(patient), ...typed}});
}

/** For the screen that has this form. */
export function usePrefill(form: 'walkIn' | 'booking', open: (prefill: Prefill, queueId: string) => unknown): void {
  const {prefill, queueId} = useHandOver();
  const isOurs = prefill !== undefined && (form === 'walkIn') === (queueId !== undefined);
  const take = useEffectEvent(() => {
    useHandOver.setState({}, true);
    if (prefill) open(prefill, queueId ?? '');
  });
  useEffect(() => void (isOurs && take()), [isOurs, prefill]);
}

/**
 * While this is mounted, a patient whom the software sends is neither checked in nor queued: they are sent for a
 * filing or a test. Gives the way to ask the software for its open patient.
 */
export function useExpectedPatient(latest: SentPatient | undefined): () => Promise<Handed> {
  const desk = useGdtDesk();
  const {ownName} = desk;
  const state = useRef({
    lastCall: Promise.resolve<unknown>(undefined),
    awaitsAnswer: false,
    generation: useGenerations.getState().staff,
  });

  /** One after the other, so that the last word counts. */
  function say(expected: boolean): Promise<unknown> {
    const own = state.current;
    const send = (): unknown =>
      own.generation === useGenerations.getState().staff &&
      callWhileCurrent('staff', gdtInRoutes.expect, {body: {ownName, expected}}, {});
    return (own.lastCall = own.lastCall.then(send).catch(() => {}));
  }
  const renew = useEffectEvent(() => void say(true));
  // The answer to our question may still come, and must not queue anybody then.
  const end = useEffectEvent(() => void (state.current.awaitsAnswer || say(false)));

  // Each patient who comes ends the server's waiting, and so do a few minutes.
  useEffect(() => {
    state.current.awaitsAnswer = false;
    renew();
    const timer = setInterval(renew, MINUTE);
    return () => clearInterval(timer);
  }, [latest?.id]);
  useEffect(() => () => end(), []);

  return async () => {
    await say(true);
    state.current.awaitsAnswer = true;
    const handed = await askForPatient(desk);
    if (!handed.ok) state.current.awaitsAnswer = false;
    return handed;
  };
}
