/** A rule broken on purpose: in `file`, the one occurrence of `anchor` becomes `planted`. */
export interface Fault {
  name: string;
  area: 'Access' | 'Conflict' | 'Status';
  file: string;
  anchor: string;
  planted: string;
}

type Row = [name: string, file: string, anchor: string, planted: string];

const permissions = 'core/src/rules/permissions.ts';
const conflicts = 'core/src/changes/conflicts.ts';
const steps = 'core/src/changes/steps.ts';
const status = 'core/src/rules/status.ts';

// prettier-ignore
const ACCESS: Row[] = [
  ['every reporter sees every incident', permissions, "see: ['own', 'incident'],", "see: ['own', 'incident', 'organisation'],"],
  ['a guest reads the whole thread', 'server/src/features/posters/receipts.ts', 'guestReportId === receipt.record_id', 'true'],
  ['injuries are public', 'core/src/kinds/injury.ts', "audience: 'health'", "audience: 'everyone'"],
  ['form answers reach the reporter', 'core/src/kinds/incident.ts', "standardFields: 'confidential',", ''],
  ['supervisors see injuries', permissions, "hearOfReports: ['site'],", "hearOfReports: ['site'], seeInjuries: everywhere,"],
  ['supervisors see drafts', permissions, "status === 'draft' ? undefined : siteId", 'siteId'],
  ['supervisors act on any site', permissions, '(siteIds?.includes(siteId) ?? false)', 'true'],
  ['a reporter sets the severity', 'core/src/kinds/incident.ts', "severity: 'investigate',", ''],
  ['an owner verifies their own action', status, " && to !== 'verified' && action", ' && action'],
  ['a note on an injury reaches the whole thread', 'core/src/kinds/message.ts', "note?.kind === 'overwritten' ? note : undefined", 'undefined'],
  ['unsharing and moving take nothing back', 'server/src/foundation/records/ledger.ts', 'if (!has.has(holder)) this.grant(held, holder, version, 0);', ';'],
  ["a supervisor's new sites go unnoticed", 'server/src/features/sync/cursor.ts', ' && String(siteIds) === String(sitesOf(actor))', ''],
  ["members' addresses reach everyone", 'core/src/kinds/member.ts', 'const { email, role, siteIds,', 'const { role, siteIds,'],
  ['any member reads the history', 'server/src/features/sync/capability.ts', "access: 'seeConfidential'", "access: 'member'"],
  ['any member downloads any photo', 'server/src/features/media/media.ts', 'requireVisible(db, actor, row.entity,', "requireVisible(db, { ...actor, role: 'admin' }, row.entity,"],
  ['exports hold injuries unasked', 'server/src/foundation/documents/exportOptions.ts', "query.injuries === 'true'", 'true'],
  ['a webhook holds the description', 'server/src/features/webhooks/delivery.ts', 'event: fired.event,', 'event: fired.event, description: fired.incident.description,'],
  ['a mail holds the title', 'server/src/features/notifications/mail.ts', 'to: email, subject,', "to: email, subject: subject + records.get('incident', push.incidentId ?? '')?.title,"],
  ["an outsider's page holds the report's title", 'core/src/sharing/summary.ts', 'title: title ||', 'title: title || incident.title ||'],
  ["a deleted incident stays in a phone's log", 'core/src/device/forgetter.ts', 'entry.resent || isBookkeeping(entry)) return undefined;', 'entry.resent || isBookkeeping(entry)) return entry;'],
  ["a deleted incident's photos stay on a phone", 'core/src/device/forgetter.ts', 'await ports.files.remove(id);', ';'],
  ["injuries stay in a demoted coordinator's log", 'core/src/device/forgetter.ts', ': forViewer(viewer, entry)', ': entry'],
];

// prettier-ignore
const CONFLICTS: Row[] = [
  ['the earlier edit wins', conflicts, 'editor.at >= stamp.at', 'editor.at < stamp.at'],
  ['the edit that arrives last wins', conflicts, 'editor.at >= stamp.at', 'true'],
  ['a value that the editor saw conflicts', conflicts, ' && stamp.version > (editor.base ?? 0)', ''],
  ['a device conflicts with itself', conflicts, 'stamp.deviceId !== editor.deviceId && ', ''],
  ["a phone's wrong clock is believed", 'core/src/kinds/clock.ts', '<= TRAVEL_TIME ? 0 :', '<= Infinity ? 0 :'],
  ['a form takes its base on saving', 'core/src/device/editor.ts', 'edit.base ?? seen.version', 'seen.version'],
  ['a lost value is not noted', 'core/src/device/pusher.ts', 'notes.push(...this.notesOn(entry, result));', ''],
  ['adding to a list replaces it', 'core/src/changes/fields.ts', '[...itemsAt(field), ...items]', 'items'],
];

// prettier-ignore
const STATUS: Row[] = [
  ['a late step moves a record backwards', steps, 'if (missed.step || distance(machine, from, status) > 0 ||', 'if (false &&'],
  ['a late step overrules a reopening', steps, 'missed.reopening || ', ''],
  ['a step that is already true raises an alarm', steps, "isPassed ? 'alreadyTrue' : 'outdated'", "'outdated'"],
  ['a step is dropped without a word', 'core/src/changes/apply.ts', 'if (!writes.length && !overwritten.length) throw new Refusal(dropped);', ''],
  ["a device's own step hides a colleague's", conflicts, '? stamp.rival :', '? undefined :'],
  ['an incident closes with an open action', status, 'actions.filter(isOpenAction).length', '0'],
  ['reopening keeps the closing date', 'core/src/kinds/incident.ts', 'else delete after.closedAt;', ''],
  ['a late action leaves its incident closed', 'core/src/kinds/action.ts', "incident.status === 'actions_open' ||", "incident.status === 'actions_open' || incident.status === 'closed' ||"],
  ['nobody is told of a reopening', 'server/src/features/notifications/news.ts', "news.push({ ...about, kind: 'reopened' });", ';'],
];

const inArea = (area: Fault['area'], rows: Row[]) =>
  rows.map(([name, file, anchor, planted]): Fault => ({ name, area, file, anchor, planted }));

export const FAULTS = [
  ...inArea('Access', ACCESS),
  ...inArea('Conflict', CONFLICTS),
  ...inArea('Status', STATUS),
];
