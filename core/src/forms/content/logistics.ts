import { ASSET_ID } from './blocks';
import { any, is, needed, NONE, optional, options, section, yes } from './build';

const DRIVEN_VEHICLES = ['forklift', 'reach_truck', 'pallet_truck', 'lorry', 'van'];

const VEHICLE = is('vehicle', ...DRIVEN_VEHICLES);
const ADR = yes('adr');
const ADR_CLASSES = ['1', '2', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9'];

export const LOGISTICS = section('logistics', 'Logistics', 'Logistiek', [
  needed('zone', 'one', 'Area', 'Zone', {
    options: options(
      ['dock', 'Dock', 'Laaddock'],
      ['aisle', 'Aisle', 'Gangpad'],
      ['yard', 'Yard', 'Buitenterrein'],
      ['public_road', 'Public road', 'Openbare weg'],
      ['customer', 'At a customer', 'Bij klant'],
    ),
  }),
  needed('trailerSecured', 'one', 'Trailer secured', 'Trailer geborgd', {
    options: options(
      ['chock', 'Chock', 'Wielkeg'],
      ['restraint', 'Wheel restraint', 'Wielblokkering'],
      ['none', 'Not secured', 'Niet'],
    ),
    when: is('zone', 'dock'),
  }),
  needed('rackDamage', 'one', 'Racking damage (EN 15635)', 'Stellingschade (EN 15635)', {
    options: options(NONE, ['green', 'Green', 'Groen'], ['amber', 'Amber', 'Oranje'], ['red', 'Red', 'Rood']),
    when: is('zone', 'aisle'),
  }),
  needed('operation', 'one', 'Operation', 'Handeling', {
    options: options(
      ['loading', 'Loading', 'Laden'],
      ['unloading', 'Unloading', 'Lossen'],
      ['picking', 'Picking', 'Orderpicken'],
      ['driving', 'Driving', 'Rijden'],
      ['reversing', 'Reversing', 'Achteruitrijden'],
      ['coupling', 'Coupling', 'Koppelen'],
    ),
  }),
  needed('vehicle', 'one', 'Vehicle', 'Transportmiddel', {
    options: options(
      ['forklift', 'Forklift', 'Heftruck'],
      ['reach_truck', 'Reach truck', 'Reachtruck'],
      ['pallet_truck', 'Pallet truck', 'Pallettruck (EPT)'],
      ['lorry', 'Lorry', 'Vrachtwagen'],
      ['van', 'Van', 'Bestelbus'],
      ['conveyor', 'Conveyor', 'Transportband'],
      NONE,
    ),
  }),
  { ...ASSET_ID, when: is('vehicle', ...DRIVEN_VEHICLES, 'conveyor') },
  needed('driverTrained', 'ynu', 'Driver demonstrably trained', 'Bestuurder aantoonbaar opgeleid', {
    when: VEHICLE,
  }),
  optional('preUseCheck', 'ynu', 'Pre-use check done', 'Dagelijkse controle gedaan', { when: VEHICLE }),
  optional('seatbelt', 'ynu', 'Restraint used', 'Gordel of beugel gebruikt', {
    when: is('vehicle', 'forklift', 'lorry', 'van'),
  }),
  needed('pedestrian', 'ynu', 'Pedestrian involved', 'Voetganger betrokken', { when: VEHICLE }),
  needed('segregation', 'ynu', 'Routes separated', 'Loop- en rijroutes gescheiden', {
    when: yes('pedestrian'),
  }),
  optional('loadSecured', 'ynu', 'Load secured', 'Lading gezekerd', { when: is('vehicle', 'lorry', 'van') }),
  needed('adr', 'ynu', 'Dangerous goods (ADR)', 'Gevaarlijke stoffen (ADR)'),
  optional('cmr', 'text', 'Consignment note (CMR)', 'Vrachtbriefnummer (CMR)', {
    when: any(is('objectType', 'cargo'), is('vehicle', 'lorry', 'van'), ADR),
  }),
  needed('unNumber', 'text', 'UN number', 'UN-nummer', { format: 'un', when: ADR }),
  needed('adrClass', 'one', 'ADR class', 'ADR-klasse', {
    options: options(...ADR_CLASSES.map((name) => [name.replace('.', '_'), name] as const)),
    when: ADR,
  }),
  needed('packingGroup', 'one', 'Packing group', 'Verpakkingsgroep', {
    options: options(['i', 'I'], ['ii', 'II'], ['iii', 'III'], NONE),
    when: ADR,
  }),
  needed('transportCategory', 'one', 'Transport category', 'Vervoerscategorie', {
    options: options(...['0', '1', '2', '3', '4'].map((code) => [code, code] as const)),
    when: ADR,
  }),
  needed('quantityLost', 'number', 'Amount lost (0 if none)', 'Verlies (0 als er niets vrijkwam)', {
    unit: 'kg / l',
    min: 0,
    when: ADR,
  }),
]);
