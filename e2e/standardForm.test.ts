import type { Incident } from '@incident/core/records/incident';
import type { PullReply } from '@incident/core/sync/protocol';
import { describe, expect, test } from 'vitest';
import type { Account } from './support/accounts';
import { DESKTOP, PHONE } from './support/device';
import { button, openFromMenu, productUnderTest, shown } from './support/product';
import { standardForm, standardTab } from './support/standardForm';

const product = productUnderTest();

// A Thursday, so that the days lost are the same whenever the test runs.
const occurredAt = '2026-01-08T09:05:00Z';
const onServer = async (account: Account) => (await account.call<PullReply>('GET', '/sync')).records;
const useProfile = (admin: Account, standardProfile: string) =>
  admin.push({ entity: 'organisation', recordId: admin.orgId, fields: { standardProfile } });

describe.each([
  { language: 'en', width: PHONE },
  { language: 'nl', width: DESKTOP },
] as const)('in $language at $width px', ({ language, width }) => {
  test('a ladder fall with hospital admission is completed offline under VCA', async () => {
    const admin = await product.newOrganisation();
    await useProfile(admin, 'vca');
    const description = 'Ladder slid on a wet steel plate while a gutter section was being fitted.';
    const id = await admin.report({
      title: 'Fall from ladder at gable end',
      description,
      occurredAt,
      anyoneHurt: 'yes',
    });
    const device = await product.open(admin, { language, width });
    const { page } = device;
    const form = standardForm(page, language);
    const { say, fill } = form;

    await page.getByTestId('home-flag').getByText(say('Check now', 'Controleer nu')).click();
    await device.goOffline();
    await fill('classify', { severity: 'serious' });
    await form.unfold('firstPerson');
    await button(page, say('Add injured person', 'Getroffene toevoegen')).click();
    await fill('person', { personName: 'Jan Smit', relation: 'employee', under18: 'no', injuryType: '020' });
    await page.getByTestId('body-front-55_left').click();
    await form
      .field('bodyParts')
      .getByRole('checkbox', { name: say('left', 'links'), checked: true })
      .waitFor();
    await device.screenshot(`standard-body-${language}`);
    await fill('person', {
      mechanism: '30_height',
      treatment: 'admitted',
      permanent: 'no',
      absent: 'yes',
      returnedOn: '5-1-2026',
    });
    await form.field('returnedOn').getByText(say('before the incident', 'vóór het incident')).waitFor();
    await fill('person', { returnedOn: '15-1-2026', modifiedWork: 'no' });
    await expect.poll(() => form.field('workDaysLost').getByRole('textbox').inputValue()).toBe('4');
    await page
      .getByTestId('flag-inspectorate')
      .getByText(say('hospital admission', 'ziekenhuisopname'))
      .scrollIntoViewIfNeeded();
    await device.screenshot(`standard-flag-${language}`);

    await fill('event', {
      activity: 'Fitting a gutter',
      immediateAction: 'First aid, called 112',
      workRelation: 'at_work',
    });
    await form.pickRisk('Fatal, Possible', 'Dodelijk, Mogelijk');
    await device.screenshot(`standard-risk-${language}`);
    await fill('construction', {
      project: 'P-204',
      ourRole: 'main_contractor',
      workType: 'roofing',
      atHeight: 'yes',
      fallHeight: '1,2,3',
    });
    await form.field('fallHeight').getByText(say('Enter one number', 'Vul één getal in')).waitFor();
    expect(await form.field('fallHeight').getByRole('textbox').inputValue()).toBe('1,2,3');
    await device.screenshot(`standard-construction-${language}`);
    await fill('construction', {
      fallHeight: '2,8',
      access: 'ladder',
      fallProtection: 'none',
      induction: 'yes',
      inPlan: 'no',
    });
    await fill('investigation', { investigator: admin.name });
    await fill('work', {
      supervisor: 'Piet Bakker',
      vcaDiploma: 'b_vca',
      lmra: 'no',
      instructed: 'yes',
      tra: 'not_discussed',
      permit: 'not_required',
      ppe: 'correct',
      equipmentInspected: 'yes',
    });
    await fill('causes', {
      directCause: 'Ladder stood on a wet plate',
      rootCauses: ['procedures', 'housekeeping'],
    });
    await fill('followUp', {
      modifiedWorkOffered: 'not_possible',
      toolboxOn: '19-1-2026',
      managementSignoff: admin.name,
    });
    expect(await device.accessibilityFaults()).toEqual([]);
    await form.recordNotification('inspectorate', 'NLA-77');
    await form.untilComplete();
    await page.reload();
    await form.untilComplete();

    await device.goOnline();
    await expect
      .poll(() => onServer(admin))
      .toMatchObject({
        incidents: [
          {
            id,
            industryFields: { fallHeight: 2.8 },
          },
        ],
        causes: [{ factor: 'procedures' }, { factor: 'housekeeping' }],
        signoffs: [{ signed: true }],
        injuries: [{ personName: 'Jan Smit', bodyParts: ['55_left'], returnedOn: '2026-01-15' }],
        notices: [{ party: 'inspectorate', reference: 'NLA-77', notifiedBy: admin.name }],
      });

    await page.goto('/');
    await button(page, say('Accident register', 'Ongevallenregister')).click();
    await page
      .getByTestId('register-entry')
      .getByText(say('4 working days lost', '4 werkdagen verzuim'))
      .waitFor();
    await device.screenshot(`register-${language}`);
    await page.goto('/accident-register?year=2025');
    await shown(page, say('No accidents on the register', 'Geen ongevallen in het register')).waitFor();
  });

  test('a forklift near miss needs only the short form', async () => {
    const admin = await product.newOrganisation({ industry: 'logistics' });
    await admin.report({ title: 'Hand caught in a roller', anyoneHurt: 'yes' });
    const id = await admin.report({ title: 'Forklift nearly hit a picker', nearMiss: true });
    const device = await product.open(admin, { language, width, path: standardTab(id) });
    const { page } = device;
    const form = standardForm(page, language);
    const { say, fill } = form;

    await fill('classify', { severity: 'minor', anyoneHurt: 'yes' });
    await form.field('anyoneHurt').getByText(say('A near miss has no injury', 'is er geen letsel')).waitFor();
    await fill('classify', { anyoneHurt: 'no' });
    await fill('event', {
      activity: 'Order picking',
      immediateAction: 'Spoke to the driver',
      workRelation: 'at_work',
    });
    await form.pickRisk('Moderate, Likely', 'Matig, Waarschijnlijk');
    await fill('logistics', {
      zone: 'aisle',
      rackDamage: 'none',
      operation: 'reversing',
      vehicle: 'forklift',
      assetId: 'FT-7',
      driverTrained: 'yes',
      pedestrian: 'yes',
      segregation: 'no',
      adr: 'no',
    });
    await fill('hazard', { hazard: 'vehicle' });
    await fill('causes', { directCause: 'No mirror at the crossing' });
    await form.untilComplete();
    expect(await page.getByTestId('section-investigation').count()).toBe(0);

    const titles = () => page.getByTestId('incident-card').filter({ visible: true }).allInnerTexts();
    await page.goto('/');
    await openFromMenu(page, say('Incidents', 'Incidenten'));
    // A desk's table shows flags only, and leaves progress to the filters.
    const first = width === PHONE ? say('Form complete', 'Formulier compleet') : 'Forklift';
    await expect.poll(titles).toEqual([expect.stringContaining(first), expect.anything()]);
    await device.screenshot(`list-badges-${language}`);
    for (const filter of ['incomplete', 'flagged']) {
      await page.goto(`/incidents?form=${filter}`);
      await expect
        .poll(titles)
        .toEqual([expect.stringContaining(say('Check duty to report', 'Controleer meldplicht'))]);
    }
  });
});

test.each([
  { language: 'nl', width: PHONE },
  { language: 'en', width: DESKTOP },
] as const)(
  'a solvent spill is completed under ISO, in $language at $width px',
  async ({ language, width }) => {
    const admin = await product.newOrganisation({ industry: 'chemical' });
    const id = await admin.report({
      title: 'Acetone spill at the tank farm',
      category: 'environment',
      occurredAt,
      anyoneHurt: 'no',
    });
    await admin.create('action', {
      incidentId: id,
      title: 'Inspect hoses monthly',
      ownerUid: admin.uid,
      dueDate: '2026-02-01',
    });
    const device = await product.open(admin, { language, width, path: standardTab(id) });
    const { page } = device;
    const form = standardForm(page, language);
    const { say, fill, field } = form;

    await fill('classify', { severity: 'moderate' });
    await fill('event', {
      activity: 'Unloading a tanker',
      immediateAction: 'Closed the valve',
      workRelation: 'at_work',
    });
    await form.pickRisk('Moderate, Possible', 'Matig, Mogelijk');
    await fill('environment', { envType: 'spill', substance: 'Acetone', quantity: '1.250' });
    await field('quantity').getByRole('group').waitFor();
    await device.screenshot(`standard-ambiguous-${language}`);
    await field('quantity').getByRole('button', { name: '1250' }).click();
    await fill('environment', { quantityUnit: 'kg', recovered: '1300' });
    await field('recovered').getByText(say('more than was released', 'meer dan er is vrijgekomen')).waitFor();
    await fill('environment', {
      recovered: '900',
      medium: ['paving', 'sewer'],
      sourceStoppedAt: ['8-1-2026', '10:20'],
      offsite: 'no',
      cleanup: 'Absorbent, drain covered',
      permitBreach: 'no',
      unusualEvent: 'yes',
      aspectsReviewed: 'yes',
      emergencyPlan: 'partly',
    });
    await fill('chemical', { unit: 'T-12', mode: 'transfer', cas: '67-64-2' });
    await field('cas').getByText(say('last digit', 'laatste cijfer')).waitFor();
    await form.progress.getByText(say('1 answer not saved', '1 antwoord niet opgeslagen')).waitFor();
    expect(await field('cas').getByRole('textbox').inputValue()).toBe('67-64-2');
    await fill('chemical', {
      cas: '67-64-1',
      hazardClass: 'flammable',
      phase: 'liquid',
      indoors: 'no',
      maxHourKg: '1250',
      leakPoint: 'hose',
      consequences: 'none',
      pseTier: '2',
      barriers: 'bund',
      moc: 'no',
    });
    await fill('investigation', { investigator: admin.name });
    await fill('hazard', { eventKind: 'nonconformity', hazard: 'substance' });
    await fill('causes', {
      directCause: 'The hose burst',
      rootCauses: 'maintenance',
      workersInvolved: 'crew',
      similarEvents: 'no',
      riskAssessment: 'updated',
    });
    await fill('measures', {
      controlLevel: 'administrative',
      whyNotHigher: 'Fixed piping comes with the next stop',
      newRisksAssessed: 'yes',
      systemChange: 'no',
      communicated: 'toolbox',
      communicatedOn: '12-1-2026',
    });
    await device.screenshot(`standard-measures-${language}`);
    await form.recordNotification('environment_agency', 'DCMR-5');
    await form.untilComplete();

    await expect
      .poll(() => onServer(admin))
      .toMatchObject({
        incidents: [
          {
            standardFields: {
              substance: 'Acetone',
              quantity: 1250,
              sourceStoppedAt: '2026-01-08T09:20:00.000Z',
            },
            industryFields: { cas: '67-64-1' },
          },
        ],
        actions: [{ controlLevel: 'administrative' }],
      });
  },
);

test('the keyboard alone completes the form', async () => {
  const admin = await product.newOrganisation({ industry: 'general' });
  const id = await admin.report({ nearMiss: true, occurredAt });
  const { page } = await product.open(admin, { width: DESKTOP, path: standardTab(id) });
  const form = standardForm(page, 'en');
  const next = button(page, 'Next open question');
  const answered = async () => Number.parseInt(await form.progress.getByText(/^\d+ of \d+/).innerText());

  await next.waitFor();
  while (await next.count()) {
    const before = await answered();
    await next.press('Enter');
    const focused = page.locator('[data-testid^="question-"] :focus');
    const isText = await focused.evaluate((element) => element.matches('input, textarea'));
    const opensSheet = await focused.evaluate((element) => element.matches('[role=button]'));
    // Serves as a text and as a date.
    if (isText) await page.keyboard.type('12-1-2026');
    await page.keyboard.press(isText ? 'Tab' : 'Space');
    if (opensSheet) {
      const dialog = page.getByRole('dialog');
      await dialog.locator(':focus').waitFor();
      const tabTo = async (selector: string) => {
        while (!(await dialog.locator(selector).count())) await page.keyboard.press('Tab');
      };
      // A cause is described before its factor is picked.
      const isCause = await dialog.locator('textarea').count();
      if (isCause) await tabTo('textarea:focus').then(() => page.keyboard.type('Nobody owned it'));
      await tabTo('[role=radio]:focus');
      await page.keyboard.press('Space');
      if (isCause) await tabTo('button:focus:has-text("Save")').then(() => page.keyboard.press('Enter'));
      await dialog.waitFor({ state: 'detached' });
    }
    await expect.poll(answered).toBeGreaterThan(before);
  }
  await form.untilComplete();
});

test('a number that turns unreadable is not saved cut short, and Enter goes on to the next open question', async () => {
  const admin = await product.newOrganisation();
  const id = await admin.report({ industryFields: { atHeight: 'yes' } });
  const { page } = await product.open(admin, { width: DESKTOP, path: standardTab(id) });
  const { field } = standardForm(page, 'en');
  const height = field('fallHeight').getByRole('textbox');
  const stored = async () => ((await onServer(admin)).incidents?.[0] as Incident | undefined)?.industryFields;

  await height.fill('1,2');
  await page.keyboard.type(',3');
  await page.keyboard.press('Enter');
  await field('fallHeight').getByText('Enter one number').waitFor();
  expect(await stored()).toEqual({ atHeight: 'yes' });
  await height.fill('12.5');
  await page.keyboard.press('Enter');
  await field('access').locator(':focus').waitFor();
  await expect.poll(stored).toEqual({ atHeight: 'yes', fallHeight: 12.5 });
});

test('a closed incident is read-only, apart from the effectiveness review that is due', async () => {
  const admin = await product.newOrganisation();
  const standardFields = { directCause: 'Loose clamp', effectivenessDue: '2026-04-01' };
  const incidentId = await admin.report({ occurredAt, severity: 'serious', standardFields });
  await admin.create('action', {
    incidentId,
    title: 'Fit toe boards',
    ownerUid: admin.uid,
    dueDate: '2026-02-01',
    status: 'done',
  });
  await admin.push({ entity: 'incident', recordId: incidentId, fields: { status: 'closed' } });
  const device = await product.open(admin, { width: DESKTOP });
  const { page } = device;
  const form = standardForm(page, 'en');

  await page.getByRole('button', { name: /^Effectiveness review due/ }).click();
  await page.getByTestId('incident-card').filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Open in full' }).click();
  await page.getByRole('tab', { name: 'Standard' }).click();
  await form.field('directCause').getByText('Loose clamp').waitFor();
  expect(await form.field('directCause').getByRole('textbox').count()).toBe(0);
  await form.fill('review', {
    effectiveness: 'partly',
    effectivenessEvidence: 'Two rounds without findings',
  });
  await device.screenshot('standard-closed');
  await expect
    .poll(() => onServer(admin))
    .toMatchObject({ incidents: [{ status: 'closed', standardFields: { effectiveness: 'partly' } }] });
});
