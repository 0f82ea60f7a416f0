/** Stops a command with one line that tells the operator what to do. */
export class SetupError extends Error {}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message || String((error as NodeJS.ErrnoException).code) : String(error);
