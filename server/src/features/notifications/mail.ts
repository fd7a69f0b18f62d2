import { isWanted, type AddressedPush } from '@incident/core/notifications/audience';
import { pathOf } from '@incident/core/notifications/pushService';
import { headlineOf } from '@incident/core/notifications/text';
import { isPressing } from '@incident/core/records/alert';
import { translator } from '@incident/core/text/translate';
import type { JobKind } from '../../foundation/jobs/job';
import { mailJob, type Mail } from '../../foundation/mail/mail';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { WorkingSet } from '../../foundation/records/workingSet';
import type { Services } from '../../foundation/services';

type Waiting = AddressedPush & { orgId: string };

/** A number and a link, and nothing that anyone typed: a title alone can tell of an injury. */
function compose({ db, publicUrl }: Services, push: Waiting): Promise<Mail | undefined> {
  return new WorkingSet(db, push.orgId).loadAndRead((records) => {
    const { email, language = 'en' } = records.get('member', push.recipientUid) ?? {};
    if (!email || !isWanted(push, records)) return undefined;
    const t = translator('notificationMail', language);
    const headline = headlineOf(push, language);
    const number = push.incidentId && records.get('incident', push.incidentId)?.number;
    const subject = number ? t('subject', { headline, number }) : headline;
    const links = { url: publicUrl() + pathOf(push), settingsUrl: `${publicUrl()}/settings` };
    return { to: email, subject, text: t(isPressing(push) ? 'urgentBody' : 'body', { subject, ...links }) };
  });
}

/** Worded when it is sent, so that nothing goes to someone who lost access during an outage. */
export const notificationMailJob: JobKind<Waiting> = {
  ...mailJob,
  name: 'notification mail',
  async run(services, push, attempt) {
    const mail = await compose(services, push);
    if (mail) await mailJob.run(services, mail, attempt);
  },
};

/** A kind of its own, so that it waits behind no other mail. */
export const urgentMailJob: JobKind<Waiting> = { ...notificationMailJob, name: 'urgent mail' };

export function queueMail(
  write: OrgWrite,
  { recipientUid, kind, incidentId, observationId, actionId, count }: AddressedPush,
) {
  const waiting = { orgId: write.orgId, recipientUid, kind, incidentId, observationId, actionId, count };
  write.enqueue(isPressing(waiting) ? urgentMailJob : notificationMailJob, waiting, {
    aboutId: incidentId ?? observationId,
  });
}
