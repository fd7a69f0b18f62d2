import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

/** Libraries quote their input in their messages: a piece of JSON, a column's value, a link, a recipient. */
function withoutQuotations(message: string): string {
  return message
    .slice(0, 1000)
    .replace(/"[^]*"/, '"…"')
    .replace(/https?:\/\/\S+/g, '[address]')
    .replace(/\S+@\S+/g, '[e-mail]');
}

/** A database error's other properties can quote a row, and so an incident's text. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: withoutQuotations(String(error)) };
  const { name, message, code, stack = '' } = error as NodeJS.ErrnoException;
  const frames = stack.replace(message, '').split('\n');
  return {
    name,
    message: withoutQuotations(message),
    code,
    stack: frames.filter((line) => /^\s+at /.test(line)).join('\n'),
  };
}

/** One JSON object per line, on standard output. */
export const createLog = ({ LOG_LEVEL }: Settings): Logger =>
  pino({
    level: LOG_LEVEL,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeError, msg: (message) => withoutQuotations(String(message)) },
    // Fastify attaches these to some of its warnings, and they hold the address.
    redact: { paths: ['req', 'res'], remove: true },
  });
