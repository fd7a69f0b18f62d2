import { LIKELIHOOD_OPTIONS, ROOT_CAUSE_OPTIONS } from '../forms/content/core';
import { BODY_PARTS } from '../forms/content/injury';
import { labelIn, optionName, optionsOf } from '../forms/definition';
import type { Option } from '../records/question';
import { UNSET } from '../kpis/dimensions';
import type { Drill } from '../kpis/drill';
import { WORK_QUESTIONS, type Facts } from '../kpis/facts';
import { nameKeys, readPicks, writePicks, type Filter, type Narrowing, type Picked } from '../kpis/filter';
import { monthOf, wholeMonths, type Period } from '../kpis/period';
import { isOfInjury, questionOf } from '../kpis/questions';
import { formatDate, formatNumber, formatPercent } from '../text/format';
import type { Language, Phrase } from '../text/languages';
import { hasText, translator } from '../text/translate';
import { categoryLabels, observationTypeLabels, severityLabels } from '../text/vocabulary';

export const DASH = '–';

/** Names the things that the figures count, in one language. */
export function wordingFor(facts: Pick<Facts, 'sites' | 'library'>, language: Language) {
  const t = translator('charts', language);
  const rate = translator('rates', language);
  const number = (value: number | null, digits = 1) =>
    value === null ? DASH : formatNumber(value, language, digits);
  function percent(ratio: number | null): string {
    if (ratio === null) return DASH;
    // An auditor reads 100% as "all" and 0% as "none", so rounding must give neither.
    if (ratio > 0.99 && ratio < 1) return `>${formatPercent(0.99, language)}`;
    return ratio > 0 && ratio < 0.01 ? `<${formatPercent(0.01, language)}` : formatPercent(ratio, language);
  }
  const phrase = (labels: Partial<Record<string, Phrase>>, code: string) =>
    labels[code]?.[language] ?? t('notSet');
  const option = (options: readonly Option[], code: string) => optionName(options, code, language) ?? code;
  function optionsFor(id: string) {
    const asked = questionOf(facts.library, id);
    return asked ? optionsOf(asked) : [];
  }
  const siteNames = new Map(facts.sites.map(({ id, name }) => [id, name]));
  const site = (id: string) => (id === UNSET ? t('noSite') : (siteNames.get(id) ?? t('removedSite')));

  function period({ from, to }: Period): string {
    const whole = wholeMonths(monthOf(from), monthOf(to));
    const style = whole.from === from && whole.to === to ? 'monthYear' : 'date';
    const [first, last] = [formatDate(from, style, language), formatDate(to, style, language)];
    if (first === last) return last;
    const isOneYear = style === 'monthYear' && from.slice(0, 4) === to.slice(0, 4);
    return `${isOneYear ? formatDate(from, 'month', language) : first} ${DASH} ${last}`;
  }

  /** The name of the group that a drill-down selects within its population. */
  function group({ by, is, question }: Pick<Drill, 'by' | 'is' | 'question'>): string {
    if (is === undefined) return t('other');
    switch (by) {
      case 'category':
        return phrase(categoryLabels, is);
      case 'severity':
        return phrase(severityLabels, is);
      case 'type':
        return phrase(observationTypeLabels, is);
      case 'site':
        return site(is);
      case 'substance':
        return is || t('noSubstance');
      case 'company':
        return is || t('notSet');
      case 'workType':
        return option(
          WORK_QUESTIONS.flatMap((key) => optionsFor(key)),
          is,
        );
      case 'overdue':
        return t('overdueActions');
      case 'onTime':
        return t(is === 'true' ? 'onTimeActions' : 'lateActions');
      case 'rootCause':
        return is === UNSET ? t('noCause') : option(ROOT_CAUSE_OPTIONS, is);
      case 'bodyPart':
        return option(BODY_PARTS, is);
      case 'risk': {
        const [severity = '', likelihood = ''] = is.split(':');
        return `${phrase(severityLabels, severity)}, ${option(LIKELIHOOD_OPTIONS, likelihood).toLowerCase()}`;
      }
      case 'answer':
        return is === UNSET ? t('unanswered') : option(optionsFor(question ?? ''), is);
      case 'age':
        if (is === 'month') return t('monthOld');
        return t(hasText('charts', is) ? is : 'notSet');
      case 'caseSet':
        if (is === UNSET) return rate('noClass');
        if (is === 'dart') return rate('dartCases');
        return hasText('rates', is) ? rate(is) : t('notSet');
      default:
        return t('total');
    }
  }

  function questionLabel(id: string): string {
    const asked = questionOf(facts.library, id);
    return asked ? labelIn(asked.label, language) : id;
  }
  const questionName = (id: string) =>
    isOfInjury(id) ? t('ofInjury', { label: questionLabel(id) }) : questionLabel(id);

  const pick = ({ question, code }: Picked) =>
    `${questionLabel(question)}: ${group({ by: 'answer', question, is: code })}`;

  /** Each condition by name, with what is left of the filter without it. */
  function conditions(filter: Narrowing): { label: string; without: Narrowing }[] {
    const { category, nearMiss } = filter;
    const picks = readPicks(filter.answer);
    return [
      category && { label: phrase(categoryLabels, category), without: { category: undefined } },
      nearMiss && {
        label: t(nearMiss === 'true' ? 'onlyNearMisses' : 'noNearMisses'),
        without: { nearMiss: undefined },
      },
      ...picks.map((one) => ({
        label: pick(one),
        without: { answer: writePicks(picks.filter((other) => other !== one)) },
      })),
      ...nameKeys.map(
        (key) => filter[key] && { label: `${t(key)}: ${filter[key]}`, without: { [key]: undefined } },
      ),
    ].filter((condition) => !!condition);
  }

  /** Which incidents a filter takes, apart from when they happened. */
  const selection = (filter: Filter) =>
    [
      filter.siteId ? site(filter.siteId) : t('allSites'),
      ...conditions(filter).map(({ label }) => label),
    ].join(' · ');
  const scope = (filter: Filter) => `${period(filter)} · ${selection(filter)}`;

  /** Says in full which records a drill-down shows. */
  function drill(selected: Drill): string {
    const { of, by, question, type, siteId } = selected;
    const obvious = by && (of === 'incidents' || by === 'overdue' || by === 'onTime' || by === 'caseSet');
    return [
      !obvious && t(of),
      question && questionLabel(question),
      by && group(selected),
      type && phrase(observationTypeLabels, type),
      ...conditions(selected).map(({ label }) => label),
      siteId && site(siteId),
      of !== 'openActions' && period(selected),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const incidents = (count: number) => t('incidentsCount', { count, number: number(count) });
  return {
    language,
    t,
    rate,
    number,
    percent,
    incidents,
    site,
    period,
    group,
    question: questionName,
    conditions,
    selection,
    scope,
    drill,
  };
}

export type Wording = ReturnType<typeof wordingFor>;
