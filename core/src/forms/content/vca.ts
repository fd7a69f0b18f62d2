import {
  FULL,
  healthOptions,
  is,
  needed,
  NONE,
  NOT_APPLICABLE,
  NOT_REQUIRED,
  optional,
  options,
  section,
  yes,
} from './build';
import { DIRECT_CAUSE, HURT, ROOT_CAUSES } from './core';

export const PROJECT = needed('project', 'text', 'Project number', 'Projectnummer');

export const VCA_PROFILE = [
  section('work', 'Work and preparation', 'Werk en voorbereiding', [
    needed('vcaClass', 'one', 'Incident class', 'Soort incident', {
      options: [
        ...healthOptions(
          ['fatal', 'Fatal accident', 'Dodelijk ongeval'],
          ['lost_time', 'Lost-time accident', 'Ongeval met verzuim'],
          ['restricted', 'Accident with modified work', 'Ongeval met aangepast werk'],
          ['no_lost_time', 'Accident without lost time', 'Ongeval zonder verzuim'],
        ),
        ...options(
          ['near_miss', 'Near miss', 'Bijna-ongeval'],
          ['unsafe', 'Unsafe situation or act', 'Onveilige situatie of handeling'],
          ['damage', 'Damage', 'Materiële schade'],
          ['environment', 'Environmental incident', 'Milieu-incident'],
        ),
      ],
    }),
    PROJECT,
    optional('client', 'text', 'Client', 'Opdrachtgever'),
    needed('supervisor', 'person', 'Supervisor', 'Direct leidinggevende'),
    needed('vcaDiploma', 'one', 'Valid VCA diploma', 'Geldig VCA-diploma', {
      options: options(['b_vca', 'B-VCA'], ['vol_vca', 'VOL-VCA'], NONE, NOT_APPLICABLE),
      when: yes('personInvolved'),
    }),
    needed('lmra', 'ynu', 'Last-minute risk analysis done', 'LMRA uitgevoerd'),
    needed('instructed', 'ynu', 'Instructed for this task', 'Instructie of toolbox gehad', { when: FULL }),
    needed('tra', 'one', 'Task risk analysis', 'TRA aanwezig en besproken', {
      options: options(
        ['yes', 'Yes', 'Ja'],
        ['not_discussed', 'Not discussed', 'Niet besproken'],
        ['no', 'No', 'Nee'],
        NOT_REQUIRED,
      ),
      when: FULL,
    }),
    needed('permit', 'one', 'Work permit', 'Werkvergunning', {
      options: options(
        ['followed', 'Followed', 'Nageleefd'],
        ['not_followed', 'Not followed', 'Niet nageleefd'],
        ['missing', 'Missing', 'Ontbrak'],
        NOT_REQUIRED,
      ),
      when: FULL,
    }),
    needed('permitNumber', 'text', 'Permit number', 'Vergunningnummer', {
      when: is('permit', 'followed', 'not_followed'),
    }),
    needed('ppe', 'one', 'PPE', 'PBM gebruikt', {
      options: options(
        ['correct', 'Correct', 'Juist'],
        ['wrong_or_defective', 'Wrong or defective', 'Onjuist of defect'],
        ['not_worn', 'Not worn', 'Niet gedragen'],
        ['not_available', 'Not available', 'Niet beschikbaar'],
        NOT_APPLICABLE,
      ),
      when: HURT,
    }),
    needed('equipmentInspected', 'ynu', 'Equipment inspection valid', 'Arbeidsmiddel gekeurd', {
      when: yes('equipmentInvolved'),
    }),
  ]),
  section('causes', 'Causes', 'Oorzaken', [DIRECT_CAUSE, ROOT_CAUSES]),
  section('followUp', 'Follow-up', 'Opvolging', [
    needed('modifiedWorkOffered', 'one', 'Modified work offered', 'Aangepast werk aangeboden', {
      options: options(
        ['accepted', 'Accepted', 'Aanvaard'],
        ['declined', 'Declined', 'Niet aanvaard'],
        ['not_possible', 'Not possible', 'Niet mogelijk'],
      ),
      sensitivity: 'health',
      when: yes('cannotDoOwnWork'),
    }),
    needed('toolboxOn', 'date', 'Discussed in toolbox meeting', 'Besproken in toolbox', { when: FULL }),
    needed('managementSignoff', 'member', 'Seen by management', 'Gezien door directie', { when: FULL }),
    needed('managementSignoffOn', 'date', 'Seen on', 'Gezien op', { when: { key: 'managementSignoff' } }),
  ]),
];
