import type { ActionStatus, ControlLevel, Priority } from '../records/action';
import type { AnalysisMethod } from '../records/analysis';
import type { Category, IncidentStatus, Severity, YesNoUnknown } from '../records/incident';
import type { Role } from '../rules/permissions';
import type { ObservationType } from '../records/observation';
import type { Industry, StandardProfile } from '../records/organisation';
import type { Phrase } from './define';

/** The words for stored codes, shared by screens, documents and mail: `categoryLabels[code][language]`. */
type Labels<Code extends string> = Record<Code, Phrase>;

export const categoryLabels: Labels<Category> = {
  safety: { en: 'Safety', nl: 'Veiligheid' },
  health: { en: 'Health', nl: 'Gezondheid' },
  environment: { en: 'Environment', nl: 'Milieu' },
  equipment_damage: { en: 'Equipment damage', nl: 'Schade aan materieel' },
  property_damage: { en: 'Property damage', nl: 'Schade aan eigendommen' },
};

export const shortCategoryLabels: Labels<Category> = {
  ...categoryLabels,
  equipment_damage: { en: 'Equipment', nl: 'Materieel' },
  property_damage: { en: 'Property', nl: 'Eigendommen' },
};

export const severityLabels: Labels<Severity> = {
  minor: { en: 'Minor', nl: 'Licht' },
  moderate: { en: 'Moderate', nl: 'Matig' },
  serious: { en: 'Serious', nl: 'Ernstig' },
  fatal: { en: 'Fatal', nl: 'Dodelijk' },
};

export const incidentStatusLabels: Labels<IncidentStatus> = {
  draft: { en: 'Draft', nl: 'Concept' },
  reported: { en: 'Reported', nl: 'Gemeld' },
  investigating: { en: 'Investigating', nl: 'In onderzoek' },
  actions_open: { en: 'Actions open', nl: 'Acties lopen' },
  closed: { en: 'Closed', nl: 'Afgesloten' },
};

export const yesNoUnknownLabels: Labels<YesNoUnknown> = {
  yes: { en: 'Yes', nl: 'Ja' },
  no: { en: 'No', nl: 'Nee' },
  unknown: { en: 'Unknown', nl: 'Onbekend' },
};

export const actionStatusLabels: Labels<ActionStatus> = {
  open: { en: 'Open', nl: 'Open' },
  in_progress: { en: 'In progress', nl: 'In uitvoering' },
  done: { en: 'Done', nl: 'Gereed' },
  verified: { en: 'Verified', nl: 'Gecontroleerd' },
};

export const priorityLabels: Labels<Priority> = {
  low: { en: 'Low', nl: 'Laag' },
  medium: { en: 'Medium', nl: 'Gemiddeld' },
  high: { en: 'High', nl: 'Hoog' },
};

export const controlLevelLabels: Labels<ControlLevel> = {
  eliminate: { en: 'Eliminate', nl: 'Wegnemen' },
  substitute: { en: 'Substitute', nl: 'Vervangen' },
  engineering: { en: 'Engineering', nl: 'Technisch' },
  administrative: { en: 'Administrative', nl: 'Organisatorisch' },
  ppe: { en: 'PPE', nl: 'PBM' },
};

export const analysisMethodLabels: Labels<AnalysisMethod> = {
  what_if: { en: 'What-if', nl: 'What-if' },
  tripod: { en: 'Tripod', nl: 'Tripod' },
  storybuilder: { en: 'Storybuilder', nl: 'Storybuilder' },
  five_why: { en: '5-why', nl: '5x waarom' },
  other: { en: 'Other', nl: 'Anders' },
};

export const observationTypeLabels: Labels<ObservationType> = {
  behaviour: { en: 'Behaviour observation', nl: 'Gedragsobservatie' },
  inspection: { en: 'Workplace inspection', nl: 'Werkplekinspectie' },
  unsafe_situation: { en: 'Unsafe situation', nl: 'Onveilige situatie' },
  deviation: { en: 'Deviation', nl: 'Afwijking' },
  lmra: { en: 'Last-minute risk analysis', nl: 'LMRA' },
};

export const roleLabels: Labels<Role> = {
  reporter: { en: 'Reporter', nl: 'Melder' },
  supervisor: { en: 'Site supervisor', nl: 'Uitvoerder' },
  coordinator: { en: 'Safety coordinator', nl: 'KAM-coördinator' },
  admin: { en: 'Admin', nl: 'Beheerder' },
};

export const industryLabels: Labels<Industry> = {
  construction: { en: 'Construction', nl: 'Bouw' },
  chemical: { en: 'Chemical', nl: 'Chemie' },
  logistics: { en: 'Logistics', nl: 'Logistiek' },
  general: { en: 'General', nl: 'Algemeen' },
};

export const standardProfileLabels: Labels<StandardProfile> = {
  iso45001: { en: 'ISO 45001-style', nl: 'Naar ISO 45001' },
  vca: { en: 'VCA', nl: 'VCA' },
  custom: { en: 'Custom', nl: 'Eigen profiel' },
};

export const nearMissLabel: Phrase = { en: 'Near miss', nl: 'Bijna-ongeval' };
export const formerMemberLabel: Phrase = { en: 'Former member', nl: 'Oud-gebruiker' };
