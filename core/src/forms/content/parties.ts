import type { Sensitivity } from '../../records/kind';
import type { Party } from '../../records/notice';
import type { Label } from '../definition';
import { label } from './build';

export const partyLabels: Record<Party, Label> = {
  inspectorate: label('Arbeidsinspectie'),
  environment_agency: label('Omgevingsdienst'),
  ilt: label('ILT'),
  client: label('Client', 'Opdrachtgever'),
  agency: label('Agency', 'Uitzendbureau'),
  insurer: label('Insurer', 'Verzekeraar'),
  works_council: label('Works council', 'OR'),
  police: label('Police', 'Politie'),
};

/** That a party was told, or why not, can betray how an injury turned out, unless it only hears of releases. */
export const partySensitivity = (party: Party): Sensitivity =>
  party === 'environment_agency' || party === 'ilt' ? 'confidential' : 'health';
