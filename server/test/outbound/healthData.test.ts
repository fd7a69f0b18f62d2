import { expect, test } from 'vitest';
import { readDocument } from '../support/documents';
import { keyClient, setUp } from './setUp';

test("with injuries left out, no export and no API reply changes with an injury's outcome", async () => {
  const { admin } = await setUp();
  await admin.edit('organisation', admin.orgId, { standardProfile: 'vca' });
  const key = await keyClient(admin);
  const incidentId = await admin.report({ anyoneHurt: 'yes' });
  await admin.edit('incident', incidentId, {
    severity: 'serious',
    'standardFields.rootCauses': ['training'],
  });
  const person = await admin.create('injury', { incidentId, personName: 'Piet', treatment: 'first_aid' });

  async function everything(query = '') {
    const get = async (path: string) => (await admin.request('GET', path + query)).bytes;
    const { standardFields, industryFields } = await key.ok('GET', `/api/v1/incidents/${incidentId}`);
    return {
      pdf: (await readDocument(await get(`/incidents/${incidentId}/export?format=pdf`), 'pdf')).text,
      word: (await readDocument(await get(`/incidents/${incidentId}/export?format=docx`), 'docx')).text,
      review: (await readDocument(await get('/kpis/export?language=en'), 'pdf')).text,
      spreadsheet: String(await get('/exports/incidents?format=csv')),
      api: { standardFields, industryFields },
    };
  }

  const before = await everything();
  for (const text of [before.pdf, before.word, before.review, before.spreadsheet])
    expect(text).toContain('Training');
  const outcome = {
    relation: 'agency',
    treatment: 'admitted',
    permanent: 'yes',
    absent: 'yes',
    bodyParts: ['54'],
  };
  await admin.edit('injury', person, outcome);
  await admin.edit('incident', incidentId, {
    'standardFields.vcaClass': 'lost_time',
    'standardFields.modifiedWorkOffered': 'declined',
  });
  for (const party of ['inspectorate', 'agency']) {
    await admin.create('notice', {
      incidentId,
      party,
      notifiedAt: new Date(Date.now() - 1000).toISOString(),
      notifiedBy: 'Anna',
    });
  }
  expect(await everything()).toEqual(before);

  const included = await everything('&injuries=true');
  expect(included.pdf).toMatch(/Lost-time accident.*Piet.*Arbeidsinspectie.*contains health data/);
  expect(included.spreadsheet).toContain('Lost time (LWC)');
  expect(before.pdf).not.toContain('contains health data');
});

test('a full investigation that lost time forced does not show while it holds no answer', async () => {
  const { admin } = await setUp();
  const key = await keyClient(admin);
  const incidentId = await admin.report({ anyoneHurt: 'yes' });
  await admin.edit('incident', incidentId, {
    severity: 'minor',
    'standardFields.potentialSeverity': 'minor',
  });
  const person = await admin.create('injury', { incidentId, personName: 'Piet', treatment: 'first_aid' });
  const everything = async () => ({
    spreadsheet: String((await admin.request('GET', '/exports/incidents?format=csv')).bytes),
    pdf: (
      await readDocument(
        (await admin.request('GET', `/incidents/${incidentId}/export?format=pdf`)).bytes,
        'pdf',
      )
    ).text,
    api: (await key.ok('GET', `/api/v1/incidents/${incidentId}`)).standardFields,
  });
  const before = await everything();
  await admin.edit('injury', person, { absent: 'yes' });
  expect(await everything()).toEqual({ ...before, api: { potentialSeverity: 'minor' } });
});

test('switching off injury type and body part hides them in history, lost values too, and erases nothing', async () => {
  const { admin, coordinator } = await setUp();
  const incidentId = await admin.report({ 'standardFields.injuryType': 'fracture' });
  const person = await admin.create('injury', {
    incidentId,
    personName: 'Piet',
    injuryType: '020',
    bodyParts: ['54_left'],
  });
  const base = (await admin.find('injury', person))?.version;
  await admin.edit('injury', person, { injuryType: '040' }, { base });
  await coordinator.edit('injury', person, { injuryType: '060', treatment: 'doctor' }, { base });
  const history = async () => (await coordinator.ok('GET', `/incidents/${incidentId}/history`)).entries;
  const whole = await history();
  expect(JSON.stringify(whole)).toMatch(/fracture.*54_left.*"overwritten":\[\{"field":"injuryType"/);

  await admin.edit('organisation', admin.orgId, { injuryDetails: false });
  const hidden = await history();
  expect(JSON.stringify(hidden)).not.toMatch(/injuryType|bodyParts|fracture|54_left|"0[246]0"/);
  expect(hidden.filter(({ entity }: { entity: string }) => entity === 'injury')).toMatchObject([
    { op: 'create', changes: expect.arrayContaining([{ field: 'personName', to: 'Piet' }]) },
    { op: 'update', changes: [{ field: 'treatment', to: 'doctor' }] },
  ]);

  await admin.edit('organisation', admin.orgId, { injuryDetails: true });
  expect(await history()).toEqual(whole);
});
