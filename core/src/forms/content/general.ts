import { any, healthOptions, is, needed, optional, section, yes } from './build';
import { HURT } from './core';

export const GENERAL = section('general', [
  // Becomes a pick list once the organisation has listed its departments.
  needed('department', 'text'),
  needed('placeType', 'one', {
    options: ['office', 'workshop', 'store', 'stairs', 'outside', 'on_the_road', 'customer', 'home'],
  }),
  optional('shift', 'one', {
    options: ['day', 'evening', 'night', 'on_call'],
  }),
  needed('routine', 'ynu'),
  optional('alone', 'ynu'),
  optional('equipment', 'text'),
  optional('conditions', 'many', {
    options: ['slippery', 'dark', 'noisy', 'hot_or_cold', 'cluttered', 'time_pressure'],
  }),
  needed('bhv', 'ynu'),
  optional('services', 'many', {
    options: [...healthOptions('services', 'ambulance'), 'fire_brigade', 'police'],
    when: any(yes('bhv'), HURT),
  }),
  needed('aftercare', 'ynu', {
    sensitivity: 'health',
    when: any(is('severity', 'serious', 'fatal'), is('hazard', 'aggression')),
  }),
]);
