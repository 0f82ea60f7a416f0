import type {AnswerFor} from '#common/client/call';
import {serverNow} from '#common/client/connection';
import {onIdentityEnd} from '#common/client/identity';
import {deskRoutes} from '#common/contract/desk';
import type {Input, Route} from '#common/contract/route';
import {act, type ActionOptions, type Outcome} from '#common/data/useAction';
import {toast} from '#common/overlays';
import {t} from '../shared/ticketTexts';
import {useDesk, type Step} from './deskState';

const MOST_STEPS = 20;

export {t};

/** Shows a press at once, until it is answered. */
export async function whilePending(id: string, work: () => Promise<unknown>): Promise<void> {
  useDesk.setState(({pending}) => ({pending: [...pending, id]}));
  await work().finally(() => useDesk.setState(({pending}) => ({pending: pending.filter(other => other !== id)})));
}

type Answer = Outcome<unknown> | undefined;

let latestUnanswered: Promise<Answer> | undefined;
onIdentityEnd('staff', () => (latestUnanswered = undefined));

/** Wraps a write that can be undone, so that an Undo pressed before its answer waits for it. */
export function trackForUndo<Its extends Answer>(answer: Promise<Its>): Promise<Its> {
  latestUnanswered = answer;
  void answer.then(() => latestUnanswered === answer && (latestUnanswered = undefined));
  return answer;
}

export const ask = <R extends Route>(
  route: R,
  input: Input<R>,
  options?: ActionOptions,
): Promise<Outcome<AnswerFor<'staff', R>>> =>
  // After a lost answer, nothing looks busy any more.
  trackForUndo(act('staff', route, input, {...options, onDoubt: () => useDesk.setState({pending: []})}));

/** The live board may show an action before its answer arrives. Undo then means that action, not the one before. */
export async function undoLast(): Promise<void> {
  if (!latestUnanswered || (await latestUnanswered)?.ok) await undoStep(useDesk.getState().steps.at(-1));
}

async function undoStep(step: Step | undefined): Promise<void> {
  if (await step?.undo()) useDesk.setState(({steps}) => ({steps: steps.filter(other => other !== step)}));
}

/** Shows a toast with Undo, and adds the action to this desk's undo history. */
export function offerUndo(text: string, reverse: () => Promise<Outcome<unknown>>): void {
  const step: Step = {
    text,
    madeAt: serverNow(),
    async undo() {
      const outcome = await reverse();
      if (outcome.ok) toast(t('board.undone', {text}));
      return outcome.ok || !outcome.problem.isTransient;
    },
  };
  useDesk.setState(({steps}) => ({steps: [...steps, step].slice(-MOST_STEPS)}));
  toast(text, {action: {label: t('board.undo'), onPress: () => void undoStep(step)}});
}

/** `offerUndo` for the actions that the server itself can take back. */
export function offerServerUndo<Body extends {undoId: string | null}>(
  outcome: Outcome<Body> | undefined,
  describe: (answer: Body) => string,
): outcome is Extract<Outcome<Body>, {ok: true}> {
  if (!outcome?.ok) return false;
  const {undoId: id} = outcome.answer;
  if (id === null) toast(describe(outcome.answer));
  else offerUndo(describe(outcome.answer), () => act('staff', deskRoutes.undo, {params: {id}}));
  return true;
}
