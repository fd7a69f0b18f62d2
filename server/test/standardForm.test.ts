import { randomUUID } from 'node:crypto';
import { answerEdit } from '@incident/core/forms/answerEdits';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { FormLibrary } from '@incident/core/forms/library';
import type { Incident } from '@incident/core/records/incident';
import type { Organisation } from '@incident/core/records/organisation';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { registerTeam, type TestMember } from './support/client';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function answersOf(member: TestMember): Promise<CaseAnswers> {
  const [[organisation], [incident], forms] = await Promise.all([
    member.all('organisation'),
    member.all('incident'),
    member.all('form'),
  ]);
  return new CaseAnswers(
    new FormLibrary(organisation as Organisation, forms),
    { incident: incident as Incident },
    '2027-01-20',
  );
}

const customForm = (en: string, revision: number) => ({
  revision,
  name: { en: 'Ours', nl: '' },
  sections: [
    {
      key: 'own',
      title: { en: 'Own', nl: '' },
      questions: [{ key: 'depth', type: 'number', label: { en, nl: '' } }],
    },
  ],
});

test('answers, injured persons, notices and forms never reach a reporter, who cannot write them either', async () => {
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  const incidentId = await reporter.report({ anyoneHurt: 'yes' });
  await admin.create('form', customForm('SECRET', 1));
  await coordinator.edit('incident', incidentId, {
    'standardFields.directCause': 'SECRET',
    formId: 'SECRET',
  });
  await coordinator.create('injury', { incidentId, personName: 'SECRET', treatment: 'admitted' });
  await coordinator.create('notice', { incidentId, party: 'police', reason: 'SECRET' });

  expect(JSON.stringify(await coordinator.pull()).match(/SECRET/g)).toHaveLength(5);
  expect(JSON.stringify(await reporter.pull())).not.toContain('SECRET');
  const results = await reporter.push([
    { entity: 'incident', recordId: incidentId, fields: { 'standardFields.lmra': 'yes' } },
    { entity: 'injury', recordId: randomUUID(), fields: { incidentId } },
    { entity: 'notice', recordId: randomUUID(), fields: { incidentId, party: 'police', reason: 'No' } },
  ]);
  results.push(
    await coordinator.send({ entity: 'form', recordId: randomUUID(), fields: customForm('Depth', 2) }),
  );
  expect(results.map(({ error }) => error?.code)).toEqual([
    'forbidden',
    'forbidden',
    'forbidden',
    'forbidden',
  ]);
});

test('the server checks answers as the device does', async () => {
  const { admin } = await registerTeam(server.url);
  const recordId = await admin.report();
  await admin.create('form', customForm('Depth', 1));
  const wrong = {
    'industryFields.cas': '7732-18-4',
    'industryFields.fallHeight': -2,
    'standardFields.rootCauses': ['human_error'],
    'standardFields.toolboxOn': '2027-02-30',
    'standardFields.depth': 'deep',
    'industryFields.loadKg': '1.250',
    'industryFields.quantity': 20,
  };
  const results = await admin.push(
    Object.entries(wrong).map(([field, value]) => ({
      entity: 'incident',
      recordId,
      fields: { [field]: value },
    })),
  );
  expect(results.map(({ error }) => error?.field)).toEqual(Object.keys(wrong));
  expect(results.map(({ error }) => error?.code)).toEqual([
    'cas_check_digit',
    'too_small',
    'not_an_option',
    'invalid_date',
    'not_a_number',
    'not_a_number',
    'industry_quantity',
  ]);

  expect(results[2]?.error?.message).toMatch(/^Use one of these codes: organisation, incompatible_goals, /);

  await admin.edit('incident', recordId, { standardFields: { lmra: true, likelihood: 3, ownNote: 'kept' } });
  expect((await admin.all('incident'))[0]?.standardFields).toEqual({
    lmra: 'yes',
    likelihood: '3',
    ownNote: 'kept',
  });
});

test('two people who fill in different questions offline both keep their work, also across a change of form', async () => {
  const { admin, coordinator } = await registerTeam(server.url);
  await admin.report({ severity: 'serious', category: 'environment', 'standardFields.envType': 'spill' });
  const theirs = await answersOf(coordinator);
  await admin.create('form', customForm('Depth', 1));
  await admin.edit('organisation', admin.orgId, { standardProfile: 'custom' });
  const ours = await answersOf(admin);

  const offline = (answers: CaseAnswers, given: Record<string, string | number | string[]>) =>
    Object.entries(given).map(([key, value]) => ({
      ...answerEdit(answers, key, value),
      base: answers.file.incident.version,
    }));
  const results = [
    ...(await admin.push(offline(ours, { depth: 1.5, quantity: 5, medium: ['soil'] }))),
    ...(await coordinator.push(offline(theirs, { hazard: 'substance', recovered: 8, medium: ['sewer'] }))),
  ];

  expect(results.flatMap(({ error, overwritten }) => error ?? overwritten ?? [])).toEqual([]);
  expect((await answersOf(admin)).file.incident.standardFields).toEqual({
    envType: 'spill',
    depth: 1.5,
    quantity: 5,
    hazard: 'substance',
    recovered: 8,
    medium: ['soil', 'sewer'],
  });
});

test('another system may name an option by its words, and send a number as text', async () => {
  const { admin } = await registerTeam(server.url);
  const incidentId = await admin.report({
    standardFields: {
      workRelation: 'at work',
      vcaDiploma: 'B-VCA',
      project: 2027014,
      medium: ['Riool', 'surface water'],
    },
    industryFields: { adrClass: 4.1, packingGroup: 'II', access: 'MEWP', fallHeight: '2,8', unNumber: 1203 },
  });
  await admin.create('injury', { incidentId, treatment: 'first aid', bodyParts: [53], workDaysLost: '3' });
  expect(await admin.all('incident')).toMatchObject([
    {
      standardFields: {
        workRelation: 'at_work',
        vcaDiploma: 'b_vca',
        project: '2027014',
        medium: ['sewer', 'surface_water'],
      },
      industryFields: {
        adrClass: '4_1',
        packingGroup: 'ii',
        access: 'mewp',
        fallHeight: 2.8,
        unNumber: '1203',
      },
    },
  ]);
  expect(await admin.all('injury')).toMatchObject([
    { treatment: 'first_aid', bodyParts: ['53'], workDaysLost: 3 },
  ]);
});
