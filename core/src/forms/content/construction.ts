import { FULL, is, needed, optional, section, yes } from './build';
import { PROJECT } from './vca';

const AT_HEIGHT = yes('atHeight');
const LIFTING = is('workType', 'lifting');
const DIGGING = is('workType', 'earthworks');

export const CONSTRUCTION = section('construction', [
  PROJECT,
  optional('companyInvolved', 'text'),
  needed('ourRole', 'one', {
    options: ['main_contractor', 'subcontractor', 'joint_venture'],
  }),
  needed('workType', 'one', {
    options: [
      'earthworks',
      'structure',
      'finishing',
      'roofing',
      'installation',
      'lifting',
      'demolition',
      'roadworks',
    ],
  }),
  needed('liftPlan', 'ynu', { when: LIFTING }),
  needed('loadKg', 'number', { unit: 'kg', min: 0, when: LIFTING }),
  needed('klic', 'ynu', { when: DIGGING }),
  needed('klicNumber', 'text', { when: yes('klic') }),
  needed('trialTrench', 'ynu', { when: DIGGING }),
  needed('utilityHit', 'one', {
    options: ['none', 'gas', 'power', 'water', 'data', 'sewer'],
    when: DIGGING,
  }),
  needed('atHeight', 'ynu'),
  needed('fallHeight', 'number', {
    unit: 'm',
    min: 0,
    max: 1000,
    helpFrom: 2.5,
    help: true,
    when: AT_HEIGHT,
  }),
  needed('access', 'one', {
    options: ['ladder', 'scaffold', 'tower', 'mewp', 'roof', 'floor_edge'],
    when: AT_HEIGHT,
  }),
  needed('fallProtection', 'many', {
    options: ['guardrail', 'net', 'harness', 'none'],
    when: AT_HEIGHT,
  }),
  needed('scaffoldTag', 'ynu', {
    when: is('access', 'scaffold', 'tower'),
  }),
  needed('induction', 'ynu', {
    when: yes('personInvolved'),
  }),
  needed('inPlan', 'ynu', { when: FULL }),
  optional('languageBarrier', 'ynu', { when: FULL }),
]);
