import { controlLevelLabels } from '../../text/vocabulary';
import { optionsFrom } from '../definition';
import { all, FULL, is, label, needed, optional, options, section, yes, YES_PARTLY_NO } from './build';
import { DIRECT_CAUSE, ROOT_CAUSES } from './core';

const REVIEWED = { key: 'effectiveness' };

export const ISO_PROFILE = [
  section('hazard', 'Hazard', 'Gevaar', [
    needed('eventKind', 'one', 'Kind of event', 'Soort gebeurtenis', {
      options: options(
        ['injury', 'Injury', 'Letsel'],
        ['ill_health', 'Ill health', 'Gezondheidsklacht'],
        ['near_miss', 'Near miss', 'Bijna-ongeval'],
        ['nonconformity', 'Nonconformity', 'Afwijking'],
      ),
    }),
    needed('hazard', 'one', 'Type of hazard', 'Soort gevaar', {
      options: options(
        ['height', 'Height', 'Hoogte'],
        ['trip', 'Slip or trip', 'Struikelen'],
        ['machine', 'Machine'],
        ['vehicle', 'Vehicle', 'Voertuig'],
        ['lifting', 'Lifting', 'Hijsen'],
        ['electricity', 'Electricity', 'Elektriciteit'],
        ['substance', 'Hazardous substance', 'Gevaarlijke stof'],
        ['fire', 'Fire', 'Brand'],
        ['pressure', 'Pressure', 'Druk'],
        ['physical_load', 'Physical load', 'Fysieke belasting'],
        ['noise', 'Noise', 'Geluid'],
        ['aggression', 'Aggression', 'Agressie'],
        ['other', 'Other', 'Anders'],
      ),
    }),
  ]),
  section('causes', 'Causes', 'Oorzaken', [
    DIRECT_CAUSE,
    ROOT_CAUSES,
    needed('workersInvolved', 'many', 'Workers who took part', 'Medewerkers betrokken bij onderzoek', {
      options: options(
        ['person_involved', 'Person involved', 'Betrokkene'],
        ['crew', 'Crew', 'Ploeg'],
        ['works_council', 'Works council or HSE committee', 'OR of VGM-commissie'],
        ['prevention_officer', 'Prevention officer', 'Preventiemedewerker'],
        ['none', 'Nobody', 'Niemand'],
      ),
      when: FULL,
    }),
    needed('similarEvents', 'ynu', 'Happened or possible elsewhere?', 'Eerder gebeurd of elders mogelijk?', {
      when: FULL,
    }),
    optional('similarIncidents', 'incidents', 'Similar incidents', 'Vergelijkbare incidenten', {
      when: yes('similarEvents'),
    }),
    needed('riskAssessment', 'one', 'Risk assessment reviewed', 'RI&E/TRA beoordeeld', {
      options: options(
        ['adequate', 'Adequate', 'Voldoet'],
        ['updated', 'Updated', 'Aangepast'],
        ['risk_missing', 'Risk was missing', 'Risico ontbrak'],
      ),
      when: FULL,
    }),
  ]),
  section('measures', 'Measures', 'Maatregelen', [
    needed('controlLevel', 'controls', 'Level of control', 'Niveau van de maatregel', {
      options: optionsFrom(controlLevelLabels),
      help: label('For each action, strongest first.', 'Per actie, de sterkste eerst.'),
      when: yes('hasActions'),
    }),
    needed('whyNotHigher', 'long', 'Why no stronger measure?', 'Waarom geen bronmaatregel?', {
      when: all(FULL, yes('onlyWeakControls')),
    }),
    needed('newRisksAssessed', 'ynu', 'New risks of the measure assessed', "Nieuwe risico's beoordeeld", {
      when: all(FULL, yes('hasActions')),
    }),
    needed('systemChange', 'ynu', 'Management system changed', 'Managementsysteem aangepast', { when: FULL }),
    needed('systemChangeText', 'text', 'What was changed?', 'Wat is er aangepast?', {
      when: yes('systemChange'),
    }),
    needed('communicated', 'many', 'Outcome shared through', 'Teruggekoppeld via', {
      options: options(
        ['toolbox', 'Toolbox talk', 'Toolbox'],
        ['safety_alert', 'Safety alert'],
        ['team_meeting', 'Team meeting', 'Werkoverleg'],
        ['works_council', 'Works council', 'OR'],
      ),
      when: FULL,
    }),
    needed('communicatedOn', 'date', 'Shared on', 'Teruggekoppeld op', { when: { key: 'communicated' } }),
  ]),
  section('review', 'Effectiveness review', 'Effectiviteitstoets', [
    needed('effectivenessDue', 'date', 'Effectiveness check due', 'Datum effectiviteitstoets', {
      help: label('Proposed: 90 days after the last action.', 'Voorstel: 90 dagen na de laatste actie.'),
      when: FULL,
    }),
    needed('effectiveness', 'one', 'Did it work?', 'Maatregel doeltreffend?', {
      options: options(...YES_PARTLY_NO),
      help: label('You can answer this after closing.', 'Dit kun je ook na het afsluiten invullen.'),
      when: is('actionsDone', 'yes'),
    }),
    needed('effectivenessBy', 'member', 'Checked by', 'Getoetst door', { when: REVIEWED }),
    needed('effectivenessOn', 'date', 'Checked on', 'Getoetst op', { when: REVIEWED }),
    needed('effectivenessEvidence', 'long', 'Evidence', 'Bewijs', { when: REVIEWED }),
  ]),
];
