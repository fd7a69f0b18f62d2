import { any, healthOptions, is, needed, optional, options, section, yes } from './build';
import { HURT } from './core';

export const GENERAL = section('general', 'General', 'Algemeen', [
  // Becomes a pick list once the organisation has listed its departments.
  needed('department', 'text', 'Department', 'Afdeling'),
  needed('placeType', 'one', 'Kind of place', 'Soort plek', {
    options: options(
      ['office', 'Office', 'Kantoor'],
      ['workshop', 'Workshop', 'Werkplaats'],
      ['store', 'Store', 'Magazijn'],
      ['stairs', 'Stairs', 'Trap'],
      ['outside', 'Outside', 'Buiten'],
      ['on_the_road', 'On the road', 'Onderweg'],
      ['customer', 'At a customer', 'Bij klant'],
      ['home', 'Home office', 'Thuiswerkplek'],
    ),
  }),
  optional('shift', 'one', 'Shift', 'Dienst', {
    options: options(
      ['day', 'Day', 'Dag'],
      ['evening', 'Evening', 'Avond'],
      ['night', 'Night', 'Nacht'],
      ['on_call', 'On call', 'Storingsdienst'],
    ),
  }),
  needed('routine', 'ynu', 'Routine task', 'Gebruikelijke taak'),
  optional('alone', 'ynu', 'Working alone', 'Alleen aan het werk'),
  optional('equipment', 'text', 'Equipment involved', 'Betrokken arbeidsmiddel'),
  optional('conditions', 'many', 'Conditions', 'Omstandigheden', {
    options: options(
      ['slippery', 'Slippery', 'Glad'],
      ['dark', 'Dark', 'Donker'],
      ['noisy', 'Noisy', 'Lawaai'],
      ['hot_or_cold', 'Hot or cold', 'Hitte of kou'],
      ['cluttered', 'Cluttered', 'Rommelig'],
      ['time_pressure', 'Time pressure', 'Tijdsdruk'],
    ),
  }),
  needed('bhv', 'ynu', 'Emergency team called', 'BHV ingezet'),
  optional('services', 'many', 'Emergency services', 'Hulpdiensten', {
    options: [
      ...healthOptions(['ambulance', 'Ambulance']),
      ...options(['fire_brigade', 'Fire brigade', 'Brandweer'], ['police', 'Police', 'Politie']),
    ],
    when: any(yes('bhv'), HURT),
  }),
  needed('aftercare', 'ynu', 'Aftercare offered', 'Nazorg aangeboden', {
    sensitivity: 'health',
    when: any(is('severity', 'serious', 'fatal'), is('hazard', 'aggression')),
  }),
]);
