import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

/** A database error's other properties can quote a row, and so an incident's text. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack } = error as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export const createLog = ({ LOG_LEVEL }: Settings): Logger =>
  pino({ level: LOG_LEVEL, serializers: { err: describeError } });
