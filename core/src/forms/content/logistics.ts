import { inEveryLanguage } from '../../text/languages';
import { ASSET_ID } from './blocks';
import { any, is, needed, optional, section, yes } from './build';

const DRIVEN_VEHICLES = ['forklift', 'reach_truck', 'pallet_truck', 'lorry', 'van'];

const VEHICLE = is('vehicle', ...DRIVEN_VEHICLES);
const ADR = yes('adr');
const ADR_CLASSES = ['1', '2', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9'];

const numbered = (name: string) => ({ code: name.replace('.', '_'), label: inEveryLanguage(name) });

export const LOGISTICS = section('logistics', [
  needed('zone', 'one', {
    options: ['dock', 'aisle', 'yard', 'public_road', 'customer'],
  }),
  needed('trailerSecured', 'one', {
    options: ['chock', 'restraint', 'none'],
    when: is('zone', 'dock'),
  }),
  needed('rackDamage', 'one', {
    options: ['none', 'green', 'amber', 'red'],
    when: is('zone', 'aisle'),
  }),
  needed('operation', 'one', {
    options: ['loading', 'unloading', 'picking', 'driving', 'reversing', 'coupling'],
  }),
  needed('vehicle', 'one', {
    options: ['forklift', 'reach_truck', 'pallet_truck', 'lorry', 'van', 'conveyor', 'none'],
  }),
  { ...ASSET_ID, when: is('vehicle', ...DRIVEN_VEHICLES, 'conveyor') },
  needed('driverTrained', 'ynu', {
    when: VEHICLE,
  }),
  optional('preUseCheck', 'ynu', { when: VEHICLE }),
  optional('seatbelt', 'ynu', {
    when: is('vehicle', 'forklift', 'lorry', 'van'),
  }),
  needed('pedestrian', 'ynu', { when: VEHICLE }),
  needed('segregation', 'ynu', {
    when: yes('pedestrian'),
  }),
  optional('loadSecured', 'ynu', { when: is('vehicle', 'lorry', 'van') }),
  needed('adr', 'ynu'),
  optional('cmr', 'text', {
    when: any(is('objectType', 'cargo'), is('vehicle', 'lorry', 'van'), ADR),
  }),
  needed('unNumber', 'text', { format: 'un', when: ADR }),
  needed('adrClass', 'one', {
    options: ADR_CLASSES.map(numbered),
    when: ADR,
  }),
  needed('packingGroup', 'one', {
    options: ['i', 'ii', 'iii', 'none'],
    when: ADR,
  }),
  needed('transportCategory', 'one', {
    options: ['0', '1', '2', '3', '4'].map(numbered),
    when: ADR,
  }),
  needed('quantityLost', 'number', {
    unit: 'kg / l',
    min: 0,
    when: ADR,
  }),
]);
