import type {ApiProblem} from '#common/client/ApiProblem';
import type {FieldProblem} from '#common/contract/problems';
import {useTranslations} from '#common/i18n';

/** Our own words for a code; never the code itself or the server's English. */
function wordsFor(code: string, values: ApiProblem['details'], otherwise: string): string {
  const {problem} = useTranslations.getState();
  return problem(code, values) ?? problem(otherwise) ?? '';
}

/** Codes that have other words for a wait of more than a few minutes. */
const LONG_WAITS: Record<string, {minutes: string; hours: string}> = {
  too_many_requests: {minutes: 'wait_minutes', hours: 'wait_hours'},
  second_factor_paused: {minutes: 'second_factor_paused', hours: 'second_factor_paused_hours'},
};

export function problemText({code, details}: ApiProblem): string {
  const minutes = Math.ceil(Number(details?.retryAfter ?? 0) / 60);
  const long = minutes > 5 && LONG_WAITS[code]?.[minutes > 90 ? 'hours' : 'minutes'];
  return long ? wordsFor(long, {minutes, hours: Math.ceil(minutes / 60)}, code) : wordsFor(code, details, 'unknown');
}

export const fieldProblemText = ({code, limit}: FieldProblem): string =>
  wordsFor(code, limit === undefined ? undefined : {limit}, 'invalid');
