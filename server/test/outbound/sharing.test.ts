import type { ShareLink, ShareReply } from '@incident/core/sharing/links';
import { DAY, HOUR, MINUTE } from '@incident/core/time/calendar';
import { describe, expect, it, onTestFinished } from 'vitest';
import { registerAdmin, type TestMember } from '../support/client';
import { startMailServer } from '../support/mailServer';
import { setUp } from './setUp';

const share = (member: TestMember, id: string, body: object = { emails: ['client@example.test'] }) =>
  member.ok<ShareReply>('POST', `/incidents/${id}/share`, body);

async function open(url: string | undefined) {
  const reply = await fetch(url!, { headers: { accept: 'text/html' } });
  return { status: reply.status, html: await reply.text() };
}

async function setUpWithMail() {
  const smtp = await startMailServer();
  onTestFinished(smtp.stop);
  return { smtp, ...(await setUp({ env: { SMTP_URL: smtp.url } })) };
}

const linksOf = async (member: TestMember, id: string) =>
  (await member.ok('GET', `/incidents/${id}/links`)).items;

describe('sharing', () => {
  it('gives a member the incident', async () => {
    const { coordinator, reporter } = await setUp();
    const id = await coordinator.report();
    expect(await share(coordinator, id, { memberUids: [reporter.uid], emails: [] })).toEqual({
      links: [],
      mailed: false,
    });
    expect(await reporter.all('incident')).toMatchObject([{ id }]);
  });

  it('shows an outsider the summary as it was shared, without names, injuries, messages or position', async () => {
    const { admin, coordinator, reporter } = await setUp();
    const id = await reporter.report({
      title: 'Piet lost a finger',
      siteId: await admin.create('site', { name: 'Kade house' }),
      description: 'Piet fell',
      address: 'Kade 1',
      lat: 51.9123,
      lng: 4.4567,
      anyoneHurt: 'yes',
    });
    await coordinator.create('injury', { incidentId: id, personName: 'Piet Jansen' });
    await coordinator.create('message', { incidentId: id, text: 'Between us' });
    const { links, mailed } = await share(coordinator, id, {
      emails: ['Client@Example.test'],
      title: 'Falling load',
      text: 'A pallet slid.',
      language: 'nl',
    });
    await coordinator.edit('incident', id, { title: 'Piet broke his arm' });

    const { status, html } = await open(links[0]?.url);
    expect([status, mailed, links[0]?.email]).toEqual([200, false, 'client@example.test']);
    for (const shown of ['<h1>Falling load</h1>', 'Incident #1', 'A pallet slid.', 'Veiligheid'])
      expect(html).toContain(shown);
    expect(html).not.toMatch(/Piet|Kade|51[.,]91|Between us|Test reporter|Test coordinator/);
  });

  it("shows the number and category, and none of the report's words, when the sharer wrote nothing", async () => {
    const { admin } = await setUp();
    const { links } = await share(
      admin,
      await admin.report({ title: 'Piet lost a finger', description: 'Piet fell' }),
    );
    const { html } = await open(links[0]?.url);
    expect(html).toContain('<h1>Incident #1 · Safety</h1>');
    expect(html).not.toContain('Piet');
  });

  it('keeps a draft inside', async () => {
    const { admin, reporter } = await setUp();
    const id = await admin.report({ status: 'draft' });
    const members = { memberUids: [reporter.uid] };
    const { status, body } = await admin.request('POST', `/incidents/${id}/share`, {
      ...members,
      emails: ['a@example.test'],
    });
    expect([status, body.error?.code]).toEqual([409, 'draft_stays_inside']);
    expect([await linksOf(admin, id), await reporter.all('incident')]).toEqual([[], []]);
    await share(admin, id, members);
    expect(await reporter.all('incident')).toMatchObject([{ id }]);
  });

  it('replaces the link that an address had for this incident, and no other', async () => {
    const { admin } = await setUp();
    const [id, other] = [await admin.report(), await admin.report()];
    const [old, colleague] = (await share(admin, id, { emails: ['a@example.test', 'b@example.test'] })).links;
    const [elsewhere] = (await share(admin, other, { emails: ['a@example.test'] })).links;
    const [fresh] = (await share(admin, id, { emails: ['A@example.test'] })).links;
    const pages = await Promise.all([old, fresh, colleague, elsewhere].map((link) => open(link?.url)));
    expect(pages.map(({ status }) => status)).toEqual([404, 200, 200, 200]);
    expect(await linksOf(admin, id)).toMatchObject([{ id: colleague?.id }, { id: fresh?.id }]);
  });

  it('ends a link after 30 days, when it is revoked, and with its incident', async () => {
    const { server, admin } = await setUp();
    const [kept, deleted] = [await admin.report(), await admin.report()];
    const [lasting, revoked] = (
      await share(admin, kept, { emails: ['a@example.test', 'b@example.test', 'a@example.test'] })
    ).links;
    const [orphan] = (await share(admin, deleted)).links;
    await admin.ok('DELETE', `/incidents/${kept}/links/${revoked?.id}`);
    await admin.send({ entity: 'incident', recordId: deleted, op: 'delete' });
    expect((await admin.ok('GET', `/incidents/${kept}/links`)).items).toEqual([
      { id: lasting?.id, email: 'a@example.test', expiresAt: lasting?.expiresAt },
    ]);

    server.advanceClock(30 * DAY - 10 * MINUTE);
    expect((await open(lasting?.url)).status).toBe(200);
    const gone = [
      await open(revoked?.url),
      await open(orphan?.url),
      await open(`${server.url}/shared/nonsense`),
    ];
    server.advanceClock(10 * MINUTE);
    for (const { status, html } of [...gone, await open(lasting?.url)]) {
      expect(status).toBe(404);
      expect(html).toContain('This link no longer works');
    }
  });

  it('mails each address its own link and nothing typed, and keeps markup as text in the page', async () => {
    const { smtp, admin, settle } = await setUpWithMail();
    const { links, mailed } = await share(admin, await admin.report({ title: 'Piet lost a finger' }), {
      emails: ['a@example.test', 'b@example.test'],
      title: '<img src=x onerror=alert(1)>',
      text: '</p><script>1</script>',
    });
    await settle();

    expect([mailed, links.flatMap(smtp.mailTo).length]).toEqual([true, 2]);
    for (const link of links) {
      const [mail] = smtp.mailTo(link);
      expect(mail).toMatchObject({ html: false, subject: expect.stringContaining('incident #1') });
      expect(mail?.text).toContain(link.url);
      expect(JSON.stringify(mail)).not.toMatch(/Piet|<img|<script/);
    }
    const { html } = await open(links[0]?.url);
    expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
    expect(html).not.toMatch(/<img|<script/);
  });

  it('never sends the waiting mail of a link that was revoked, replaced or has expired', async () => {
    const { smtp, server, admin, settle } = await setUpWithMail();
    await smtp.stop();
    const id = await admin.report();
    await share(admin, id, { emails: ['expired@example.test'] });
    await settle();
    server.advanceClock(29 * DAY);
    const [revoked] = (await share(admin, id, { emails: ['revoked@example.test', 'again@example.test'] }))
      .links;
    await settle();
    await admin.ok('DELETE', `/incidents/${id}/links/${revoked?.id}`);
    const [fresh] = (await share(admin, id, { emails: ['again@example.test'] })).links;
    await settle();
    expect(JSON.stringify(await server.services.db.selectFrom('jobs').selectAll().execute())).not.toContain(
      revoked?.url,
    );

    server.advanceClock(DAY);
    await smtp.start();
    await settle();
    expect(smtp.received.filter(({ to }) => to.endsWith('.test'))).toMatchObject([
      { to: 'again@example.test', text: expect.stringContaining(fresh!.url) },
    ]);
  });

  it('says of each address whether its mail waits, went or failed, and tells only its own admins', async () => {
    const { smtp, server, admin, settle } = await setUpWithMail();
    const id = await admin.report();
    const source = (member = admin) => member.ok('GET', '/mail/source');
    expect(await source()).toEqual({ mail: 'connected' });
    await smtp.stop();
    const { links } = await share(admin, id, { emails: ['a@example.test', 'gone@example.test'] });
    expect(links).toMatchObject(Array(2).fill({ mail: { state: 'waiting' } }));
    await settle();
    expect(await linksOf(admin, id)).toMatchObject(
      Array(2).fill({ mail: { state: 'waiting', fault: 'unreachable' } }),
    );
    expect(await source()).toMatchObject({ mail: 'failing', lastFailure: { fault: 'unreachable' } });
    expect(await source(await registerAdmin(server.url))).toEqual({ mail: 'connected' });

    await smtp.start();
    await settle(MINUTE);
    expect((await linksOf(admin, id)).map(({ mail }: ShareLink) => mail)).toEqual([
      { state: 'sent' },
      { state: 'failed', fault: 'address_refused' },
    ]);
    await share(admin, id, { emails: ['b@example.test'] });
    await settle();
    expect(await source()).toMatchObject({ mail: 'connected', lastFailure: { fault: 'address_refused' } });
  });

  it('calls a mail failed once the retries have run out', async () => {
    const { smtp, admin, settle } = await setUpWithMail();
    await smtp.stop();
    const id = await admin.report();
    await share(admin, id);
    for (let hours = 0; hours < 48; hours += 4) await settle(4 * HOUR);
    expect(await linksOf(admin, id)).toMatchObject([{ mail: { state: 'waiting' } }]);
    for (let hours = 0; hours < 60; hours += 4) await settle(4 * HOUR);
    expect(await linksOf(admin, id)).toMatchObject([{ mail: { state: 'failed', fault: 'unreachable' } }]);
  });

  it('shares nothing when an address or a member is wrong', async () => {
    const { admin, reporter } = await setUp();
    const id = await admin.report();
    const cases = [
      [{ memberUids: [reporter.uid], emails: ['a@example.test\r\nBcc: b@example.test'] }, 'invalid_email'],
      [{ memberUids: [id], emails: ['a@example.test'] }, 'unknown_member'],
      [{ emails: Array(21).fill('a@example.test') }, 'too_many'],
    ] as const;
    for (const [body, code] of cases) {
      expect((await admin.request('POST', `/incidents/${id}/share`, body)).body.error?.code).toBe(code);
    }
    expect(await reporter.all('incident')).toEqual([]);
    expect(await admin.ok('GET', `/incidents/${id}/links`)).toEqual({ items: [] });
  });
});
