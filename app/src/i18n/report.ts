import { defineText } from '@incident/core/text/define';

export const reportText = defineText('report', {
  title: { en: 'Report incident', nl: 'Incident melden' },
  editTitle: { en: 'Edit report', nl: 'Melding bewerken' },
  kind: { en: 'Incident or near miss', nl: 'Incident of bijna-ongeval' },
  incident: { en: 'Incident', nl: 'Incident' },
  category: { en: 'Category', nl: 'Categorie' },
  whatHappened: { en: 'What happened?', nl: 'Wat is er gebeurd?' },
  titleExample: { en: 'In a few words', nl: 'In een paar woorden' },
  description: { en: 'More detail (optional)', nl: 'Meer details (optioneel)' },
  anyoneHurt: { en: 'Anyone hurt? (optional)', nl: 'Iemand gewond? (optioneel)' },
  circumstances: { en: 'Time and place', nl: 'Tijd en plaats' },
  callFirst: { en: 'Urgent? Call 112 first', nl: 'Spoed? Bel eerst 112' },
  callFirstWhy: {
    en: 'This report alerts no emergency service.',
    nl: 'Deze melding waarschuwt geen hulpdienst.',
  },
  call: { en: 'Call 112 now', nl: 'Bel nu 112' },
  cannotCall: {
    en: 'This device cannot call. Use a phone.',
    nl: 'Dit apparaat kan niet bellen. Gebruik een telefoon.',
  },
  report: { en: 'Report', nl: 'Melden' },
  saveDraft: { en: 'Save as draft', nl: 'Concept opslaan' },
  withoutPhotos: { en: 'Remove the photos and save', nl: "Foto's verwijderen en opslaan" },
  notKept: {
    en: 'The storage on this device is full, so what you type is lost if the app closes. Free some space.',
    nl: 'De opslag van dit apparaat is vol, dus wat je typt gaat verloren als de app sluit. Maak ruimte vrij.',
  },
  gone: { en: 'This report cannot be edited', nl: 'Deze melding kun je niet bewerken' },

  unfinished: { en: 'Unfinished report', nl: 'Onafgemaakte melding' },
  unfinishedEdit: { en: 'Unsaved changes', nl: 'Niet-opgeslagen wijzigingen' },
  untitled: { en: 'No title yet', nl: 'Nog geen titel' },
  onlyHere: { en: 'Nobody has received this yet', nl: 'Niemand heeft dit nog ontvangen' },
  photos_one: { en: '{{count}} photo', nl: '{{count}} foto' },
  photos_other: { en: '{{count}} photos', nl: "{{count}} foto's" },
  continue: { en: 'Continue', nl: 'Verdergaan' },
  discard: { en: 'Discard', nl: 'Weggooien' },
  discardQuestion: { en: 'Discard this report?', nl: 'Deze melding weggooien?' },
  discardEditQuestion: { en: 'Discard your changes?', nl: 'Je wijzigingen weggooien?' },
  discardWhy: {
    en: 'What you typed and the photos you added are removed from this device.',
    nl: "Wat je hebt getypt en de foto's die je hebt toegevoegd verdwijnen van dit apparaat.",
  },
  keptForLater: {
    en: 'Not sent. You can finish it from Home.',
    nl: 'Niet verzonden. Je kunt het afmaken via Start.',
  },
});

export const circumstanceText = defineText('circumstances', {
  time: { en: 'Time', nl: 'Tijd' },
  when: { en: 'When did it happen?', nl: 'Wanneer is het gebeurd?' },
  nowAt: { en: 'Now, {{time}}', nl: 'Nu, {{time}}' },
  todayAt: { en: 'Today, {{time}}', nl: 'Vandaag, {{time}}' },
  yesterdayAt: { en: 'Yesterday, {{time}}', nl: 'Gisteren, {{time}}' },
  now: { en: 'Now', nl: 'Nu' },
  minutesAgo: { en: '{{count}} min ago', nl: '{{count}} min geleden' },
  hoursAgo_one: { en: '{{count}} hour ago', nl: '{{count}} uur geleden' },
  hoursAgo_other: { en: '{{count}} hours ago', nl: '{{count}} uur geleden' },
  yesterday: { en: 'Yesterday', nl: 'Gisteren' },
  date: { en: 'Date', nl: 'Datum' },

  place: { en: 'Place', nl: 'Plaats' },
  where: { en: 'Where did it happen?', nl: 'Waar is het gebeurd?' },
  address: { en: 'Address or spot', nl: 'Adres of plek' },
  addressExample: { en: 'Street, building or gate', nl: 'Straat, gebouw of poort' },
  addAddress: { en: 'Add the address', nl: 'Adres invullen' },
  searching: {
    en: 'Finding your position. No need to wait.',
    nl: 'Je positie wordt bepaald. Je hoeft niet te wachten.',
  },
  noPosition: { en: 'No position yet', nl: 'Nog geen positie' },
  positionSaved: { en: 'Position found', nl: 'Positie gevonden' },
  addressFollows: {
    en: 'The address follows when you are online',
    nl: 'Het adres volgt zodra je online bent',
  },
  approximate: { en: 'Approximate', nl: 'Bij benadering' },
  position: { en: 'Position', nl: 'Positie' },
  usePosition: { en: 'Use my position', nl: 'Mijn positie gebruiken' },
  removePosition: { en: 'It did not happen here', nl: 'Het is niet hier gebeurd' },
  credit: {
    en: 'Addresses © OpenStreetMap contributors. Town names from GeoNames.',
    nl: 'Adressen © OpenStreetMap-bijdragers. Plaatsnamen van GeoNames.',
  },
  happenedHere: { en: 'Did it happen where you are now?', nl: 'Is het gebeurd waar je nu bent?' },
  here: { en: 'Yes, here', nl: 'Ja, hier' },
  elsewhere: { en: 'No, elsewhere', nl: 'Nee, ergens anders' },
  locationOff: { en: 'Location off', nl: 'Locatie staat uit' },
  locationOffWhy: {
    en: 'Address and weather cannot fill themselves in. You can still report.',
    nl: 'Adres en weer worden niet vanzelf ingevuld. Je kunt gewoon melden.',
  },
  allowInBrowser: {
    en: "To switch it on, use the icon beside your browser's address bar.",
    nl: 'Aanzetten kan via het pictogram naast de adresbalk van je browser.',
  },
  needsHttps: {
    en: 'A browser gives its position only to an address that starts with https.',
    nl: 'Een browser geeft zijn positie alleen aan een adres dat met https begint.',
  },
  openSettings: { en: 'Open settings', nl: 'Instellingen openen' },

  site: { en: 'Site', nl: 'Locatie' },
  chooseSite: { en: 'Choose a site', nl: 'Kies een locatie' },

  weather: { en: 'Weather', nl: 'Weer' },
  addWeather: { en: 'Add the weather', nl: 'Weer invullen' },
  weatherFollows: {
    en: 'Follows by itself when it can be fetched',
    nl: 'Volgt vanzelf zodra het is op te halen',
  },
  fetching: { en: 'Looking it up', nl: 'Wordt opgezocht' },
  condition: { en: 'Condition', nl: 'Weerbeeld' },
  temperature: { en: 'Temperature', nl: 'Temperatuur' },

  belowZero: { en: 'Switch between above and below zero', nl: 'Wissel tussen boven en onder nul' },
  windForce: { en: 'Wind force (Beaufort)', nl: 'Windkracht (Beaufort)' },
  windFrom: { en: 'Wind from', nl: 'Wind uit' },
  weatherCredit: { en: 'Weather data by Open-Meteo.', nl: 'Weergegevens van Open-Meteo.' },
});
