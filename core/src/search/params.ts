import { z } from 'zod';

/** A filter is kept as flat strings, so that a URL, a query string and a screen hold the same thing. */
export type FilterParams = Record<string, string | undefined>;

export function splitList(list: string | undefined): string[] {
  return list ? list.split(',') : [];
}

export function joinList(values: readonly string[]): string | undefined {
  return values.join(',') || undefined;
}

/** One or more of `values`, separated by commas. */
export function listParam(values: readonly string[]) {
  const one = `(${values.join('|')})`;
  return z
    .string()
    .max(200)
    .regex(new RegExp(`^${one}(,${one})*$`))
    .describe(`One or more of ${values.join(', ')}, separated by commas`);
}

export const flagParam = z.enum(['true', 'false']);

/** For a URL that someone mistyped or cut short: what cannot be read is left out, and the rest applies. */
export function readParams<Shape extends Record<string, z.ZodType>>(
  schema: z.ZodObject<Shape>,
  params: object | undefined,
): Partial<z.output<z.ZodObject<Shape>>> {
  const readable = Object.entries(schema.shape).flatMap(([name, param]) => {
    const { data } = param.safeParse((params as FilterParams | undefined)?.[name]);
    return data ? [[name, data]] : [];
  });
  return Object.fromEntries(readable);
}

export type Test<R> = (record: R) => boolean;

/** Passes what every given test passes. A filter that is not set gives no test. */
export function allOf<R>(tests: readonly (Test<R> | false | '' | undefined)[]): Test<R> {
  const given = tests.filter((test) => typeof test === 'function');
  return (record) => given.every((test) => test(record));
}

export function isOneOf<R>(list: string | undefined, valueOf: (record: R) => string | undefined) {
  const wanted = new Set<string | undefined>(splitList(list));
  return wanted.size > 0 && ((record: R) => wanted.has(valueOf(record)));
}
