import { reviewId } from '@incident/core/records/review';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { registerTeam } from '../support/client';
import { readDocument } from '../support/documents';
import { startTestServer, type TestServer } from '../support/server';

const JUNE = 'from=2025-06-01&to=2025-06-30';
const occurredAt = '2025-06-10T10:00:00Z';
const CONCLUSIONS = `Piet is back at work. ${'We check every ladder before it is used. '.repeat(23)}`.trim();

let server: TestServer;
let team: Awaited<ReturnType<typeof registerTeam>>;
afterAll(() => server.close());
beforeAll(async () => {
  server = await startTestServer();
  team = await registerTeam(server.url);
  const { admin, coordinator, reporter } = team;
  await admin.edit('organisation', admin.orgId, {
    standardProfile: 'vca',
    industry: 'construction',
    targetDaysToClose: 30,
  });
  const fall = await reporter.report({ occurredAt, title: 'piet fell off the ladder', anyoneHurt: 'yes' });
  await admin.edit('incident', fall, {
    severity: 'serious',
    'industryFields.companyInvolved': 'Brick BV',
    'industryFields.workType': 'roofing',
  });
  await admin.create('injury', {
    incidentId: fall,
    personName: 'Piet Jansma',
    mechanism: '30_height',
    absent: 'yes',
  });
  await admin.create('analysis', {
    incidentId: fall,
    method: 'other',
    findings: 'Worn',
    rootCauses: ['Jansma was untrained'],
  });
  await admin.create('action', {
    incidentId: fall,
    title: 'Instruct Piet Jansma',
    ownerUid: coordinator.uid,
    dueDate: '2025-07-01',
  });
  await admin.report({
    occurredAt,
    title: 'Load swung past',
    nearMiss: true,
    'standardFields.potentialSeverity': 'fatal',
  });
  await admin.report({ occurredAt, title: 'Dented gate', category: 'property_damage' });
  const subject = { firstMonth: '2025-06', lastMonth: '2025-06' };
  await coordinator.edit('review', reviewId(admin.orgId, subject), { ...subject, conclusions: CONCLUSIONS });
});

const report = async (query = '', format = 'pdf') =>
  (
    await readDocument(
      (await team.admin.request('GET', `/kpis/export?${JUNE}&format=${format}&${query}`)).bytes,
      format,
    )
  ).text;

describe('GET /kpis', () => {
  it.each([
    ['category=safety', 2],
    ['nearMiss=true', 1],
    ['category=safety&nearMiss=false', 1],
    ['company=brick%20bv', 1],
    ['project=Quay', 0],
    ['answer=injury.mechanism:30_height', 1],
    ['answer=injury.mechanism:30_height,workType:roofing', 1],
    ['answer=injury.mechanism:30_height,workType:lifting', 0],
  ])('narrows by %s', async (query, incidents) => {
    expect(await team.admin.ok('GET', `/kpis?${JUNE}&${query}`)).toMatchObject({ incidents });
  });

  it('tells a reporter nothing of the form through a filter', async () => {
    expect(await team.reporter.ok('GET', `/kpis?${JUNE}`)).toMatchObject({ incidents: 1 });
    for (const query of [
      'answer=injury.mechanism:30_height',
      'answer=workType:roofing',
      'company=Brick%20BV',
    ]) {
      const figures = await team.reporter.ok('GET', `/kpis?${JUNE}&${query}`);
      expect(figures.incidents).toBe(0);
      expect(figures).not.toHaveProperty('rollingInjuryFrequency');
    }
  });

  it('refuses an answer without its question', async () => {
    expect((await team.admin.request('GET', '/kpis?answer=height')).status).toBe(400);
  });
});

describe('the monthly report', () => {
  it('has the figures, what needs doing and the longest conclusions on page one, and the cases after it', async () => {
    const { bytes } = await team.admin.request('GET', `/kpis/export?${JUNE}&injuries=true`);
    const pages = (await extractText(await getDocumentProxy(new Uint8Array(bytes)))).text.map((page) =>
      page.replace(/\s+/g, ' '),
    );
    for (const words of [
      'June 2025',
      '1 of 3',
      'could have killed',
      '1 action is overdue',
      CONCLUSIONS.replace('Piet', '[name]'),
    ])
      expect(pages[0]).toContain(words);
    expect(pages[1]).toMatch(
      /Serious and high-potential cases.*Load swung past.*Overdue actions by owner.*Instruct/,
    );
  });

  it.each(['pdf', 'docx'])(
    'names no injured person in %s, and titles an injury case only on request',
    async (format) => {
      const [plain, titled] = [await report('injuries=true', format), await report('titles=true', format)];
      expect(plain).not.toMatch(/piet|jansma|fell off|Dented gate|Environmental|Sites compared/i);
      expect(titled).toContain('[name] fell off the ladder');
      expect(titled).toContain('[name] was untrained');
      expect(titled).not.toMatch(/piet|jansma/i);
    },
  );

  it('keeps conclusions with their period and filter, and an injury filter with injury data', async () => {
    expect(await report('category=safety')).not.toContain('every ladder');
    const byInjury = `/kpis/export?${JUNE}&answer=injury.mechanism:30_height`;
    expect((await team.admin.request('GET', byInjury)).status).toBe(400);
    expect((await team.admin.request('GET', `${byInjury}&injuries=true`)).status).toBe(200);
  });
});
