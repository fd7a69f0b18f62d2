import type { MailFault, MailOutcome } from '@incident/core/mail/outcome';
import type { JobKind } from '../jobs/job';
import type { Attempt } from '../jobs/queue';
import type { Services } from '../services';
import { allowanceFor } from './allowance';
import { noteAttempt } from './failures';

/** Plain text only, so that what users typed can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The address is not a member's. */
  toOutsider?: true;
}

/** The fields that nodemailer adds to an error. */
interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

interface Failure {
  fault: MailFault;
  error: SmtpError;
}

/** These outlast an outage of about three days. */
const retryAfterSeconds = [5, 30, 120, 600, 1800, 3600, ...Array<number>(18).fill(4 * 3600)];

async function handOver({ settings, publicUrl }: Services, mail: Mail, jobId: string): Promise<undefined> {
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

function isFinal({ fault, error }: Failure): boolean {
  // Left waiting, a stranger's mails would use up tomorrow too.
  if (fault === 'limit_reached') return true;
  // Any other refusal may be a setting that the operator can still mend.
  return fault === 'address_refused' && (error.responseCode ?? 0) >= 500;
}

async function tryToSend(
  services: Services,
  mail: Mail,
  { jobId, orgId }: Attempt,
): Promise<Failure | undefined> {
  const allowance = await allowanceFor(services, orgId, mail.toOutsider);
  if (allowance?.isUsedUp) return { fault: 'limit_reached', error: new Error('MAIL_PER_DAY is reached') };
  const failure = await handOver(services, mail, jobId).catch((error: SmtpError) => ({
    fault: faultOf(error),
    error,
  }));
  // An outage must not use up the day.
  if (!failure || failure.fault === 'address_refused') await allowance?.spend();
  return failure;
}

/** One attempt by a mail job. It throws when the job must run again. */
export async function attemptMail(
  services: Services,
  mail: Mail,
  attempt: Attempt,
  keepOutcome?: (outcome: MailOutcome) => Promise<unknown>,
): Promise<void> {
  const failure = await tryToSend(services, mail, attempt);
  await noteAttempt(services, attempt.orgId, failure?.fault);
  if (!failure) return void (await keepOutcome?.({ state: 'sent' }));
  const { fault, error } = failure;
  const givesUp = isFinal(failure) || attempt.number > retryAfterSeconds.length;
  await keepOutcome?.({ state: givesUp ? 'failed' : 'waiting', fault });
  if (!givesUp) throw error;
  services.log.warn({ job: attempt.jobId, fault, responseCode: error.responseCode }, 'mail given up');
}

/** Enqueue it only when `settings.SMTP_URL` is set, and with its `orgId`, so that Admin hears of a failure. */
export const mailJob: JobKind<Mail> = {
  name: 'mail',
  retryAfterSeconds,
  concurrency: 4,
  takesTurns: true,
  run: attemptMail,
};
