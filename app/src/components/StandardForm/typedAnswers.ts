import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { mapOf, type Place } from '@incident/core/forms/catalogue';
import { InjuryAnswers } from '@incident/core/forms/injuryAnswers';

/** The scope of all text that was typed in standard forms and is no answer yet. */
export const ANSWERS = 'answer';

export const answerScope = (incidentId: string) => `${ANSWERS}/${incidentId}`;

export function answerName(answers: CaseAnswers | InjuryAnswers, partId: string, place: Place): string {
  const { key } = place.question;
  return answers instanceof InjuryAnswers
    ? `${answerScope(answers.incident.file.incident.id)}/${partId}/${key}`
    : `${answerScope(answers.file.incident.id)}/${partId}/${mapOf(place)}.${key}`;
}

/** `id` is the question's id in the `Guide`. */
export function answerAt(name: string): { incidentId: string; partId: string; id: string } {
  const [, incidentId = '', partId = '', field = ''] = name.split('/');
  return { incidentId, partId, id: `${partId}/${field.slice(field.indexOf('.') + 1)}` };
}
