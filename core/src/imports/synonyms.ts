/** What other registers call our fields and values, beyond our own labels. Best first, split at commas. */

export const headingSynonyms: Record<string, string> = {
  occurredAt: `datum tijd, date time, date and time, datum incident, incidentdatum, datum ongeval, ongevalsdatum,
    datum voorval, datum gebeurtenis, incident date, date of incident, event date, accident date, date occurred,
    occurred, occurred on, gebeurd op, datum, date, wanneer, when, tijdstip, meldingsdatum, melddatum,
    datum melding, report date, date reported`,
  time: 'tijd, tijdstip, time, tijd incident, incident time, event time, time of incident, uur',
  title: `onderwerp, subject, korte omschrijving, short description, samenvatting, summary, incident title,
    incident, voorval, melding`,
  description: `beschrijving, toedracht, wat is er gebeurd, what happened, narrative, final narrative, details,
    toelichting`,
  category: `soort, type, soort incident, type incident, incident type, type of incident, soort melding,
    type melding, aard, aard incident, soort gebeurtenis, classificatie, classification`,
  nearMiss: 'bijna-incident, bijna-ongeluk',
  anyoneHurt: 'was anyone hurt, is er iemand gewond, letsel, gewond, injury, injured, hurt',
  severity: 'ernstgraad, zwaarte, ernst incident, seriousness, severity level',
  status: 'afhandeling, stand van zaken',
  site: 'vestiging, location, werf, werklocatie, bouwplaats, plant, facility, branch',
  address: 'address 1, straat, street',
  lat: 'latitude',
  lng: 'lon, long',
  reporter: 'gemeld door, reported by, naam melder',
  reference: `referentie, ref, incidentnummer, incidentnr, incident number, incident no, incident id,
    meldingsnummer, meldingnummer, meldnummer, meldingsnr, registratienummer, dossiernummer, volgnummer, volgnr,
    case number, case no, nummer, number, nr, no, id`,
  createdAt: 'meldingsdatum, melddatum, datum melding, datum gemeld, report date, date reported, reported on',
  closedAt: `datum afgesloten, afsluitdatum, datum afsluiting, datum afgehandeld, afgehandeld op, gesloten op,
    datum gereed, closed on, date closed, closing date, close date, closed date`,
  'injury.injured': `aantal gewonden, gewonden, aantal letsels, aantal gewond, injuries, number of injuries,
    number injured, no injured, no of injuries, injured persons, persons injured, total injured, injured, gewond,
    letsel, injury, hurt`,
  'injury.dead': `aantal doden, doden, dodelijke slachtoffers, aantal overledenen, overledenen, overleden, dodelijk,
    fatalities, number of fatalities, no of fatalities, deaths, number of deaths, number killed, killed, dead, died,
    fatality, fatal`,
  'injury.victims': 'aantal slachtoffers, slachtoffers, aantal getroffenen, victims, casualties',
  'injury.personName': 'getroffene, slachtoffer, naam getroffene, naam slachtoffer, injured person',
  'injury.treatment': 'medische behandeling, medical treatment',
  'injury.workDaysLost':
    'verzuimdagen, dagen verzuim, aantal verzuimdagen, verzuim, days lost, lost days, days away',
  'injury.injuryType': 'soort letsel, type letsel, aard letsel, injury type, nature of injury',
  'injury.bodyParts': 'body part, part of body',
  'standardFields.directCause': 'oorzaak, cause',
  'standardFields.immediateAction':
    'genomen maatregelen, maatregelen, maatregel, immediate action, action taken',
  'standardFields.costEstimate': 'schadebedrag, kosten, cost, costs',
};

/** Last resort: any heading that holds one of these. */
export const headingParts: Record<string, string> = {
  occurredAt: 'datum, date',
  description: 'omschrijving, beschrijving, description, narrative',
};

/** Dates that a register holds beside that of the incident. */
export const otherDates = new RegExp(
  `geboorte geboren gebdat birth born dob streef due deadline uiterste target verval expir plan herstel hervat
   return dienst hire gereed sluit sloten afgehandeld afhandel afgerond afrond opgelost eind enddate dateend
   clos complet resolv finish actie action maatregel onderzoek investig review evaluat verif approv
   overlijd overleden death wijzig update modif export`.replace(/\s+/g, '|'),
);

export const yesNoSynonyms: Record<string, string> = {
  yes: 'j, y, x, 1, true, waar, wel, ✓, ✔',
  no: 'n, 0, false, onwaar, niet, neen, geen',
};

const severityWords = {
  minor: 'laag, gering, klein, low, slight, light',
  moderate: 'middel, gemiddeld, midden, medium',
  serious: 'hoog, zwaar, groot, zeer ernstig, high, major, severe',
  fatal: 'fataal, overlijden, fatality, death',
};

export const wordSynonyms: Record<string, Record<string, string>> = {
  category: {
    accident: `ongeval, ongeluk, arbeidsongeval, bedrijfsongeval, ongeval zonder verzuim, ongeval met letsel,
      letselongeval, letsel, ehbo, ehbo-ongeval, accident, accident without lost time, non-lost-time accident,
      injury, first aid, first aid case, medical treatment`,
    lwc: 'verzuimongeval, lti, lost time injury, lost time, verzuim',
    rwc: 'aangepast werk, restricted work',
    fat: 'dodelijk, fatality',
    near_miss: 'bijna-incident, bijna-ongeluk, near hit, close call',
    health: 'gezondheidsklacht, beroepsziekte, ziekte, illness, ill health',
    environment: 'milieu-incident, milieuschade, lekkage, morsing, environmental, spill',
    equipment_damage: 'materieel, materieelschade, machineschade, equipment',
    property_damage: 'eigendommen, schade aan eigendom, materiële schade, schade, property, damage',
  },
  severity: severityWords,
  'standardFields.potentialSeverity': severityWords,
  status: {
    reported: 'open, nieuw, new',
    investigating: 'in behandeling, lopend, onderzoek, in progress, under investigation',
    closed: 'gesloten, afgehandeld, afgerond, gereed, dicht, done, completed, resolved',
  },
  'injury.treatment': {
    first_aid: 'bhv, eerste hulp',
    doctor: 'arts, dokter, bedrijfsarts, gp',
    outpatient: 'seh, spoedeisende hulp, polikliniek, emergency room, er',
    admitted: 'ziekenhuisopname, opname, dagopname, opgenomen, hospitalised, hospitalized',
  },
};

export const listOf = (synonyms: string | undefined) => synonyms?.split(',') ?? [];
