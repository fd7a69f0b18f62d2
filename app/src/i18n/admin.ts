import { defineText } from '@incident/core/text/define';

export const adminText = defineText('admin', {
  title: { en: 'Admin', nl: 'Beheer' },
  people: { en: 'People and places', nl: 'Mensen en locaties' },
  records: { en: 'Set-up', nl: 'Inrichting' },
  integrations: { en: 'Integrations', nl: 'Koppelingen' },

  members: { en: 'Members and roles', nl: 'Gebruikers en rollen' },
  profile: { en: 'Industry, standard profile and organisation', nl: 'Branche, normprofiel en organisatie' },
  invites: { en: 'Invite codes', nl: 'Uitnodigingscodes' },
  invite: { en: 'Invite someone', nl: 'Iemand uitnodigen' },
  role: { en: 'Role', nl: 'Rol' },
  deactivated: { en: 'Deactivated', nl: 'Gedeactiveerd' },
  deactivate: { en: 'Deactivate', nl: 'Deactiveren' },
  activate: { en: 'Activate again', nl: 'Opnieuw activeren' },
  deactivateQuestion: { en: 'Deactivate {{name}}?', nl: '{{name}} deactiveren?' },
  deactivateEffect: {
    en: 'They can no longer sign in. Their reports stay, and their open actions need a new owner.',
    nl: 'Inloggen kan dan niet meer. Meldingen blijven staan, en open acties hebben een nieuwe actiehouder nodig.',
  },
  searchMembers: { en: 'Search by name or e-mail', nl: 'Zoek op naam of e-mail' },

  sites: { en: 'Sites', nl: 'Locaties' },
  addSite: { en: 'Add site', nl: 'Locatie toevoegen' },
  noSites: { en: 'No sites yet', nl: 'Nog geen locaties' },
  sitesPurpose: {
    en: 'Add your sites and projects to filter reports and charts by them.',
    nl: 'Voeg je locaties en projecten toe om meldingen en grafieken erop te filteren.',
  },
  name: { en: 'Name', nl: 'Naam' },
  address: { en: 'Address (optional)', nl: 'Adres (optioneel)' },
  lat: { en: 'Latitude (optional)', nl: 'Breedtegraad (optioneel)' },
  lng: { en: 'Longitude (optional)', nl: 'Lengtegraad (optioneel)' },
  positionHint: {
    en: 'With a position, reports made nearby get this site.',
    nl: 'Met een positie krijgen meldingen in de buurt deze locatie.',
  },
  seveso: { en: 'Seveso establishment', nl: 'Seveso-inrichting' },
  no: { en: 'No', nl: 'Nee' },
  lower: { en: 'Lower tier', nl: 'Lage drempel' },
  upper: { en: 'Upper tier', nl: 'Hoge drempel' },
  archived: { en: 'Archived', nl: 'Gearchiveerd' },
  archivedHint: {
    en: 'No longer offered for new reports. Old ones keep it.',
    nl: 'Niet meer te kiezen bij nieuwe meldingen. Oude meldingen houden deze locatie.',
  },

  sources: { en: 'Connected sources', nl: 'Aangesloten bronnen' },
  weather: { en: 'Weather', nl: 'Weer' },
  weatherMissing: { en: 'Reporters enter the weather themselves.', nl: 'Melders vullen het weer zelf in.' },
  geocoder: { en: 'Addresses', nl: 'Adressen' },
  geocoderMissing: {
    en: 'Reports get the nearest site or town.',
    nl: 'Meldingen krijgen de dichtstbijzijnde locatie of plaats.',
  },
  mail: { en: 'E-mail', nl: 'E-mail' },
  mailMissing: { en: 'You pass links on yourself.', nl: 'Je stuurt links zelf door.' },
  connected: { en: 'Connected', nl: 'Aangesloten' },
  not_set: { en: 'Not set up', nl: 'Niet ingesteld' },
  failing: { en: 'Failing', nl: 'Storing' },
  sourcesHint: { en: 'Whoever runs the server sets these up.', nl: 'Wie de server beheert, stelt deze in.' },
});
