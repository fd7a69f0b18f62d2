import { FULL, healthOptions, is, needed, optional, section, yes } from './build';
import { DIRECT_CAUSE, HURT, riskAssessment, ROOT_CAUSES } from './core';

export const PROJECT = needed('project', 'text');

export const VCA_PROFILE = [
  section('work', [
    needed('vcaClass', 'one', {
      options: [
        ...healthOptions('vcaClass', 'fatal', 'lost_time', 'restricted', 'no_lost_time'),
        'near_miss',
        'unsafe',
        'damage',
        'environment',
      ],
    }),
    PROJECT,
    optional('client', 'text'),
    needed('supervisor', 'person'),
    needed('vcaDiploma', 'one', {
      options: ['b_vca', 'vol_vca', 'none', 'not_applicable'],
      when: yes('personInvolved'),
    }),
    needed('lmra', 'ynu'),
    needed('instructed', 'ynu', { when: FULL }),
    needed('tra', 'one', {
      options: ['yes', 'not_discussed', 'no', 'not_required'],
      when: FULL,
    }),
    needed('permit', 'one', {
      options: ['followed', 'not_followed', 'missing', 'not_required'],
      when: FULL,
    }),
    needed('permitNumber', 'text', {
      when: is('permit', 'followed', 'not_followed'),
    }),
    needed('ppe', 'one', {
      options: ['correct', 'wrong_or_defective', 'not_worn', 'not_available', 'not_applicable'],
      when: HURT,
    }),
    needed('equipmentInspected', 'ynu', {
      when: yes('equipmentInvolved'),
    }),
  ]),
  section('causes', [DIRECT_CAUSE, ROOT_CAUSES, ...riskAssessment(optional)]),
  section('followUp', [
    needed('modifiedWorkOffered', 'one', {
      options: ['accepted', 'declined', 'not_possible'],
      sensitivity: 'health',
      when: yes('cannotDoOwnWork'),
    }),
    needed('toolboxOn', 'date', { when: FULL }),
    needed('managementSignoff', 'member', { when: FULL }),
    needed('managementSignoffOn', 'date', { when: { key: 'managementSignoff' } }),
  ]),
];
