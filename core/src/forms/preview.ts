import type { Incident } from '../records/incident';
import type { Answer, Answers } from '../records/base';
import type { Day } from '../time/calendar';
import { CaseAnswers } from './caseAnswers';
import { CONDITION_SUBJECTS } from './customForm';
import { testsOf } from './definition';
import type { Question } from '../records/question';
import type { FormDraft } from './draft';
import { FormLibrary } from './library';
import type { FormSettings } from '../records/organisation';

const NO_RECORD = { id: 'preview', orgId: '', version: 0 };

/** A draft form on an incident that is stored nowhere, whose circumstances the admin sets by hand. */
export class PreviewAnswers extends CaseAnswers {
  private readonly circumstances: Answers;

  constructor(
    draft: FormDraft,
    settings: FormSettings,
    answers: Answers,
    circumstances: Answers,
    today: Day,
  ) {
    const at = `${today}T12:00:00.000Z`;
    const form = { ...draft, ...NO_RECORD, revision: 1, authorUid: '', createdAt: at };
    const incident: Incident = {
      ...NO_RECORD,
      title: '',
      description: '',
      nearMiss: false,
      status: 'investigating',
      occurredAt: at,
      standardFields: answers,
      industryFields: {},
      answerForms: Object.fromEntries(Object.keys(answers).map((key) => [key, form.id])),
      photoPaths: [],
      sharedWith: [],
      reporterUid: '',
      createdAt: at,
      updatedAt: at,
    };
    // The general set shares no key with a profile, so it takes no question out of the preview.
    super(
      new FormLibrary({ ...settings, standardProfile: 'custom', industry: 'general' }, [form]),
      { incident },
      today,
    );
    this.circumstances = circumstances;
  }

  override value(key: string): Answer | undefined {
    return this.circumstances[key] ?? super.value(key);
  }
}

/** The circumstances that the draft's conditions test. */
export function circumstancesOf({ sections }: FormDraft): Question[] {
  const conditions = sections
    .flatMap((section) => [section, ...section.questions])
    .filter(({ retired }) => !retired);
  const tested = new Set(conditions.flatMap(({ when }) => testsOf(when)).map(({ key }) => key));
  return CONDITION_SUBJECTS.filter(({ key }) => tested.has(key));
}
