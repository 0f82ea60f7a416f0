import {pino, type DestinationStream, type Logger} from 'pino';

export type Log = Logger;

/** A message may quote a patient's input or a row's values, so only the kind of error and its place are kept. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return {type: typeof error};
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).split('\n');
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    stack: frames?.filter(frame => frame.startsWith('    at ')).map(frame => frame.trim()),
  };
}

/** Log an error as `{task, err}` with a fixed text. */
export function createLog(level: string, destination: DestinationStream = process.stdout): Log {
  return pino({level, serializers: {err: withoutMessage}}, destination);
}
