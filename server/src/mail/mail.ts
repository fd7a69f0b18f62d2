import type { JobKind } from '../jobs/job';

/** Plain text only, so that what users typed can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Enqueue it only when `settings.SMTP_URL` is set. The retries outlast an outage of about three days. */
export const mailJob: JobKind<Mail> = {
  name: 'mail',
  retryAfterSeconds: [5, 30, 120, 600, 1800, 3600, ...Array<number>(18).fill(4 * 3600)],
  concurrency: 4,

  async run({ settings, publicUrl, log }, mail, { jobId }) {
    if (!settings.SMTP_URL) throw new Error('SMTP_URL is not set');
    const { createTransport } = await import('nodemailer');
    const host = new URL(publicUrl()).hostname;
    const transport = createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: 15_000,
      greetingTimeout: 15_000,
      socketTimeout: 30_000,
    });
    try {
      await transport.sendMail({
        from: settings.MAIL_FROM ?? `no-reply@${host}`,
        to: { name: '', address: mail.to },
        subject: mail.subject,
        text: mail.text,
        // A repeat after a crash carries the same id, so that mail programs show it once.
        messageId: `<${encodeURIComponent(jobId)}@${host}>`,
      });
    } catch (error) {
      const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
      if (command !== 'RCPT TO' || responseCode < 500) throw error;
      log.warn({ job: jobId, responseCode }, 'the mail server refused the recipient');
    }
  },
};
