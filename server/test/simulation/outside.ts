import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createTransport } from 'nodemailer';

export interface SentMail {
  to: string;
  text: string;
}

/** Keeps what the server sends out. Webhooks arrive over loopback; mail is taken from nodemailer, as SMTP is slow. */
export async function startOutside() {
  const calls: string[] = [];
  const mails: SentMail[] = [];
  const receiver = createServer(async (request, response) => {
    calls.push(await text(request));
    response.end();
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(receiver.address() as AddressInfo).port}`;

  const mailer = Object.getPrototypeOf(createTransport({ jsonTransport: true }));
  const { sendMail } = mailer;
  mailer.sendMail = async (mail: { to: { address: string } }) =>
    void mails.push({ to: mail.to.address, text: JSON.stringify(mail) });

  return {
    calls,
    mails,
    hookUrl: `http://${host}/hook`,
    env: { SMTP_URL: `smtp://${host}`, WEBHOOK_ALLOWED_HOSTS: host },
    close() {
      mailer.sendMail = sendMail;
      receiver.close().closeAllConnections();
    },
  };
}
