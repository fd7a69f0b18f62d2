import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | false;
}

/** A real SMTP server on loopback, which keeps its port over an outage. It knows no address that starts with `gone`. */
export async function startMailServer() {
  const received: ReceivedMail[] = [];
  let port = 0;
  let smtp: SMTPServer;

  async function start() {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) =>
        done(
          address.startsWith('gone')
            ? Object.assign(new Error('No such user'), { responseCode: 550 })
            : undefined,
        ),
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject = '', text = '', html }) => {
          received.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, html });
          done();
        }, done);
      },
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    port = (smtp.server.address() as AddressInfo).port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    mailTo: ({ email }: { email: string }) => received.filter(({ to }) => to === email),
    start,
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}

export const firstLinkIn = (mail: ReceivedMail | undefined) =>
  new URL(/http\S+/.exec(mail?.text ?? '')?.[0] ?? '');
