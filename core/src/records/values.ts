import { z } from 'zod';
import { problem, Refusal, type Problem, type ProblemCode } from '../problems';
import { isTimeZone } from '../time/calendar';

/** Makes a zod check fail with an entry of the error catalogue. */
export function failWith(payload: z.core.ParsePayload, code: ProblemCode, params?: Problem['params']): void {
  payload.issues.push({ code: 'custom', input: payload.value, message: code, params: { code, params } });
}

// oxlint-disable-next-line no-control-regex
const unusual = /[\0\v\f\uD800-\uDFFF]/;

/** Word writes a line break as a vertical tab, and a page break as a form feed. */
export const withLineBreaks = (value: string, lineBreak = '\n') => value.replace(/[\v\f]/g, lineBreak);

/** PostgreSQL refuses NUL, and a lone surrogate cannot be written as UTF-8. */
function clean(value: string): string {
  if (!unusual.test(value)) return value.trim();
  const text = withLineBreaks(value.replaceAll('\u0000', '')).trim();
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (found) =>
    found.length === 2 ? found : '\uFFFD',
  );
}

export function codePointCount(value: string): number {
  return value.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
}

/** Trimmed text. Limits count code points, so an emoji is one character. */
export function text(max: number, min = 0) {
  return z
    .string()
    .overwrite(clean)
    .check((payload) => {
      // A code point takes one or two units, so most texts need no counting.
      if (payload.value.length <= max && payload.value.length >= 2 * min) return;
      const length = codePointCount(payload.value);
      if (length > max) failWith(payload, 'too_long', { max, length });
      else if (length < min) failWith(payload, length ? 'too_short' : 'required', { min });
    })
    .meta({ minLength: min, maxLength: max });
}

export const textLimits = { title: 120, description: 5000, message: 2000, name: 120, address: 300 } as const;
export const title = text(textLimits.title, 3);
export const description = text(textLimits.description);
export const name = text(textLimits.name, 1);
export const id = z.guid();
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
/** The radius of a position, in whole metres. */
export const accuracy = z.int().min(1).max(20_000_000);
export const timeZone = z.string().max(64).refine(isTimeZone);

function inOurEra(payload: z.core.ParsePayload<string>): void {
  if (payload.value < '1900' || payload.value >= '2200') failWith(payload, 'invalid_date');
}

export const month = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);
export const day = z.iso.date().check(inOurEra);

/** As `toISOString` writes it, which is how nearly every instant arrives. */
export const inUtc = (value: string) =>
  value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString();

/** An ISO 8601 instant with seconds and an offset, stored in UTC so that instants sort as text. */
export const instant = z.iso.datetime({ offset: true, abort: true }).overwrite(inUtc).check(inOurEra);

export const mediaPath = z.string().regex(/^media\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i);
export const photoLimits = { count: 10, bytes: 10 * 1024 * 1024, pixels: 1600, megapixels: 210 } as const;
export const photoList = { item: mediaPath, max: photoLimits.count, whenFull: 'too_many_photos' } as const;

/** The catalogue's entry for what zod found. Parse with `reportInput`, so that an absent value reads "required". */
export function problemFromIssue(
  issue: z.core.$ZodIssue,
  field = issue.path.join('.') || undefined,
): Problem {
  const at = (code: ProblemCode, params?: Problem['params']) => problem(code, { field, params });
  if (issue.code === 'custom' && issue.params?.code) return at(issue.params.code, issue.params.params);
  if ('input' in issue && (issue.input == null || issue.input === '')) return at('required');
  switch (issue.code) {
    case 'too_small':
      return at(issue.origin === 'string' ? 'too_short' : 'too_small', { min: Number(issue.minimum) });
    case 'too_big': {
      const max = Number(issue.maximum);
      if (typeof issue.input === 'string') return at('too_long', { max, length: issue.input.length });
      return at(issue.origin === 'array' ? 'too_many' : 'too_big', { max });
    }
    case 'invalid_format':
      if (issue.format === 'email') return at('invalid_email');
      return at(issue.format.startsWith('date') ? 'invalid_date' : 'invalid');
    case 'unrecognized_keys':
      return at('unknown_field', { name: issue.keys.join(', ').slice(0, 100) });
    default:
      return at('invalid');
  }
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, value: unknown, field?: string): Value {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  // Passing options slows zod down, so only a failure pays for them.
  const [issue] = schema.safeParse(value, { reportInput: true }).error?.issues ?? [];
  throw new Refusal(issue ? problemFromIssue(issue, field) : problem('invalid', { field }));
}
