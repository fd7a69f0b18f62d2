import { z } from 'zod';
import { formLimits, publishProblems } from '../forms/customForm';
import { perLabelLanguage } from '../forms/definition';
import { Refusal } from '../problems';
import type { CustomForm } from '../records/form';
import { QUESTION_TYPES } from '../records/question';
import { text } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import { firstFormId } from './keepShown';
import type { Kind } from './kind';

const key = z
  .string()
  .regex(/^[A-Za-z]\w{0,59}$/)
  .refine((name) => !(name in Object.prototype));
const code = z.string().regex(/^\w{1,60}$/);
const wording = (max: number) => z.object(perLabelLanguage(() => text(max)));
const label = wording(formLimits.label);
const retired = z.boolean().optional();

const test = z.object({ key, is: z.array(code).max(formLimits.options).optional() });
const tests = z.array(test).min(1).max(formLimits.tests);
const when = z.union([test, z.object({ all: tests }), z.object({ any: tests })]).optional();

const question = z.object({
  key,
  type: z.enum(QUESTION_TYPES),
  label,
  help: wording(formLimits.help).optional(),
  options: z.array(z.object({ code, label, retired })).max(formLimits.options).optional(),
  need: z.boolean().optional(),
  sensitivity: z.literal('health').optional(),
  unit: text(formLimits.unit).optional(),
  when,
  retired,
});

const section = z.object({
  key,
  title: label,
  questions: z.array(question).max(formLimits.questions),
  when,
  retired,
});

export const formKind: Kind<CustomForm> = {
  collection: 'forms',
  fields: {
    revision: z.int().min(1).max(1_000_000),
    name: label,
    sections: z.array(section).max(formLimits.sections),
  },
  required: ['revision', 'name', 'sections'],
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at }),
  permit({ actor, before, touched }) {
    allowIf(can(actor, 'administer'));
    if (before && touched.length) throw new Refusal('fixed_field', { field: touched[0] });
  },
  decide({ actor, records, before, after, alsoWrite }) {
    if (before) return;
    const earlier = records.list('form').filter(({ revision }) => revision < after.revision);
    const [first] = publishProblems(after, earlier);
    if (first) throw new Refusal(first);
    const organisation = records.get('organisation', actor.orgId);
    if (organisation)
      alsoWrite('organisation', { ...organisation, firstFormId: firstFormId(organisation, records) });
  },
  audience: 'confidential',
};
