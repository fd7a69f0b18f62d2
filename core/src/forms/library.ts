import type { CustomForm } from '../records/form';
import type { Incident } from '../records/incident';
import type { FormSettings, Industry } from '../records/organisation';
import type { Section, Question } from '../records/question';
import { inEveryLanguage, phraseFrom, type Phrase } from '../text/languages';
import { compareCodes } from '../text/order';
import { standardProfileLabels, industryLabels } from '../text/vocabulary';
import {
  placesOf,
  composeSections,
  INDUSTRY_SETS,
  BUILT_IN_PROFILES,
  BUILT_IN_PLACES,
  isIncidentField,
  type Places,
  type BuiltInProfile,
  type Place,
} from './catalogue';
import { labelIn, isPickList } from './definition';
import { ownName } from './formName';

/** One profile with one industry set. */
export interface Form {
  /** `vca/construction`, or `<id of a custom form>/construction`. */
  id: string;
  title: Phrase;
  sections: readonly Section[];
  places: Places;
  custom?: CustomForm;
}

/** Newest first. Two admins who publish the same revision offline are ordered by time. */
export function newestFirst(forms: readonly CustomForm[]): CustomForm[] {
  return [...forms].sort(
    (a, b) => b.revision - a.revision || compareCodes(b.createdAt, a.createdAt) || compareCodes(a.id, b.id),
  );
}

export function currentFormId(
  { standardProfile = 'iso45001', industry }: FormSettings,
  customForms: readonly CustomForm[],
): string {
  return `${standardProfile === 'custom' ? (newestFirst(customForms)[0]?.id ?? 'custom') : standardProfile}/${industry}`;
}

function withDepartments(section: Section, departments: readonly string[]): Section {
  if (section.key !== 'general' || !departments.length) return section;
  const options = departments.map((name) => ({ code: name, label: inEveryLanguage(name) }));
  const questions = section.questions.map((question): Question =>
    question.key === 'department' ? { ...question, type: 'one', options } : question,
  );
  return { ...section, questions };
}

const customPlaces = new WeakMap<CustomForm, Places>();

export function placesOfCustom(form: CustomForm): Places {
  let places = customPlaces.get(form);
  if (!places) customPlaces.set(form, (places = placesOf(form.sections)));
  return places;
}

/** Every form that an organisation uses or has used. Make one and share it between incidents. */
export class FormLibrary {
  readonly settings: FormSettings;
  /** The published custom forms, newest first. */
  readonly versions: readonly CustomForm[];
  readonly current: Form;
  private readonly forms = new Map<string, Form>();
  private readonly completed = new WeakMap<Question, Question>();

  constructor(settings: FormSettings, customForms: readonly CustomForm[]) {
    this.settings = settings;
    this.versions = newestFirst(customForms);
    const [profile = ''] = currentFormId(settings, customForms).split('/');
    this.current = this.compose(profile, settings.industry);
  }

  private compose(profile: string, industry: Industry): Form {
    const builtIn = Object.hasOwn(BUILT_IN_PROFILES, profile) ? (profile as BuiltInProfile) : undefined;
    const custom = this.version(profile);
    const sections = composeSections(
      [withDepartments(INDUSTRY_SETS[industry], this.settings.departments ?? [])],
      builtIn ? BUILT_IN_PROFILES[builtIn] : (custom?.sections ?? []),
    );
    const name = custom ? ownName(custom.name) : standardProfileLabels[builtIn ?? 'custom'];
    const title = phraseFrom(
      (language) => `${labelIn(name, language)} · ${industryLabels[industry][language]}`,
    );
    return { id: `${profile}/${industry}`, title, sections, places: placesOf(sections), custom };
  }

  version(id: unknown): CustomForm | undefined {
    return id === undefined ? undefined : this.versions.find((form) => form.id === id);
  }

  form(id: string | undefined): Form {
    if (id === undefined || id === this.current.id) return this.current;
    let form = this.forms.get(id);
    if (!form) {
      const [profile = '', industry = ''] = id.split('/');
      form = Object.hasOwn(INDUSTRY_SETS, industry)
        ? this.compose(profile, industry as Industry)
        : this.current;
      this.forms.set(id, form);
    }
    return form;
  }

  /** An open incident follows the organisation's form. A closed one keeps the form that it showed. */
  formOf({ status, closedFormId, formId }: Incident): Form {
    return status === 'closed'
      ? this.form(closedFormId ?? formId ?? this.settings.firstFormId)
      : this.current;
  }

  /** Where a key stood when it was answered: in the custom form `versionId`, else in the built-in content, else in `likely`. */
  origin(key: string, versionId?: unknown, likely?: CustomForm): readonly Place[] {
    const version = this.version(versionId);
    const places = (version && placesOfCustom(version).get(key)) ?? BUILT_IN_PLACES.get(key);
    if (places) return places;
    for (const form of likely ? [likely, ...this.versions] : this.versions) {
      const found = placesOfCustom(form).get(key);
      if (found) return found;
    }
    return [];
  }

  /** An answer can hold picks from several versions of its question. The others' options come as retired ones. */
  withEveryOption(question: Question): Question {
    const { key, options } = question;
    if (!options || this.versions.length === 0) return question;
    let whole = this.completed.get(question);
    if (!whole) {
      const all = [...options];
      const elsewhere = [
        ...this.versions.flatMap((form) => placesOfCustom(form).get(key) ?? []),
        ...(BUILT_IN_PLACES.get(key) ?? []),
      ];
      for (const option of elsewhere.flatMap((place) => place.question.options ?? []))
        if (!all.some(({ code }) => code === option.code)) all.push({ ...option, retired: true });
      this.completed.set(
        question,
        (whole = all.length > options.length ? { ...question, options: all } : question),
      );
    }
    return whole;
  }

  /** A key's question as it reads today, or as it last read. */
  question(key: string): Question | undefined {
    const [place] = this.current.places.get(key) ?? this.origin(key);
    return place && this.withEveryOption(place.question);
  }

  /** The questions of today's form, each once, without the incident's own fields. */
  questions(): Question[] {
    return [...this.current.places].flatMap(([key, [place]]) =>
      place && !isIncidentField(key) && place.question.type !== 'controls' ? [place.question] : [],
    );
  }

  pickLists(): Question[] {
    return this.questions().filter(
      (question) => isPickList(question) && question.key !== 'fullInvestigation',
    );
  }
}
