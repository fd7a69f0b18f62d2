import { randomUUID } from 'node:crypto';
import { DAY } from '@incident/core/time/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { hashToken, newToken } from '../../src/foundation/auth/secrets';
import { cleanOldLinks } from '../../src/features/sharing/cleanOldLinks';
import { startMailServer } from '../support/mailServer';
import { setUp } from './setUp';

test('the links and waiting mails that 0.1.0 stored give away no more than new ones', async () => {
  const smtp = await startMailServer();
  onTestFinished(smtp.stop);
  const { server, admin, settle } = await setUp({ env: { SMTP_URL: smtp.url } });
  const { db } = server.services;
  const report = { title: 'Piet lost a finger', description: 'Piet reached into the saw.' };
  const hurt = await admin.report({ ...report, anyoneHurt: 'yes' });
  const draft = await admin.report({ ...report, status: 'draft' });
  const spill = await admin.report({ description: 'Diesel leaked.', anyoneHurt: 'no' });

  /** A link with its waiting mail, as that release wrote them. */
  async function oldLink(
    incident_id: string,
    name: string,
    text: string,
    { daysLeft = 20, revoked = false } = {},
  ) {
    const [id, token, email] = [randomUUID(), newToken(), `${name}@example.test`];
    const url = `${server.url}/shared/${token}`;
    const heading = 'Incident #1 · Kade · Bouw';
    const facts = [{ label: 'Categorie', value: 'Veiligheid' }];
    const page = JSON.stringify({ language: 'nl', heading, title: report.title, facts, text, validity: '' });
    const expires_at = Date.now() + daysLeft * DAY;
    const link = {
      id,
      org_id: admin.orgId,
      incident_id,
      email,
      token_hash: hashToken(token),
      page,
      expires_at,
    };
    if (!revoked) await db.insertInto('share_links').values(link).execute();
    const body = `Kade heeft een incident met je gedeeld:\n\n${report.title}\n\nLees hier de samenvatting:\n${url}\n\nDe link werkt tot morgen.`;
    const payload = JSON.stringify({ to: email, subject: heading, text: body });
    const job = {
      id,
      kind: 'mail',
      payload,
      org_id: admin.orgId,
      about_id: incident_id,
      lane: '',
      attempts: 7,
    };
    await db
      .insertInto('jobs')
      .values({ ...job, run_at: Date.now() + DAY / 6 })
      .execute();
    return url;
  }

  const replaced = await oldLink(hurt, 'client', report.description, { daysLeft: 10 });
  const rewritten = await oldLink(hurt, 'client', 'A guard was missing.');
  const untouched = await oldLink(hurt, 'insurer', report.description);
  const harmless = await oldLink(spill, 'owner', 'Diesel leaked.');
  const ofDraft = await oldLink(draft, 'early', '');
  await oldLink(hurt, 'revoked', '', { revoked: true });
  await cleanOldLinks(db);
  await settle(DAY);

  const read = async (url: string) => (await fetch(url)).text();
  expect(await read(rewritten)).toMatch(
    /<small>Kade · Bouw<.*<h1>Incident #1 · Veiligheid<.*A guard was missing/s,
  );
  expect(await read(harmless)).toContain('Diesel leaked.');
  expect((await read(rewritten)) + (await read(untouched))).not.toContain('Piet');
  for (const url of [replaced, ofDraft]) expect((await fetch(url)).status).toBe(404);

  const mailed = smtp.received.flatMap(({ text }) => text.match(/\S+\/shared\/\S+/g) ?? []);
  expect(mailed.sort()).toEqual([rewritten, untouched, harmless].sort());
  expect(JSON.stringify(smtp.received)).not.toContain('Piet');
  expect((await admin.ok('GET', `/incidents/${spill}/links`)).items).toMatchObject([
    { mail: { state: 'sent' } },
  ]);
});
