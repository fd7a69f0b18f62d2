import path from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from './operatorError';
import { packagePath } from './packagePath';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = address(/^https?$/, 'https://example.com').transform((url) => url.replace(/\/+$/, ''));
const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((given) => path.resolve(given));
const oneOf = <const Values extends readonly [string, ...string[]]>(...values: Values) =>
  z.enum(values, `must be one of ${values.join(', ')}`);
const commaList = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
const isProxy = (text: string) =>
  ['loopback', 'uniquelocal'].includes(text) ||
  (ipaddr.isValidCIDR(text) && !text.endsWith('/0')) ||
  ipaddr.IPv4.isValidFourPartDecimal(text) ||
  ipaddr.IPv6.isValid(text);
const countRule = 'must be a whole number from 1 to 1000000000';
const count = (fallback: number) =>
  z.coerce.number(countRule).int(countRule).min(1, countRule).max(1e9, countRule).default(fallback);
const portRule = 'must be a whole number from 0 to 65535';
const s3Rule = 'must be set, since another S3_ setting is';

const general = z.object({
  PORT: z.coerce
    .number(portRule)
    .int(portRule)
    .min(0, portRule)
    .max(65535, portRule)
    .default(8080)
    .describe('where to listen (8080)'),
  HOST: z.string().default('127.0.0.1').describe('the interface to listen on (127.0.0.1)'),
  PUBLIC_URL: webAddress.optional().describe('the address that users open; the base of links'),
  DATA_DIR: folder('./data').describe('the embedded database and the media (./data)'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database')
    .optional()
    .describe('PostgreSQL in place of the embedded database'),
  TRUST_PROXY: commaList
    .refine(
      (list) => list.every(isProxy),
      'must list addresses, ranges such as 10.0.0.0/8, loopback or uniquelocal',
    )
    .default([])
    .describe('the reverse proxies whose X-Forwarded-For counts'),
  NEW_ORGANISATIONS: oneOf('open', 'closed')
    .default('open')
    .describe('open, or closed for invites only (open)'),
  ORGANISATIONS_PER_DAY: count(1000).describe('how many may start in a day (1000)'),
  SECRETS_KEY: z
    .string()
    .min(32, 'must be at least 32 characters, as from openssl rand -hex 32')
    .optional()
    .describe('encrypts stored authenticator and webhook secrets'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host')
    .optional()
    .describe('the mail server'),
  MAIL_FROM: z.string().optional().describe('the sender of mail'),
  MAIL_PER_DAY: count(2000).describe('the mails a day that new organisations share (2000)'),
  WEATHER_URL: webAddress.optional().describe('your Open-Meteo'),
  GEOCODER_URL: webAddress.optional().describe('your Nominatim or Photon'),
  WEBHOOK_ALLOWED_HOSTS: commaList.default([]).describe('private hosts that webhooks may reach'),
  LOG_LEVEL: oneOf('silent', 'error', 'warn', 'info', 'debug')
    .default('info')
    .describe('silent, error, warn, info or debug (info)'),
  WEB_DIR: folder(packagePath('dist/web')).describe('another build of the web app'),
});

const s3 = z.object({
  S3_ENDPOINT: z.string(s3Rule).pipe(webAddress).describe('object storage in place of the media folder'),
  S3_BUCKET: z.string(s3Rule).describe('its bucket, which must exist'),
  S3_ACCESS_KEY_ID: z.string(s3Rule).describe('its key'),
  S3_SECRET_ACCESS_KEY: z.string(s3Rule).describe("that key's secret"),
  S3_REGION: z.string().default('us-east-1').describe('its region (us-east-1)'),
  S3_PREFIX: z.string().default('').describe('put before the name of every file'),
  S3_ADDRESSING: oneOf('path', 'virtual').default('path').describe('path, or virtual for bucket.host (path)'),
});

export type S3Settings = z.output<typeof s3>;
export type Settings = z.output<typeof general> & { s3?: S3Settings };
export type Environment = Record<string, string | undefined>;

/** The message never holds a value, which may be a password. */
function parse<Schema extends z.ZodType>(schema: Schema, given: Environment): z.output<Schema> {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues.map((issue) => `Setting ${issue.path.join('.')}: ${issue.message}.`).join(' '),
  );
}

/** An empty variable counts as unset, as compose files and service managers often pass them. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const usesS3 = Object.keys(s3.shape).some((name) => name in given);
  return { ...parse(general, given), s3: usesS3 ? parse(s3, given) : undefined };
}

export const settingsHelp = () =>
  Object.entries({ ...general.shape, ...s3.shape })
    .map(([name, { description }]) => `  ${name.padEnd(23)}${description}`)
    .join('\n');
