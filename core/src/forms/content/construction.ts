import { FULL, is, label, needed, NONE, optional, options, section, yes } from './build';
import { PROJECT } from './vca';

const AT_HEIGHT = yes('atHeight');
const LIFTING = is('workType', 'lifting');
const DIGGING = is('workType', 'earthworks');

export const CONSTRUCTION = section('construction', 'Construction', 'Bouw', [
  PROJECT,
  optional('companyInvolved', 'text', 'Company involved', 'Betrokken bedrijf'),
  needed('ourRole', 'one', 'Our role', 'Onze rol', {
    options: options(
      ['main_contractor', 'Main contractor', 'Hoofdaannemer'],
      ['subcontractor', 'Subcontractor', 'Onderaannemer'],
      ['joint_venture', 'Joint venture', 'Combinant'],
    ),
  }),
  needed('workType', 'one', 'Type of work', 'Soort werk', {
    options: options(
      ['earthworks', 'Earthworks', 'Grondwerk'],
      ['structure', 'Structure', 'Ruwbouw'],
      ['finishing', 'Finishing', 'Afbouw'],
      ['roofing', 'Roofing', 'Dakwerk'],
      ['installation', 'Installation', 'Installatie'],
      ['lifting', 'Lifting', 'Hijswerk'],
      ['demolition', 'Demolition', 'Sloop'],
      ['roadworks', 'Roadworks', 'Wegwerk'],
    ),
  }),
  needed('liftPlan', 'ynu', 'Lift plan', 'Hijsplan', { when: LIFTING }),
  needed('loadKg', 'number', 'Load', 'Last', { unit: 'kg', min: 0, when: LIFTING }),
  needed('klic', 'ynu', 'Dig notification (KLIC)', 'KLIC-melding', { when: DIGGING }),
  needed('klicNumber', 'text', 'KLIC number', 'KLIC-nummer', { when: yes('klic') }),
  needed('trialTrench', 'ynu', 'Trial trenches dug', 'Proefsleuven gegraven', { when: DIGGING }),
  needed('utilityHit', 'one', 'Utility hit', 'Geraakte kabel of leiding', {
    options: options(
      NONE,
      ['gas', 'Gas'],
      ['power', 'Power', 'Elektra'],
      ['water', 'Water'],
      ['data', 'Data'],
      ['sewer', 'Sewer', 'Riool'],
    ),
    when: DIGGING,
  }),
  needed('atHeight', 'ynu', 'Work at height', 'Werken op hoogte'),
  needed('fallHeight', 'number', 'Fall height', 'Valhoogte', {
    unit: 'm',
    min: 0,
    max: 1000,
    helpFrom: 2.5,
    help: label(
      'From 2.5 m, fall protection is always required.',
      'Vanaf 2,5 m is valbeveiliging altijd verplicht.',
    ),
    when: AT_HEIGHT,
  }),
  needed('access', 'one', 'Working from', 'Gewerkt vanaf', {
    options: options(
      ['ladder', 'Ladder'],
      ['scaffold', 'Scaffold', 'Steiger'],
      ['tower', 'Tower', 'Rolsteiger'],
      ['mewp', 'Aerial platform', 'Hoogwerker'],
      ['roof', 'Roof', 'Dak'],
      ['floor_edge', 'Floor edge', 'Vloerrand of sparing'],
    ),
    when: AT_HEIGHT,
  }),
  needed('fallProtection', 'many', 'Fall protection', 'Valbeveiliging', {
    options: options(
      ['guardrail', 'Guardrail', 'Leuning'],
      ['net', 'Net', 'Vangnet'],
      ['harness', 'Harness', 'Harnas'],
      NONE,
    ),
    when: AT_HEIGHT,
  }),
  needed('scaffoldTag', 'ynu', 'Scaffold released', 'Steiger vrijgegeven', {
    when: is('access', 'scaffold', 'tower'),
  }),
  needed('induction', 'ynu', 'Site induction done', 'GPI of projectinstructie gevolgd', {
    when: yes('personInvolved'),
  }),
  needed('inPlan', 'ynu', 'Risk covered by H&S plan', 'Risico in V&G-plan', { when: FULL }),
  optional('languageBarrier', 'ynu', 'Language played a part', 'Taalbarrière speelde mee', { when: FULL }),
]);
