import { randomUUID } from 'node:crypto';
import { answerEdit } from '../../src/forms/answerEdits';
import { wholeFileOf } from '../../src/forms/caseFile';
import { CaseAnswers } from '../../src/forms/caseAnswers';
import type { Question, Section } from '../../src/records/question';
import type { InjuryAnswers } from '../../src/forms/injuryAnswers';
import { FormLibrary } from '../../src/forms/library';
import type { FormSettings } from '../../src/records/organisation';
import type { Answer } from '../../src/records/base';
import type { Edit } from '../../src/sync/protocol';
import { memoryOrganisation } from './organisation';

export const defaultSettings: FormSettings = {
  industry: 'construction',
  standardProfile: 'vca',
  departments: [],
  country: 'NL',
  timeZone: 'Europe/Amsterdam',
};

export const question = (key: string, en: string, more: Partial<Question> = {}): Question => ({
  key,
  type: 'ynu',
  label: { en, nl: '' },
  ...more,
});

export const sectionOf = (...questions: Question[]): Section => ({
  key: 'own',
  title: { en: 'Own', nl: 'Eigen' },
  questions,
});

/** An incident of Thursday 7 January 2027, filled in through the write path as the Standard tab does it. */
export function openCase(fields: Record<string, unknown> = {}, chosen: Partial<FormSettings> = {}) {
  const organisation = memoryOrganisation();
  const { records } = organisation;
  const admin = organisation.join('admin');
  organisation.create(
    { ...admin, via: 'system' },
    'organisation',
    { name: 'Bouw', ...defaultSettings, ...chosen },
    { recordId: admin.orgId },
  );
  const settings = () => records.get('organisation', admin.orgId);
  const incidentId: string = organisation.report(admin, fields).record.id;

  const attempt = ({ entity, fields: values, ...more }: Edit, actor = admin) =>
    organisation.create(actor, entity, values, more);
  function write(edit: Edit): void {
    const { error } = attempt(edit);
    if (error) throw new Error(`${error.field}: ${error.message}`);
  }
  function add(entity: Edit['entity'], values: Edit['fields']): string {
    const recordId = randomUUID();
    write({ entity, recordId, fields: values });
    return recordId;
  }
  const answers = (today = '2027-01-20') =>
    new CaseAnswers(
      new FormLibrary(settings(), records.list('form')),
      wholeFileOf(records, records.get('incident', incidentId)),
      today,
    );
  const person = (id: string, today?: string) =>
    answers(today).people.find(({ injury }) => injury.id === id) as InjuryAnswers;

  const edit = (entity: Edit['entity'], recordId: string, values: Edit['fields']) =>
    write({ entity, recordId, fields: values });
  const configure = (values: Partial<FormSettings>) => edit('organisation', admin.orgId, values);

  return {
    get settings() {
      return settings();
    },
    history: organisation.history,
    join: organisation.join,
    stored: records.get,
    edit,
    configure,
    remove: (entity: Edit['entity'], recordId: string) => write({ entity, recordId, op: 'delete' }),
    /** Leaves a record as an earlier release, which lacked these fields, stored it. */
    forget(entity: Edit['entity'], id: string, ...fields: string[]) {
      for (const field of fields) delete records.get(entity, id)[field];
    },
    admin,
    incidentId,
    attempt,
    write,
    answers,
    person,
    set: (values: Edit['fields']) => write({ entity: 'incident', recordId: incidentId, fields: values }),
    addChild: (entity: Edit['entity'], values: Edit['fields'] = {}) => add(entity, { incidentId, ...values }),
    answer(given: Record<string, Answer | null>) {
      for (const [key, value] of Object.entries(given)) write(answerEdit(answers(), key, value));
    },
    publish(...sections: Section[]) {
      const id = add('form', {
        name: { en: 'Ours', nl: '' },
        revision: records.list('form').length + 1,
        sections,
      });
      configure({ standardProfile: 'custom' });
      return id;
    },
  };
}
