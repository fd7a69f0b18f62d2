import { setImmediate } from 'node:timers/promises';
import type { HttpReply, Transfer, Transport } from '@incident/core/device/ports';
import type { InjectOptions } from 'fastify';
import type { Dice } from '../../../bench/support/data';
import type { World } from './world';

export interface Call {
  uid: string;
  request: InjectOptions & { method: 'GET' | 'POST'; url: string };
  /** Absent until the request has reached the server. */
  reply?: HttpReply;
  /** Absent once the device has stopped waiting. */
  caller?: { resolve(reply: HttpReply): void; reject(error: Error): void };
}

const BOUNDARY = 'simulated-boundary';

export function multipartRequest(url: string, fields: object, file: Uint8Array): Call['request'] {
  const start = (name: string, rest = '') =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${rest}\r\n\r\n`;
  const text = Object.entries(fields).map(([name, value]) => `${start(name)}${value}\r\n`);
  const head = text.join('') + start('file', '; filename="photo.jpg"');
  const payload = Buffer.concat([Buffer.from(head), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
  return {
    method: 'POST',
    url,
    payload,
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
  };
}

/** Holds every request and reply until the dice let it through, lose it or double it. */
export class Network {
  private readonly calls: Call[] = [];
  /** Requests that their device has given up on. They may still arrive, much later. */
  private readonly strays: Call[] = [];

  constructor(
    private readonly world: World,
    private readonly dice: Dice,
    /** Puts copies of a request to the server at the same moment, and gives the first one's reply. */
    private readonly serve: (call: Call, copies: number) => Promise<HttpReply>,
  ) {}

  get isIdle(): boolean {
    return this.calls.length === 0;
  }

  transportFor(uid: string, token: string, isOffline: () => boolean): Transport {
    const call = (request: Call['request'], { signal }: Transfer) =>
      new Promise<HttpReply>((resolve, reject) => {
        if (isOffline()) return reject(new Error('No network'));
        const headers = { ...request.headers, authorization: `Bearer ${token}` };
        const pending: Call = { uid, request: { ...request, headers }, caller: { resolve, reject } };
        signal.addEventListener('abort', () => this.hangUp(pending));
        this.calls.push(pending);
      });
    const post = (url: string, type: string, payload: string | Buffer, transfer: Transfer) =>
      call({ method: 'POST', url, payload, headers: { 'content-type': type } }, transfer);
    return {
      // The waiting is done here: a held pull is one that the dice have not picked yet.
      get: (path, transfer) => call({ method: 'GET', url: path.replace(/&wait=\d+/, '') }, transfer),
      post: (path, json, transfer) => post(path, 'application/json', json, transfer),
      upload: (file, transfer) => call(multipartRequest('/media', file, this.world.photo), transfer),
    };
  }

  private hangUp(call: Call) {
    call.caller?.reject(new Error('No answer'));
    call.caller = undefined;
    if (!this.calls.includes(call)) return;
    this.calls.splice(this.calls.indexOf(call), 1);
    if (!call.reply && call.request.method === 'POST') this.strays.push(call);
  }

  private answer(call: Call) {
    this.calls.splice(this.calls.indexOf(call), 1);
    call.caller?.resolve(call.reply!);
  }

  /** Moves one request or reply along, badly `faultPercent` of the time. */
  async step(faultPercent: number) {
    const { dice } = this;
    if (this.strays.length && dice.chance(10)) await this.deliverStray();
    const call = dice.pick(this.calls) as Call | undefined;
    if (!call) return;
    if (dice.chance(faultPercent)) {
      if (call.reply || dice.chance(50)) this.hangUp(call);
      else call.reply = await this.serve(call, 2);
    } else if (call.reply) {
      this.answer(call);
    } else {
      call.reply = await this.serve(call, 1);
      if (dice.chance(60)) this.answer(call);
    }
    await setImmediate();
  }

  private async deliverStray() {
    const [stray] = this.strays.splice(this.dice.between(0, this.strays.length - 1), 1);
    if (this.dice.chance(50)) await this.serve(stray!, 1);
  }

  /** Lets everything through, and whatever follows from it. */
  async drain() {
    while (this.strays.length) await this.deliverStray();
    await setImmediate();
    for (let steps = 0; !this.isIdle; steps++) {
      if (steps > 5000) throw new Error('The devices never stop talking');
      await this.step(0);
    }
  }
}
