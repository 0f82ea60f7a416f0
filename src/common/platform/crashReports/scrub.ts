export interface Frame {
  file?: string;
  method?: string;
  line?: number;
  column?: number;
}

export interface Crash {
  name?: string;
  message?: string;
  frames: Frame[];
}

export const WITHHELD = '(message withheld)';

const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;
const FUNCTION_NAME = /^[\w$.<>]{1,80}$/;
/** A page's own address may hold a token, so a frame must lie in one of our scripts. */
const OUR_SCRIPT = /(\/assets\/[\w.-]+\.js|\bindex\.android\.bundle|\bmain\.jsbundle)$/;
/** Any other message may quote what somebody typed. */
const SAFE_MESSAGES = [
  /^(GET|POST|PUT|PATCH|DELETE) (\/[a-z.-]+|\/:[a-zA-Z]+)+ answered \d{3}$/,
  /^Minified React error #\d+/,
];

const allowed = (text: string | undefined, pattern: RegExp): string | undefined => pattern.exec(text ?? '')?.[0];

/** Builds a new report from the few things that cannot name a person: the kind of error, and where in our code. */
export function scrub({name, message, frames}: Crash): Required<Crash> {
  return {
    name: allowed(name, ERROR_NAME) ?? 'Error',
    message: SAFE_MESSAGES.map(pattern => allowed(message, pattern)).find(Boolean) ?? WITHHELD,
    frames: frames.flatMap(({file, method, line, column}) => {
      const script = allowed(file, OUR_SCRIPT);
      return script ? [{file: script, method: allowed(method, FUNCTION_NAME), line, column}] : [];
    }),
  };
}
