import { partyLabels } from '@incident/core/forms/content/parties';
import { labelIn } from '@incident/core/forms/definition';
import { describeValue, questionOfField } from '@incident/core/forms/describe';
import { causeNameById, factorName } from '@incident/core/investigation/causes';
import { contactRoles } from '@incident/core/records/contact';
import { keptColumnSchema, weatherSchema } from '@incident/core/records/incident';
import type { Answer } from '@incident/core/records/base';
import { writerName } from '@incident/core/records/member';
import { day, instant } from '@incident/core/records/values';
import type { Phrase } from '@incident/core/text/languages';
import { hasText, phrase } from '@incident/core/text/translate';
import * as vocabulary from '@incident/core/text/vocabulary';
import { describeWeather } from '@incident/core/weather/describe';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import { useFormLibrary } from '../store/forms';
import { currentRecords } from '../store/records';
import { useDates } from './useDates';

const codeLabels: Record<string, Record<string, Phrase>> = {
  'incident.category': vocabulary.categoryLabels,
  'incident.severity': vocabulary.severityLabels,
  'incident.status': vocabulary.incidentStatusLabels,
  'incident.voidReason': vocabulary.voidReasonLabels,
  'incident.anyoneHurt': vocabulary.yesNoUnknownLabels,
  'action.status': vocabulary.actionStatusLabels,
  'action.priority': vocabulary.priorityLabels,
  'action.controlLevel': vocabulary.controlLevelLabels,
  'analysis.method': vocabulary.analysisMethodLabels,
  'action.effect': vocabulary.effectLabels,
  'document.documentType': vocabulary.documentTypeLabels,
  'inquiry.investigatedBy': vocabulary.investigatorLabels,
  'notice.party': partyLabels,
  'observation.type': vocabulary.observationTypeLabels,
  'contact.role': Object.fromEntries(contactRoles.map((role) => [role, phrase('emergency', role)])),
  'site.seveso': {
    no: phrase('admin', 'no'),
    lower: phrase('admin', 'lower'),
    upper: phrase('admin', 'upper'),
  },
};
const memberFields = ['reporterUid', 'ownerUid', 'acknowledgedBy', 'sharedWith'];
const fileLists = ['photoPaths', 'evidencePaths'];
const COORDINATE_DECIMALS = 5;

/** Readable names and values for stored fields. A note's value comes from another device, so any shape must do. */
export function useFieldWords() {
  const t = useText('fields');
  const format = useFormat();
  const dates = useDates();
  const library = useFormLibrary();
  const { timeZone } = library.settings;
  const { language } = format;
  const records = currentRecords();
  const nameOfMember = (uid: string) => writerName(uid, records.get('member', uid), language);

  function describeText(entity: string, field: string, text: string): string {
    if (memberFields.includes(field)) return nameOfMember(text);
    if (field === 'siteId') return records.get('site', text)?.name ?? '?';
    if (field === 'raisedIncidentId') return records.get('incident', text)?.title ?? '?';
    if (field === 'rootCauses' || field === 'factor') return factorName(library, text, language);
    if (field === 'causeIds') return causeNameById(records, library, text, language);
    if ((field === 'dueDate' || field.endsWith('On')) && day.safeParse(text).success) return dates.date(text);
    if (field.endsWith('At') && instant.safeParse(text).success) return dates.full(text);
    return codeLabels[`${entity}.${field}`]?.[text]?.[language] ?? text;
  }

  /** Empty for an empty field. */
  function value(
    entity: string,
    field: string,
    stored: unknown,
    question = questionOfField(library, entity, field),
  ): string {
    if (stored == null) return '';
    if (question) {
      const incidentName = (id: string) => records.get('incident', id)?.title;
      return describeValue(question, stored as Answer, {
        language,
        timeZone,
        memberName: nameOfMember,
        incidentName,
      });
    }
    const kept = keptColumnSchema.safeParse(stored).data;
    if (kept) return `${kept.heading}: ${kept.text}`;
    if (Array.isArray(stored)) {
      if (fileLists.includes(field)) return stored.length ? String(stored.length) : '';
      return stored.map((item) => value(entity, field, item)).join(', ');
    }
    if (typeof stored === 'string') return describeText(entity, field, stored);
    if (typeof stored === 'number')
      return field === 'number' ? `#${stored}` : format.number(stored, COORDINATE_DECIMALS);
    if (typeof stored === 'boolean') return vocabulary.yesNoUnknownLabels[stored ? 'yes' : 'no'][language];
    const weather = weatherSchema.safeParse(stored);
    return weather.success ? describeWeather(weather.data, language) : JSON.stringify(stored);
  }

  function name(entity: string, field: string, question = questionOfField(library, entity, field)): string {
    if (question) return labelIn(question.label, language);
    const own = `${entity}.${field}`;
    if (hasText('fields', own)) return t(own);
    return hasText('fields', field) ? t(field) : field;
  }

  return { name, value };
}
