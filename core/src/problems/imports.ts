import type { ProblemEntry } from './entry';

/** What can be wrong with a register, its rows or its mapping. */
export const importProblems = {
  import_unreadable: {
    status: 415,
    en: 'This is not a CSV or XLSX file that can be read. Save it as .xlsx, without a password, and try again.',
    nl: 'Dit is geen leesbaar CSV- of XLSX-bestand. Sla het op als .xlsx, zonder wachtwoord, en probeer het opnieuw.',
  },
  import_empty: {
    en: 'This file has no rows below a header.',
    nl: 'Dit bestand heeft geen rijen onder een kopregel.',
  },
  import_encoding: {
    en: 'Line {{line}} has characters that do not fit the encoding {{encoding}}. Choose the encoding of the file: Excel often saves windows-1252.',
    nl: 'Regel {{line}} bevat tekens die niet passen bij de codering {{encoding}}. Kies de codering van het bestand: Excel bewaart vaak als windows-1252.',
  },
  import_open_quote: {
    en: 'Row {{row}} opens a quotation mark that is never closed.',
    nl: 'In rij {{row}} begint een aanhalingsteken dat nergens wordt gesloten.',
  },
  import_too_many_rows: {
    status: 413,
    en: 'This file has more than {{max}} rows. Split it and import the parts.',
    nl: 'Dit bestand heeft meer dan {{max}} rijen. Splits het en importeer de delen.',
  },
  import_too_many_columns: {
    status: 413,
    en: 'This file has more than {{max}} columns.',
    nl: 'Dit bestand heeft meer dan {{max}} kolommen.',
  },
  import_unpacks_too_large: {
    status: 413,
    en: 'Unpacked, this file is larger than {{max}} MB. Split it, or save only the register as CSV.',
    nl: 'Uitgepakt is dit bestand groter dan {{max}} MB. Splits het, of sla alleen het register op als CSV.',
  },
  import_too_many_cells: {
    status: 413,
    en: 'This file has too many cells to read at once. Split it, or remove the sheets and columns that you do not need.',
    nl: 'Dit bestand heeft te veel cellen om in één keer te lezen. Splits het, of verwijder de werkbladen en kolommen die je niet nodig hebt.',
  },
  import_no_such_sheet: {
    en: 'There is no such sheet. Choose from: {{sheets}}.',
    nl: 'Dit werkblad bestaat niet. Kies uit: {{sheets}}.',
  },
  import_no_such_column: {
    en: 'There is no column “{{column}}”. The file has: {{headings}}.',
    nl: 'Er is geen kolom ‘{{column}}’. Het bestand heeft: {{headings}}.',
  },
  import_needs_date: {
    en: 'Choose the column with the date of the incident. Row {{row}} has: {{headings}}.',
    nl: 'Kies de kolom met de datum van het incident. Rij {{row}} heeft: {{headings}}.',
  },
  import_needs_text: {
    en: 'Choose the column with the title or the description. Row {{row}} has: {{headings}}.',
    nl: 'Kies de kolom met de titel of de omschrijving. Rij {{row}} heeft: {{headings}}.',
  },
  import_date_order: {
    en: 'Column “{{column}}” does not show whether the day or the month comes first, as in “{{value}}” in row {{row}}. Choose the date order.',
    nl: 'Uit kolom ‘{{column}}’ blijkt niet of de dag of de maand eerst komt, zoals bij ‘{{value}}’ in rij {{row}}. Kies de volgorde.',
  },
  import_mixed_dates: {
    en: 'Column “{{column}}” has the day first in row {{row}} (“{{value}}”) and the month first in row {{otherRow}} (“{{other}}”). Choose the date order.',
    nl: 'In kolom ‘{{column}}’ komt de dag eerst in rij {{row}} (‘{{value}}’) en de maand eerst in rij {{otherRow}} (‘{{other}}’). Kies de volgorde.',
  },
  import_decimal_mark: {
    en: '“{{value}}” in row {{row}} of column “{{column}}” can be read as decimals or as thousands. Choose the decimal mark.',
    nl: '‘{{value}}’ in rij {{row}} van kolom ‘{{column}}’ kan decimalen of duizendtallen betekenen. Kies het decimaalteken.',
  },
  import_not_a_date: { en: '“{{value}}” is not a date.', nl: '‘{{value}}’ is geen datum.' },
  import_other_date_order: {
    en: '“{{value}}” has day and month the other way round.',
    nl: 'Bij ‘{{value}}’ staan dag en maand andersom.',
  },
  import_not_a_time: { en: '“{{value}}” is not a time.', nl: '‘{{value}}’ is geen tijd.' },
  import_not_a_number: { en: '“{{value}}” is not a number.', nl: '‘{{value}}’ is geen getal.' },
  import_unknown_word: {
    en: '“{{value}}” is not known. Choose what it stands for.',
    nl: '‘{{value}}’ is niet bekend. Kies waar het voor staat.',
  },
  import_in_future: {
    en: 'This lies in the future ({{value}}).',
    nl: 'Dit ligt in de toekomst ({{value}}).',
  },
  import_no_date: { en: 'The date is missing.', nl: 'De datum ontbreekt.' },
  import_no_title: {
    en: 'There is no title and no description.',
    nl: 'Er is geen titel en geen omschrijving.',
  },
  import_no_category: {
    en: 'The category is missing. Choose one for such rows.',
    nl: 'De categorie ontbreekt. Kies er een voor zulke rijen.',
  },
  import_extra_cells: {
    en: 'This row has more cells than the header. A text may hold the separator without quotation marks.',
    nl: 'Deze rij heeft meer cellen dan de kopregel. Misschien bevat een tekst het scheidingsteken zonder aanhalingstekens.',
  },
  import_too_long: {
    en: 'This text has {{length}} characters and {{max}} fit. Shorten it, or choose to have long text cut.',
    nl: 'Deze tekst heeft {{length}} tekens en er passen er {{max}}. Kort hem in, of laat lange tekst afkappen.',
  },
  import_cut: {
    en: 'This text is cut from {{length}} to {{max}} characters.',
    nl: 'Deze tekst wordt afgekapt van {{length}} naar {{max}} tekens.',
  },
  import_title_moved: {
    en: 'The title is longer than {{max}} characters. It is shortened, and stands in full in the description.',
    nl: 'De titel is langer dan {{max}} tekens. Hij wordt ingekort en staat volledig in de omschrijving.',
  },
  import_date_too_early: {
    en: 'This date lies before the incident or its report, and is left out.',
    nl: 'Deze datum ligt voor het incident of de melding en wordt weggelaten.',
  },
  import_answer_hidden: {
    en: 'This answer is kept, but counts only once the form asks the question for this incident.',
    nl: 'Dit antwoord wordt bewaard, maar telt pas mee als het formulier de vraag bij dit incident stelt.',
  },
  import_one_sheet: {
    en: 'The workbook has several sheets. Only “{{sheet}}” is read.',
    nl: 'De werkmap heeft meerdere werkbladen. Alleen ‘{{sheet}}’ wordt gelezen.',
  },
  import_unused_columns: {
    en: 'These columns are not imported: {{headings}}.',
    nl: 'Deze kolommen worden niet geïmporteerd: {{headings}}.',
  },
  import_rows_in_cell: {
    en: 'A cell seems to hold the rows below it. Look for a quotation mark that is not closed.',
    nl: 'Een cel lijkt de rijen eronder te bevatten. Zoek een aanhalingsteken dat niet wordt gesloten.',
  },
  import_swapped_dates: {
    en: 'In “{{column}}” only dates up to the 12th are real date cells. The spreadsheet may have swapped their day and month: check them.',
    nl: 'In ‘{{column}}’ zijn alleen datums tot en met de 12e echte datumcellen. Het rekenblad heeft misschien dag en maand verwisseld: controleer ze.',
  },
  import_all_safety: {
    en: 'No column holds the category, so every row counts as Safety.',
    nl: 'Geen kolom bevat de categorie, dus elke rij telt als Veiligheid.',
  },
  import_rewritten_rows: {
    en: 'These rows have the reference and time of an incident that is in already, but differ from it, and so come in as new: {{rows}}.',
    nl: 'Deze rijen hebben het kenmerk en de tijd van een incident dat er al in staat, maar wijken ervan af en komen er dus als nieuw bij: {{rows}}.',
  },
  import_new_sites_one: {
    en: '{{count}} site is new, and is added.',
    nl: '{{count}} locatie is nieuw en wordt toegevoegd.',
  },
  import_new_sites_other: {
    en: '{{count}} sites are new, and are added.',
    nl: '{{count}} locaties zijn nieuw en worden toegevoegd.',
  },
  import_unknown_sites_one: {
    en: '{{count}} name is not one of your sites, and is kept in the address. An admin can add sites.',
    nl: '{{count}} naam is geen locatie van jullie en komt in het adres. Een beheerder kan locaties toevoegen.',
  },
  import_unknown_sites_other: {
    en: '{{count}} names are not among your sites, and are kept in the address. An admin can add sites.',
    nl: '{{count}} namen zijn geen locatie van jullie en komen in het adres. Een beheerder kan locaties toevoegen.',
  },
  import_unknown_reporters_one: {
    en: '{{count}} reporter is not a member. Their incidents come in under your name.',
    nl: '{{count}} melder is geen gebruiker. Die incidenten komen op jouw naam.',
  },
  import_unknown_reporters_other: {
    en: '{{count}} reporters are not members. Their incidents come in under your name.',
    nl: '{{count}} melders zijn geen gebruiker. Hun incidenten komen op jouw naam.',
  },
  import_edited_one: {
    status: 409,
    en: '{{count}} of these incidents has been edited since the import. Undoing deletes that work too.',
    nl: '{{count}} van deze incidenten is sinds de import bewerkt. Ongedaan maken verwijdert ook dat werk.',
  },
  import_edited_other: {
    status: 409,
    en: '{{count}} of these incidents have been edited since the import. Undoing deletes that work too.',
    nl: '{{count}} van deze incidenten zijn sinds de import bewerkt. Ongedaan maken verwijdert ook dat werk.',
  },
  import_interrupted: {
    status: 409,
    en: 'The server stopped halfway. Try again to do the rest.',
    nl: 'De server is halverwege gestopt. Probeer het opnieuw om de rest te doen.',
  },
} satisfies Record<string, ProblemEntry>;
