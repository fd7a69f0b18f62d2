import { isOverdue } from '@incident/core/rules/status';
import { isUrgent, REPEAT_AFTER_MINUTES } from '@incident/core/rules/urgency';
import { dayIn, MINUTE } from '@incident/core/time/calendar';
import type { Subscriber } from '../../foundation/records/orgWrite';
import { readOrganisation } from '../../foundation/records/read';
import { addressed, newsOfEvent, newsOfWrite, type News } from './news';
import { notify, remindOf, repeatJob } from './notify';

/** Tells members of a commit's changes, all at once and in that same commit. */
export const tellMembers: Subscriber = async (write, applied) => {
  const notifications = await write.read((records) => {
    const news: News[] = [];
    for (const { actor, changeId, events, writes } of applied) {
      if (actor.via === 'import') continue;
      // A rule or an API key only borrows a member's name, so that member does want to hear of it.
      const doer = actor.via === 'app' ? [actor.uid] : [];
      const add = (one: News) => news.push(Object.assign(one, { except: doer.concat(one.except ?? []) }));
      for (const event of events) newsOfEvent(event, changeId, records).forEach(add);
      for (const one of writes) newsOfWrite(one, changeId, records).forEach(add);
    }
    return addressed(news, records);
  });
  await notify(write, notifications);
};

export const awaitAnswers: Subscriber = async (write, applied) => {
  const reports = applied
    .flatMap(({ writes }) => writes)
    .flatMap(({ entity, id, before, after }) =>
      entity === 'incident' && isUrgent(after) && !isUrgent(before) ? { id, urgentAt: after?.urgentAt } : [],
    );
  if (reports.length === 0) return;
  const runAt = write.now + REPEAT_AFTER_MINUTES * MINUTE;
  write.enqueue(repeatJob, { orgId: write.orgId, reports }, { runAt });
};

/** An action's owner hears that it is overdue when it becomes so, and so does whoever takes it over after that. */
export const remindOwners: Subscriber = async (write, applied) => {
  const events = applied.flatMap((one) => one.events);
  const fallen = events.flatMap((event) => (event.type === 'action.overdue' ? event.action : []));
  const passedOn = events.flatMap((event) =>
    event.type === 'action.assigned' && event.action.assignedBy ? event.action : [],
  );
  if (fallen.length + passedOn.length === 0) return;
  const today = dayIn((await readOrganisation(write.db, write.orgId)).timeZone, write.now);
  const late = [...fallen, ...passedOn.filter((action) => isOverdue(action, today))];
  await remindOf(
    write,
    late.map(({ id }) => id),
  );
};
