import { randomUUID } from 'node:crypto';
import { addAction, addWebhook, closeIncident, setUp } from '../outbound/setUp';
import { Client } from '../support/client';
import { TestDevice } from '../support/device';
import { guestReport, hangPoster } from '../support/guest';
import { startReceiver } from '../support/receiver';
import { pdfNaming } from './support';

export const NAME = 'Zébulon Qwarkstra';
export const MARKER = /bulon|qwarkstra|55501234/i;

/** One person in every capacity, in texts, in history, in conflicts, in a waiting call and on two devices. */
export async function plant() {
  const team = await setUp();
  const { server, admin, coordinator } = team;
  const down = await startReceiver((response) => void response.writeHead(500).end());
  await addWebhook(admin, 'incident.reported', down.url);
  const leaver = await admin.invite('reporter', NAME);
  await leaver.report({ title: 'Loose cable', description: 'Saw it at the gate' });
  const phone = await TestDevice.synced(coordinator);

  const id = await phone.report({ title: `${NAME} fell`, description: 'zebulon slipped', anyoneHurt: 'yes' });
  const injuryId = await phone.create('injury', {
    incidentId: id,
    personName: 'Zebulon Qwarkstraa',
    treatment: 'doctor',
  });
  await phone.edit('incident', id, {
    'standardFields.supervisor': NAME,
    'standardFields.witnesses': `${NAME}, Ada Lin`,
  });
  await phone.create('message', { incidentId: id, text: 'Is QWARKSTRA back at work?' });
  const fileId = randomUUID();
  phone.files.files.set(fileId, { content: pdfNaming(NAME), storedAt: Date.now() });
  const attachment = { attachmentPath: `media/${fileId}`, attachmentName: 'Qwarkstra.pdf' };
  await phone.create('statement', {
    incidentId: id,
    witnessName: NAME,
    takenOn: '2026-03-02',
    ...attachment,
  });
  await phone.sync();
  const actionId = await addAction(admin, id);
  await admin.edit('action', actionId, { status: 'done' });

  // Both edit the same fields unseen, which leaves lost values in results, history and the thread.
  await admin.edit('injury', injuryId, { personName: 'Z. Qwarkstra' });
  await admin.edit('incident', id, { description: `${NAME} tripped` });
  await phone.edit('injury', injuryId, { personName: NAME });
  await phone.edit('incident', id, { description: 'A colleague slipped' });
  await phone.engine.keep(`recordForm/injury/${injuryId}`, { found: { personName: NAME } });
  await phone.engine.keep('report/new', { title: 'Another matter' });
  await phone.sync();
  await closeIncident(admin, id);

  const contactDetails = { name: 'qwarkstra, zebulon', company: 'Hijs BV', phone: '06-55501234' };
  const { token } = await hangPoster(admin);
  await new Client(server.url).ok('POST', `/guest/${token}/reports`, guestReport({ contactDetails }));
  const desk = await TestDevice.synced(admin);
  await desk.create('contact', { role: 'first_aider', name: NAME, phone: '06 5550 0000' });
  await desk.sync();
  await admin.ok('POST', `/incidents/${id}/share`, {
    emails: [leaver.email],
    title: 'Fall',
    text: `${NAME} fell.`,
  });
  await team.settle();
  await phone.sync();
  return { ...team, leaver, phone, desk, id, injuryId };
}
