import { SUBSTANCE } from './blocks';
import { FULL, is, label, needed, NONE, NOT_APPLICABLE, optional, options, section, yes } from './build';

const LOPC = yes('lopc');

export const CHEMICAL = section('chemical', 'Chemical', 'Chemie', [
  needed('unit', 'text', 'Unit and tag', 'Installatie en tagnummer'),
  needed('mode', 'one', 'Operating mode', 'Bedrijfstoestand', {
    options: options(
      ['normal', 'Normal', 'Normaal'],
      ['start_up', 'Start-up', 'Opstart'],
      ['shutdown', 'Shutdown', 'Uit bedrijf nemen'],
      ['maintenance', 'Maintenance', 'Onderhoud of stop'],
      ['transfer', 'Transfer', 'Verlading'],
      ['upset', 'Upset', 'Storing'],
    ),
  }),
  needed('lopc', 'ynu', 'Loss of containment', 'Stof vrijgekomen (LOPC)'),
  { ...SUBSTANCE, when: LOPC },
  optional('cas', 'text', 'CAS number', 'CAS-nummer', {
    format: 'cas',
    help: label('Such as 67-64-1. Leave empty for a mixture.', 'Zoals 67-64-1. Laat leeg bij een mengsel.'),
    when: LOPC,
  }),
  needed('hazardClass', 'many', 'Hazard class', 'Gevaarsklasse', {
    options: options(
      ['toxic', 'Toxic', 'Giftig'],
      ['flammable', 'Flammable', 'Ontvlambaar'],
      ['corrosive', 'Corrosive', 'Bijtend'],
      ['oxidising', 'Oxidising', 'Oxiderend'],
      ['cmr', 'CMR'],
      ['environment', 'Harmful to the environment', 'Milieugevaarlijk'],
      NONE,
    ),
    when: LOPC,
  }),
  needed('phase', 'one', 'State', 'Toestand', {
    options: options(['gas', 'Gas'], ['liquid', 'Liquid', 'Vloeistof'], ['solid', 'Solid', 'Vaste stof']),
    when: LOPC,
  }),
  needed('indoors', 'ynu', 'Indoors', 'Binnen', { when: LOPC }),
  needed('quantityKg', 'number', 'Total mass released', 'Totaal vrijgekomen massa', {
    unit: 'kg',
    min: 0,
    when: LOPC,
  }),
  needed('maxHourKg', 'number', 'Most in one hour', 'Maximum per uur', { unit: 'kg', min: 0, when: LOPC }),
  needed('leakPoint', 'one', 'Leak point', 'Lekpunt', {
    options: options(
      ['flange', 'Flange', 'Flens'],
      ['valve', 'Valve', 'Afsluiter'],
      ['hose', 'Hose', 'Slang'],
      ['pump', 'Pump', 'Pomp'],
      ['pipe', 'Pipe', 'Leiding'],
      ['tank', 'Tank'],
      ['relief', 'Relief valve', 'Veiligheidsklep'],
      ['other', 'Other', 'Anders'],
    ),
    when: LOPC,
  }),
  needed('consequences', 'many', 'Consequences', 'Gevolgen', {
    options: options(
      ['fire', 'Fire', 'Brand'],
      ['explosion', 'Explosion', 'Explosie'],
      ['exposure', 'Exposure', 'Blootstelling'],
      ['site_evacuation', 'Site evacuation', 'Ontruiming'],
      ['public_evacuation', 'Public evacuation or shelter', 'Omgeving ontruimd of schuilen'],
      NONE,
    ),
    when: LOPC,
  }),
  needed('directCost', 'money', 'Direct fire or blast damage', 'Directe schade', {
    when: is('consequences', 'fire', 'explosion'),
  }),
  needed('pseTier', 'one', 'Process safety tier', 'Tier (API 754)', {
    options: options(['1', 'Tier 1'], ['2', 'Tier 2'], ['3', 'Tier 3'], ['4', 'Tier 4'], NOT_APPLICABLE),
    help: label(
      'Your own assessment: the app does not work out the tier.',
      'Je eigen beoordeling: de app berekent de tier niet.',
    ),
  }),
  needed('barriers', 'many', 'Barriers that failed', 'Falende barrières', {
    options: options(
      ['alarm', 'Alarm'],
      ['trip', 'Trip', 'Beveiliging'],
      ['relief', 'Pressure relief', 'Drukontlasting'],
      ['bund', 'Bund', 'Opvang'],
      ['isolation', 'Isolation (LOTOTO)', 'Veiligstellen (LOTOTO)'],
      ['gas_test', 'Gas test', 'Gasmeting'],
      ['procedure', 'Procedure'],
      NONE,
    ),
    when: FULL,
  }),
  needed('moc', 'ynu', 'Recent change (MOC)', 'Recente wijziging (MOC)', { when: FULL }),
  needed('majorAccident', 'ynu', 'Major accident', 'Zwaar ongeval', { when: yes('sevesoSite') }),
]);
