import { z } from 'zod';
import type { Answer } from '../records/kind';
import { day, failWith, instant, text, textLimits } from '../records/values';
import { optionsOf, type Question } from './definition';

const SHORT_ANSWER_LIMIT = 500;
const LARGEST_NUMBER = 1e12;

/** The last digit is the sum of the others, weighted 1, 2, 3... from the right, mod 10. */
function checkCas(payload: z.core.ParsePayload<string>): void {
  if (payload.value === '') return;
  if (!/^\d{2,7}-\d{2}-\d$/.test(payload.value)) return failWith(payload, 'cas_format');
  const [checkDigit, ...digits] = payload.value.replaceAll('-', '').split('').map(Number).reverse();
  const sum = digits.reduce((total, digit, index) => total + digit * (index + 1), 0);
  if (sum % 10 !== checkDigit) failWith(payload, 'cas_check_digit');
}

function checkUnNumber(payload: z.core.ParsePayload<string>): void {
  if (!/^(\d{4})?$/.test(payload.value)) failWith(payload, 'un_number');
}

/** Other systems send `true` for yes and `3` for the option "3". */
function asCode(value: unknown): unknown {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return typeof value === 'number' ? String(value) : value;
}

export function optionSchema(question: Question): z.ZodType<string> {
  const codes = optionsOf(question).map(({ code }) => code);
  return z.preprocess(asCode, z.enum(codes));
}

function build(question: Question): z.ZodType<Answer> {
  const { min = -LARGEST_NUMBER, max = LARGEST_NUMBER } = question;
  switch (question.type) {
    case 'ynu':
    case 'one':
      return optionSchema(question);
    case 'many':
    case 'controls':
      return z.preprocess((value) => [value].flat(), z.array(optionSchema(question)));
    case 'incidents':
      return z.array(z.guid());
    case 'number':
      return z.number().min(min).max(max);
    case 'int':
      return z.number().min(min).max(max).check(checkWhole);
    case 'money':
      return z.number().min(0).max(max).check(checkWhole);
    case 'date':
      return day;
    case 'datetime':
      return instant;
    case 'long':
      return text(textLimits.description);
    case 'member':
    case 'person':
    case 'text':
      if (!question.format) return text(SHORT_ANSWER_LIMIT);
      return text(SHORT_ANSWER_LIMIT).check(question.format === 'cas' ? checkCas : checkUnNumber);
  }
}

function checkWhole(payload: z.core.ParsePayload<number>): void {
  if (!Number.isInteger(payload.value)) failWith(payload, 'whole_number');
}

const schemas = new WeakMap<Question, z.ZodType<Answer>>();

/** What counts as an answer to this question, on the device and on the server. Money is in euro cents. */
export function answerSchema(question: Question): z.ZodType<Answer> {
  let schema = schemas.get(question);
  if (!schema) schemas.set(question, (schema = build(question)));
  return schema;
}
