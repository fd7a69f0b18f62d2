import { SUBSTANCE } from './blocks';
import { FULL, is, needed, optional, section, yes } from './build';

const LOPC = yes('lopc');

export const CHEMICAL = section('chemical', [
  needed('unit', 'text'),
  needed('mode', 'one', {
    options: ['normal', 'start_up', 'shutdown', 'maintenance', 'transfer', 'upset'],
  }),
  needed('lopc', 'ynu'),
  { ...SUBSTANCE, when: LOPC },
  optional('cas', 'text', {
    format: 'cas',
    help: true,
    when: LOPC,
  }),
  needed('hazardClass', 'many', {
    options: ['toxic', 'flammable', 'corrosive', 'oxidising', 'cmr', 'environment', 'none'],
    when: LOPC,
  }),
  needed('phase', 'one', {
    options: ['gas', 'liquid', 'solid'],
    when: LOPC,
  }),
  needed('indoors', 'ynu', { when: LOPC }),
  needed('quantityKg', 'number', {
    unit: 'kg',
    min: 0,
    when: LOPC,
  }),
  needed('maxHourKg', 'number', { unit: 'kg', min: 0, when: LOPC }),
  needed('leakPoint', 'one', {
    options: ['flange', 'valve', 'hose', 'pump', 'pipe', 'tank', 'relief', 'other'],
    when: LOPC,
  }),
  needed('consequences', 'many', {
    options: ['fire', 'explosion', 'exposure', 'site_evacuation', 'public_evacuation', 'none'],
    when: LOPC,
  }),
  needed('directCost', 'money', {
    when: is('consequences', 'fire', 'explosion'),
  }),
  needed('pseTier', 'one', {
    options: ['1', '2', '3', '4', 'not_applicable'],
    help: true,
  }),
  needed('barriers', 'many', {
    options: ['alarm', 'trip', 'relief', 'bund', 'isolation', 'gas_test', 'procedure', 'none'],
    when: FULL,
  }),
  needed('moc', 'ynu', { when: FULL }),
  needed('majorAccident', 'ynu', { when: yes('sevesoSite') }),
]);
