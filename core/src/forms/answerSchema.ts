import { z } from 'zod';
import type { Answer } from '../records/base';
import { day, failWith, instant, text, textLimits } from '../records/values';
import { spellingsOf } from '../text/languages';
import { parseNumber } from '../text/parseNumber';
import { optionsOf } from './definition';
import type { Option, Question } from '../records/question';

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

const simplified = (words: string) => words.toLowerCase().replace(/[\s_.,'()-]+/g, '_');

/** Other systems send `true` for yes, `3` for the option "3", and "Main contractor" for `main_contractor`. */
function asCode(options: readonly Option[], value: unknown): unknown {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const given = asText(value);
  if (typeof given !== 'string' || !given || options.some(({ code }) => code === given)) return given;
  const wanted = simplified(given);
  const meant =
    options.find(({ code }) => simplified(code) === wanted) ??
    options.find(({ label }) => spellingsOf(label).map(simplified).includes(wanted));
  return meant?.code ?? given;
}

const asText = (value: unknown) => (typeof value === 'number' ? String(value) : value);

function asNumber(value: unknown, payload: z.core.ParsePayload): unknown {
  if (typeof value !== 'string') return value;
  const parsed = parseNumber(value);
  return parsed.kind === 'number' ? parsed.value : failWith(payload, 'not_a_number');
}

export function optionSchema(question: Question): z.ZodType<string> {
  const options = optionsOf(question);
  const codes = options.map(({ code }) => code);
  return z.preprocess(
    (value) => asCode(options, value),
    z.string().check((payload) => {
      if (!codes.includes(payload.value)) failWith(payload, 'not_an_option', { codes: codes.join(', ') });
    }),
  );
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
      return z.preprocess(asNumber, z.number().min(min).max(max));
    case 'int':
      return z.preprocess(asNumber, z.number().min(min).max(max).check(checkWhole));
    case 'money':
      return z.preprocess(asNumber, z.number().min(0).max(max).check(checkWhole));
    case 'date':
      return day;
    case 'datetime':
      return instant;
    case 'long':
      return text(textLimits.description);
    case 'member':
    case 'person':
    case 'text': {
      const checks = question.format ? [question.format === 'cas' ? checkCas : checkUnNumber] : [];
      return z.preprocess(asText, text(SHORT_ANSWER_LIMIT).check(...checks));
    }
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
