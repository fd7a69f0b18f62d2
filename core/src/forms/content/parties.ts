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
