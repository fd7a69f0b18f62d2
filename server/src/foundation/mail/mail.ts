import type { MailFault, MailOutcome } from '@incident/core/mail/outcome';
import type { JobKind } from '../jobs/job';
import type { Attempt } from '../jobs/queue';
import type { Services } from '../services';
import { noteAttempt } from './failures';

/** Plain text only, so that what users typed can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The fields that nodemailer adds to an error. */
interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** These outlast an outage of about three days. */
const retryAfterSeconds = [5, 30, 120, 600, 1800, 3600, ...Array<number>(18).fill(4 * 3600)];

async function handOver({ settings, publicUrl }: Services, mail: Mail, jobId: string) {
  if (!settings.SMTP_URL) throw new Error('SMTP_URL is not set');
  const { createTransport } = await import('nodemailer');
  const host = new URL(publicUrl()).hostname;
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  });
  await transport.sendMail({
    from: settings.MAIL_FROM ?? `no-reply@${host}`,
    to: { name: '', address: mail.to },
    subject: mail.subject,
    text: mail.text,
    // A repeat after a crash carries the same id, so that mail programs show it once.
    messageId: `<${encodeURIComponent(jobId)}@${host}>`,
  });
}

function faultOf({ code, command }: SmtpError): MailFault {
  if (code === 'EAUTH') return 'login_refused';
  if (command === 'RCPT TO') return 'address_refused';
  return code === 'EENVELOPE' || code === 'EMESSAGE' ? 'mail_refused' : 'unreachable';
}

function outcomeOf(error: SmtpError | undefined, attempt: Attempt): MailOutcome {
  if (!error) return { state: 'sent' };
  const fault = faultOf(error);
  // Any other refusal may be a setting that the operator can still mend.
  const isFinal = fault === 'address_refused' && (error.responseCode ?? 0) >= 500;
  return { state: isFinal || attempt.number > retryAfterSeconds.length ? 'failed' : 'waiting', fault };
}

/** One attempt by a mail job. It throws when the job must run again. */
export async function attemptMail(
  services: Services,
  mail: Mail,
  attempt: Attempt,
  keepOutcome?: (outcome: MailOutcome) => Promise<unknown>,
): Promise<void> {
  const error = await handOver(services, mail, attempt.jobId).then(
    () => undefined,
    (failure: SmtpError) => failure,
  );
  const outcome = outcomeOf(error, attempt);
  await noteAttempt(services, attempt.jobId, outcome.fault);
  await keepOutcome?.(outcome);
  if (outcome.state === 'waiting') throw error;
  if (error) {
    const details = { job: attempt.jobId, fault: outcome.fault, responseCode: error.responseCode };
    services.log.warn(details, 'mail given up');
  }
}

/** Enqueue it only when `settings.SMTP_URL` is set, and with its `orgId`, so that Admin hears of a failure. */
export const mailJob: JobKind<Mail> = { name: 'mail', retryAfterSeconds, concurrency: 4, run: attemptMail };
