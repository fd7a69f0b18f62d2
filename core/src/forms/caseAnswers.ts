import { signoffsOf, type SignoffState } from '../investigation/signoffs';
import type { Action } from '../records/action';
import type { Answer } from '../records/base';
import type { Question } from '../records/question';
import { dayIn, type Day } from '../time/calendar';
import { AnswerSet } from './answerSet';
import type { CaseFile } from './caseFile';
import { isIncidentField, type Place } from './catalogue';
import { CASE_RULES } from './derived';
import { INJURY_PLACES, InjuryAnswers } from './injuryAnswers';
import type { FormLibrary, Form } from './library';
import { asMerged } from './names';
import { inOrderOfRecording, positionOf } from './people';

const own = (answers: Readonly<Record<string, Answer>> | undefined, key: string) =>
  answers && Object.hasOwn(answers, key) ? answers[key] : undefined;

/** An incident seen through its form. Make a new one after each change. */
export class CaseAnswers extends AnswerSet {
  readonly library: FormLibrary;
  readonly file: CaseFile;
  /** In the organisation's zone. */
  readonly today: Day;
  readonly form: Form;
  readonly people: readonly InjuryAnswers[];
  readonly actions: readonly Action[];

  constructor(library: FormLibrary, file: CaseFile, today: Day) {
    super();
    const { incident, injuries = [], actions = [] } = file;
    this.library = library;
    this.file = file;
    this.today = today;
    this.form = library.formOf(incident);
    this.actions = actions;
    this.people = inOrderOfRecording(injuries).map(
      (injury) => new InjuryAnswers(injury, this, positionOf(injury, injuries)),
    );
  }

  /** The day of the incident, in the organisation's zone. */
  get day(): Day {
    return dayIn(this.library.settings.timeZone, this.file.incident.occurredAt);
  }

  /** It takes the whole file. */
  signoffs(): SignoffState[] {
    return signoffsOf(this.file);
  }

  protected rules() {
    return CASE_RULES;
  }

  sections() {
    return this.form.sections;
  }

  places(key: string) {
    return this.form.places.get(key);
  }

  stored(key: string): Answer | undefined {
    return isIncidentField(key) ? this.file.incident[key] : this.inMaps(key);
  }

  /** The answer that counts for a key in the maps. Another system's key may share its name with a derived value. */
  mapValue(key: string): Answer | undefined {
    return CASE_RULES.derived.has(key) || isIncidentField(key) ? this.inMaps(key) : this.value(key);
  }

  private inMaps(key: string): Answer | undefined {
    const { incident } = this.file;
    const answer = own(incident.standardFields, key) ?? own(incident.industryFields, key);
    return asMerged(this.library.settings, key, answer);
  }

  /** Where the stored answer's question stood when it was given. */
  origin(key: string): readonly Place[] {
    return this.library.origin(key, own(this.file.incident.answerForms, key), this.form.custom);
  }

  /** The question that the stored answer was given to. Another system may put a person's among the incident's. */
  answered(key: string): Question | undefined {
    const place = this.origin(key)[0] ?? INJURY_PLACES.get(key)?.[0];
    return place && this.library.withEveryOption(place.question);
  }

  /** An answer to another form counts under that form's conditions; one that no form knows always does. */
  protected override countsUnasked(key: string): boolean {
    const places = this.origin(key);
    return places.length === 0 || places.some((place) => this.isShown(place));
  }
}
