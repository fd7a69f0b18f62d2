/** A fault that the operator can mend. The command line prints its message as one line, with no stack. */
export class OperatorError extends Error {}

/** Why something failed, in one line. A refused connection to a name with several addresses has only a code. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return (message || code || String(error)).replace(/\s+/g, ' ').replace(/\.$/, '');
}

/** For `catch`: says what could not be done, and why. */
export const explainAs =
  (what: string) =>
  (error: unknown): never => {
    throw error instanceof OperatorError ? error : new OperatorError(`${what}: ${reasonOf(error)}.`);
  };
