import { any, FULL, is, needed, optional, options, section, yes, YES_PARTLY_NO } from './build';

export const SUBSTANCE = needed('substance', 'text', 'Substance', 'Stof');
export const ASSET_ID = needed('assetId', 'text', 'Asset or plate number', 'Materieelnummer of kenteken');

const RELEASE = is('envType', 'spill', 'emission', 'discharge');

export const ENVIRONMENT = section(
  'environment',
  'Environment',
  'Milieu',
  [
    needed('envType', 'one', 'Kind of environmental incident', 'Soort milieu-incident', {
      options: options(
        ['spill', 'Spill', 'Lekkage of morsing'],
        ['emission', 'Emission', 'Emissie'],
        ['discharge', 'Discharge', 'Lozing'],
        ['waste', 'Waste', 'Afval'],
        ['nuisance', 'Nuisance', 'Hinder'],
        ['asbestos', 'Asbestos', 'Asbest'],
        ['contaminated_soil', 'Contaminated soil found', 'Verontreiniging aangetroffen'],
        ['wildlife', 'Wildlife', 'Flora en fauna'],
      ),
    }),
    { ...SUBSTANCE, when: RELEASE },
    needed('quantity', 'number', 'Amount released', 'Vrijgekomen hoeveelheid', { min: 0, when: RELEASE }),
    needed('quantityUnit', 'one', 'Unit', 'Eenheid', {
      options: options(['l', 'litres', 'liter'], ['kg', 'kg'], ['m3', 'm³']),
      when: RELEASE,
    }),
    optional('quantityEstimated', 'one', 'The amount is', 'De hoeveelheid is', {
      options: options(['no', 'Measured', 'Gemeten'], ['yes', 'Estimated', 'Geschat']),
      when: RELEASE,
    }),
    optional('recovered', 'number', 'Amount recovered', 'Opgeruimde hoeveelheid', {
      min: 0,
      when: is('envType', 'spill'),
    }),
    needed('medium', 'many', 'Ended up in', 'Terechtgekomen in', {
      options: options(
        ['bund', 'Bund', 'Lekbak'],
        ['paving', 'Paving', 'Verharding'],
        ['soil', 'Soil', 'Bodem'],
        ['groundwater', 'Groundwater', 'Grondwater'],
        ['surface_water', 'Surface water', 'Oppervlaktewater'],
        ['sewer', 'Sewer', 'Riool'],
        ['air', 'Air', 'Lucht'],
      ),
      when: RELEASE,
    }),
    needed('sourceStoppedAt', 'datetime', 'Source stopped', 'Bron gestopt om', { when: RELEASE }),
    needed('offsite', 'ynu', 'Effect beyond the site', 'Gevolgen buiten het terrein'),
    optional('complaints', 'int', 'Complaints', 'Klachten uit de omgeving', { min: 0, when: yes('offsite') }),
    needed('cleanup', 'long', 'Containment and clean-up', 'Indamming en opruiming'),
    optional('wasteRemoved', 'ynu', 'Waste removed', 'Afval afgevoerd'),
    optional('wasteRef', 'text', 'Waste transfer note', 'Begeleidingsbrief afval', {
      when: yes('wasteRemoved'),
    }),
    needed('permitBreach', 'ynu', 'Permit or rule breached', 'Voorschrift overtreden'),
    needed('unusualEvent', 'ynu', 'Notifiable unusual event', 'Ongewoon voorval'),
    needed('aspectsReviewed', 'ynu', 'Aspects register reviewed', 'Milieuaspectenregister beoordeeld', {
      when: FULL,
    }),
    needed('emergencyPlan', 'one', 'Emergency plan worked', 'Noodplan werkte', {
      options: options(...YES_PARTLY_NO, ['not_used', 'Not used', 'Niet gebruikt']),
      when: FULL,
    }),
  ],
  yes('environmentAffected'),
);

export const DAMAGE = section(
  'damage',
  'Damage',
  'Schade',
  [
    needed('objectType', 'one', 'What was damaged', 'Beschadigd object', {
      options: options(
        ['vehicle', 'Vehicle', 'Voertuig'],
        ['plant', 'Plant', 'Materieel'],
        ['tool', 'Tool', 'Gereedschap'],
        ['building', 'Building', 'Gebouw'],
        ['cable_or_pipe', 'Cable or pipe', 'Kabel of leiding'],
        ['cargo', 'Cargo', 'Lading'],
        ['works', 'The works', 'Het werk'],
      ),
    }),
    { ...ASSET_ID, when: is('objectType', 'vehicle', 'plant') },
    needed('owner', 'one', 'Owner', 'Eigenaar', {
      options: options(
        ['own', 'Our own', 'Eigen'],
        ['hired', 'Hired', 'Gehuurd'],
        ['client', 'Client', 'Opdrachtgever'],
        ['third_party', 'Third party', 'Derde'],
      ),
    }),
    needed('otherParty', 'text', 'Other party', 'Tegenpartij', {
      when: is('owner', 'hired', 'client', 'third_party'),
    }),
    needed('damageCause', 'one', 'Cause of the damage', 'Toedracht', {
      options: options(
        ['collision', 'Collision', 'Aanrijding'],
        ['dropped', 'Dropped', 'Gevallen'],
        ['digging', 'Digging', 'Graafschade'],
        ['fire', 'Fire', 'Brand'],
        ['water_or_storm', 'Water or storm', 'Water of storm'],
        ['failure', 'Failure', 'Defect'],
        ['theft_or_vandalism', 'Theft or vandalism', 'Diefstal of vernieling'],
      ),
    }),
    needed('damageText', 'long', 'The damage', 'Omschrijving schade'),
    needed('outOfService', 'ynu', 'Taken out of use', 'Buiten gebruik gesteld', {
      when: any(is('category', 'equipment_damage'), is('objectType', 'vehicle', 'plant', 'tool')),
    }),
    optional('releasedBy', 'member', 'Released for use by', 'Vrijgegeven door', {
      when: yes('outOfService'),
    }),
    optional('releasedOn', 'date', 'Released on', 'Vrijgegeven op', { when: yes('outOfService') }),
    optional('downtime', 'number', 'Downtime (hours)', 'Stilstand (uren)', { min: 0 }),
    needed('costEstimate', 'money', 'Estimated cost', 'Geraamde schade'),
    optional('costActual', 'money', 'Actual cost', 'Werkelijke schade'),
    optional('claimRef', 'text', "Insurer's claim number", 'Schadenummer'),
    optional('policeRef', 'text', 'Police report', 'Proces-verbaalnummer', {
      when: is('damageCause', 'theft_or_vandalism', 'collision'),
    }),
  ],
  yes('damaged'),
);
