import type {Fields} from './useFields';

/** Checks a form and shows its problems without sending it, for where a question or the outbox comes first. */
export async function checkFields<Values, Valid>(fields: Fields<Values, Valid>): Promise<Valid | undefined> {
  const outcome = await fields.submit(async valid => ({ok: true, answer: valid}));
  return outcome?.ok ? outcome.answer : undefined;
}
