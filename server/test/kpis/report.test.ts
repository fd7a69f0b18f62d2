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
    targetInjuryFrequency: 5,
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

  it('dates what is counted today, and says so when the target for IF is left out', async () => {
    const plain = await report();
    expect(plain).toMatch(/Open actions, on \d+ \w+ 20\d\d.*31 May 2025: 0.*What needs doing, on \d+/i);
    expect(plain).toContain('does not say whether the target for IF is met');
    expect(await report('injuries=true')).not.toContain('does not say whether');
  });

  it('leaves out a name in the possessive, and that of someone hurt after the period', async () => {
    const { admin } = await registerTeam(server.url);
    const incidentId = await admin.report({ occurredAt: '2025-07-02T10:00:00Z' });
    await admin.create('injury', { incidentId, personName: 'Femke Oosterhuis' });
    const subject = { firstMonth: '2025-06', lastMonth: '2025-06' };
    const conclusions = 'Femkes val komt in juli; Oosterhuis herstelt.';
    await admin.edit('review', reviewId(admin.orgId, subject), { ...subject, conclusions });
    const { bytes } = await admin.request('GET', `/kpis/export?${JUNE}&format=docx`);
    expect((await readDocument(bytes, 'docx')).text).toContain('[name] val komt in juli; [name] herstelt.');
  });

  it('keeps both texts when two people write the first conclusions unaware of each other', async () => {
    const { admin, coordinator } = team;
    const subject = { firstMonth: '2025-01', lastMonth: '2025-01' };
    const id = reviewId(admin.orgId, subject);
    await admin.edit('review', id, { ...subject, conclusions: 'More rails' }, { base: 0 });
    await coordinator.edit('review', id, { ...subject, conclusions: 'Fewer ladders' }, { base: 0 });
    const review = await admin.find('review', id);
    expect(review).toMatchObject({
      conclusions: 'Fewer ladders',
      lostValues: [{ field: 'conclusions', value: 'More rails' }],
    });
    await admin.edit('review', id, { lostValues: null }, { base: review.version });
    expect(await admin.find('review', id)).not.toHaveProperty('lostValues');
  });

  it('keeps conclusions with their period and filter, and an injury filter with injury data', async () => {
    expect(await report('category=safety')).not.toContain('every ladder');
    const byInjury = `/kpis/export?${JUNE}&answer=injury.mechanism:30_height`;
    expect((await team.admin.request('GET', byInjury)).status).toBe(400);
    expect((await team.admin.request('GET', `${byInjury}&injuries=true`)).status).toBe(200);
  });
});
