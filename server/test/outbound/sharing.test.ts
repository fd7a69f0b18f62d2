import type { ShareReply } from '@incident/core/sharing/links';
import { DAY, MINUTE } from '@incident/core/time/calendar';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { TestMember } from '../support/client';
import { startMailServer } from '../support/mailServer';
import { setUp } from './setUp';

const share = (member: TestMember, id: string, body: object = { emails: ['client@example.test'] }) =>
  member.ok<ShareReply>('POST', `/incidents/${id}/share`, body);

async function open(url: string | undefined) {
  const reply = await fetch(url!, { headers: { accept: 'text/html' } });
  return { status: reply.status, html: await reply.text() };
}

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
    const { coordinator, reporter } = await setUp();
    const id = await reporter.report({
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
      text: 'A pallet slid.',
      language: 'nl',
    });
    await coordinator.edit('incident', id, { title: 'Piet broke his arm' });

    const { status, html } = await open(links[0]?.url);
    expect([status, mailed, links[0]?.email]).toEqual([200, false, 'client@example.test']);
    for (const shown of ['Pallet fell from the rack', 'Incident #1', 'A pallet slid.', 'Veiligheid'])
      expect(html).toContain(shown);
    expect(html).not.toMatch(/Piet|Kade|51[.,]91|Between us|Test reporter|Test coordinator/);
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

  it('mails each address its own link, and keeps markup as text in the mail and the page', async () => {
    const smtp = await startMailServer();
    onTestFinished(smtp.stop);
    const { admin, settle } = await setUp({ env: { SMTP_URL: smtp.url } });
    const title = '<img src=x onerror=alert(1)> {{url}} $t(goneTitle)';
    const emails = ['a@example.test', 'b@example.test'];
    const { links, mailed } = await share(admin, await admin.report({ title }), {
      emails,
      text: '</p><script>1</script>',
    });
    await settle();

    expect([mailed, links.flatMap(smtp.mailTo).length]).toEqual([true, 2]);
    for (const link of links) {
      const [mail] = smtp.mailTo(link);
      expect(mail?.html).toBe(false);
      expect(mail?.text).toContain(title);
      expect(mail?.text).toContain(link.url);
    }
    const { html } = await open(links[0]?.url);
    expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
    expect(html).not.toMatch(/<img|<script/);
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
