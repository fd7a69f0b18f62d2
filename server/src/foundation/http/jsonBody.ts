import { transcode } from 'node:buffer';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { Refusal } from '@incident/core/problems';
import { syncLimits } from '@incident/core/sync/protocol';
import type { FastifyRequest } from 'fastify';
import type { Api } from './api';

/** The index of the quote that ends the string which opens at `start`, or the end of the text. */
function endOfString(json: string, start: number): number {
  for (let end = json.indexOf('"', start + 1); end >= 0; end = json.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (json[end - 1 - backslashes] === '\\') backslashes++;
    if (backslashes % 2 === 0) return end;
  }
  return json.length;
}

/** Judged on the text, because parsing megabytes of brackets would stall the server for seconds. */
function isDeeperThan(levels: number, json: string): boolean {
  let depth = 0;
  for (let index = 0; index < json.length && depth <= levels; index++) {
    const character = json[index];
    if (character === '"') index = endOfString(json, index);
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
  }
  return depth > levels;
}

const inflaters = new Map([
  ['gzip', gunzipSync],
  ['br', brotliDecompressSync],
]);

/** A compressed body has the route's limit twice: as it is sent, and as it is read. */
function textOf({ headers, routeOptions }: FastifyRequest, sent: Buffer): string | Refusal {
  const inflate = inflaters.get(headers['content-encoding'] ?? '');
  try {
    const bytes = inflate?.(sent, { maxOutputLength: routeOptions.bodyLimit, chunkSize: 256 * 1024 }) ?? sent;
    // Five times as fast as `toString`, which would also pass other encodings on with their accents lost.
    return transcode(bytes, 'utf8', 'utf16le').toString('utf16le');
  } catch (error) {
    return new Refusal(
      (error as { code?: string }).code === 'ERR_BUFFER_TOO_LARGE' ? 'too_large' : 'malformed',
    );
  }
}

/** Fastify's parser, with a limit on nesting. Clients often label an empty body as JSON, so that is no body. */
export function parseJsonBodies(api: Api) {
  const parse = api.getDefaultJsonParser('error', 'error');
  const max = syncLimits.nesting;
  api.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, sent, done) => {
    const json = textOf(request, sent);
    if (json instanceof Refusal) done(json);
    else if (!json) done(null, undefined);
    else if (isDeeperThan(max, json)) done(new Refusal('too_deep', { params: { max } }));
    else void parse(request, json, done);
  });
}
