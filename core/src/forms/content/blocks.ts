import { any, FULL, is, needed, optional, section, yes } from './build';

export const SUBSTANCE = needed('substance', 'text');
export const ASSET_ID = needed('assetId', 'text');

const RELEASE = is('envType', 'spill', 'emission', 'discharge');

export const ENVIRONMENT = section(
  'environment',
  [
    needed('envType', 'one', {
      options: [
        'spill',
        'emission',
        'discharge',
        'waste',
        'nuisance',
        'asbestos',
        'contaminated_soil',
        'wildlife',
      ],
    }),
    { ...SUBSTANCE, when: RELEASE },
    needed('quantity', 'number', { min: 0, when: RELEASE }),
    needed('quantityUnit', 'one', {
      options: ['l', 'kg', 'm3'],
      when: RELEASE,
    }),
    optional('quantityEstimated', 'one', {
      options: ['no', 'yes'],
      when: RELEASE,
    }),
    optional('recovered', 'number', {
      min: 0,
      when: is('envType', 'spill'),
    }),
    needed('medium', 'many', {
      options: ['bund', 'paving', 'soil', 'groundwater', 'surface_water', 'sewer', 'air'],
      when: RELEASE,
    }),
    needed('sourceStoppedAt', 'datetime', { when: RELEASE }),
    needed('offsite', 'ynu'),
    optional('complaints', 'int', { min: 0, when: yes('offsite') }),
    needed('cleanup', 'long'),
    optional('wasteRemoved', 'ynu'),
    optional('wasteRef', 'text', {
      when: yes('wasteRemoved'),
    }),
    needed('permitBreach', 'ynu'),
    needed('unusualEvent', 'ynu'),
    needed('aspectsReviewed', 'ynu', {
      when: FULL,
    }),
    needed('emergencyPlan', 'one', {
      options: ['yes', 'partly', 'no', 'not_used'],
      when: FULL,
    }),
  ],
  yes('environmentAffected'),
);

export const DAMAGE = section(
  'damage',
  [
    needed('objectType', 'one', {
      options: ['vehicle', 'plant', 'tool', 'building', 'cable_or_pipe', 'cargo', 'works'],
    }),
    { ...ASSET_ID, when: is('objectType', 'vehicle', 'plant') },
    needed('owner', 'one', {
      options: ['own', 'hired', 'client', 'third_party'],
    }),
    needed('otherParty', 'text', {
      when: is('owner', 'hired', 'client', 'third_party'),
    }),
    needed('damageCause', 'one', {
      options: ['collision', 'dropped', 'digging', 'fire', 'water_or_storm', 'failure', 'theft_or_vandalism'],
    }),
    needed('damageText', 'long'),
    needed('outOfService', 'ynu', {
      when: any(is('category', 'equipment_damage'), is('objectType', 'vehicle', 'plant', 'tool')),
    }),
    optional('releasedBy', 'member', {
      when: yes('outOfService'),
    }),
    optional('releasedOn', 'date', { when: yes('outOfService') }),
    optional('downtime', 'number', { min: 0 }),
    needed('costEstimate', 'money'),
    optional('costActual', 'money'),
    optional('claimRef', 'text'),
    optional('policeRef', 'text', {
      when: is('damageCause', 'theft_or_vandalism', 'collision'),
    }),
  ],
  yes('damaged'),
);
