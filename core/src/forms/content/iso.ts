import { controlLevelLabels } from '../../text/vocabulary';
import { optionsFrom } from '../definition';
import { all, FULL, is, needed, optional, section, yes } from './build';
import { DIRECT_CAUSE, riskAssessment, ROOT_CAUSES } from './core';

const REVIEWED = { key: 'effectiveness' };

export const ISO_PROFILE = [
  section('hazard', [
    needed('eventKind', 'one', {
      options: ['injury', 'ill_health', 'near_miss', 'nonconformity'],
    }),
    needed('hazard', 'one', {
      options: [
        'height',
        'trip',
        'machine',
        'vehicle',
        'lifting',
        'electricity',
        'substance',
        'fire',
        'pressure',
        'physical_load',
        'noise',
        'aggression',
        'other',
      ],
    }),
  ]),
  section('causes', [
    DIRECT_CAUSE,
    ROOT_CAUSES,
    needed('workersInvolved', 'many', {
      options: ['person_involved', 'crew', 'works_council', 'prevention_officer', 'none'],
      when: FULL,
    }),
    needed('similarEvents', 'ynu', {
      when: FULL,
    }),
    optional('similarIncidents', 'incidents', {
      when: yes('similarEvents'),
    }),
    ...riskAssessment(needed),
  ]),
  section('measures', [
    needed('controlLevel', 'controls', {
      options: optionsFrom(controlLevelLabels),
      help: true,
      when: yes('hasActions'),
    }),
    needed('whyNotHigher', 'long', {
      when: all(FULL, yes('onlyWeakControls')),
    }),
    needed('newRisksAssessed', 'ynu', {
      when: all(FULL, yes('hasActions')),
    }),
    needed('systemChange', 'ynu', { when: FULL }),
    needed('systemChangeText', 'text', {
      when: yes('systemChange'),
    }),
    needed('communicated', 'many', {
      options: ['toolbox', 'safety_alert', 'team_meeting', 'works_council'],
      when: FULL,
    }),
    needed('communicatedOn', 'date', { when: { key: 'communicated' } }),
  ]),
  section('review', [
    needed('effectivenessDue', 'date', {
      help: true,
      when: FULL,
    }),
    needed('effectiveness', 'one', {
      options: ['yes', 'partly', 'no'],
      help: true,
      when: is('actionsDone', 'yes'),
    }),
    needed('effectivenessBy', 'member', { when: REVIEWED }),
    needed('effectivenessOn', 'date', { when: REVIEWED }),
    needed('effectivenessEvidence', 'long', { when: REVIEWED }),
  ]),
];
