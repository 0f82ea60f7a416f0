/** What is left of a field's text once `sent` has gone: whatever was typed while that was on its way. */
export const typedSince = (sent: string, now: string): string => (now.startsWith(sent) ? now.slice(sent.length) : now);

/** What follows `key`, if that was the first thing typed after `sent`. */
export const typedAfterKey = (key: string, sent: string, now: string): string | undefined =>
  now.startsWith(sent + key) ? typedSince(sent + key, now) : undefined;

/** `typedSince` for a form: each of `blank`'s fields is blank again, unless it has been changed since. */
export function withoutSent<Values extends object>(sent: Values, now: Values, blank: Partial<Values>): Values {
  const left = (Object.keys(blank) as (keyof Values)[]).map(name => {
    const [before, value] = [sent[name], now[name]];
    if (value === before) return [name, blank[name]];
    return [name, blank[name] === '' ? typedSince(String(before), String(value)) : value];
  });
  return {...now, ...Object.fromEntries(left)} as Values;
}
