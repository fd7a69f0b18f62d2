import { NEXT_CURSOR_HEADER } from '../sync/protocol';
import type { HttpReply } from './ports';

export function parsedIfJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** The body is read when it is first asked for, so that the request for the next page can leave before that. */
export function replyOf(status: number, headers: Record<string, unknown>, readText: () => string): HttpReply {
  let text: string | undefined;
  let body: unknown;
  return {
    status,
    nextCursor: headers[NEXT_CURSOR_HEADER] as string | undefined,
    get text() {
      return (text ??= readText());
    },
    get body() {
      return (body ??= parsedIfJson(this.text!));
    },
  };
}
