import type { Facts } from '@incident/core/kpis/facts';
import { isNarrowed, reviewSubject, type Filter } from '@incident/core/kpis/filter';
import { presetPeriod, type Period } from '@incident/core/kpis/period';
import { tellsOfHealth } from '@incident/core/kpis/questions';
import { MAX_CONCLUSIONS, reviewId, type ReviewSubject } from '@incident/core/records/review';
import { useState } from 'react';
import { download } from '../../api/download';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useAttempt } from '../../hooks/useAttempt';
import { useTypedValue } from '../../hooks/useTypedValue';
import { useText } from '../../i18n/useText';
import { deliver } from '../../store/delivery';
import { save, useOrganisation, useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { FormatButtons, type Format } from '../shared/FormatButtons';
import { Sheet } from '../kit/Sheet';
import { Toggle } from '../kit/Toggle';
import { LostValues } from '../shared/LostValues';
import { TypedField } from '../shared/typing/TypedField';
import { useChartTools } from './chartContext';

const scopeOf = (id: string) => `review/${id}`;

function Conclusions({ id, subject }: { id: string; subject: ReviewSubject }) {
  const t = useText('review');
  const review = useRecord('review', id);
  const typed = useTypedValue({
    name: `${scopeOf(id)}/conclusions`,
    shown: review?.conclusions ?? '',
    isProse: true,
    read: (text) => ({ value: text }),
    onValue: (text) =>
      save({ entity: 'review', recordId: id, fields: { ...subject, conclusions: text.trim() || null } }),
  });
  return (
    <>
      {review && <LostValues entity="review" record={review} />}
      <TypedField
        multiline
        label={t('yourConclusions')}
        hint={t('conclusionsHint', { max: MAX_CONCLUSIONS })}
        typed={typed}
      />
    </>
  );
}

type Props = { facts: Facts; filter: Filter; startsMonthly: boolean; onClose: () => void };

export function ReportSheet({ facts, filter: onScreen, startsMonthly, onClose }: Props) {
  const t = useText('review');
  const screen = useText('chartScreen');
  const delivery = useText('delivery');
  const { words } = useChartTools();
  const { id: orgId, targetInjuryFrequency } = useOrganisation();
  const { run, busy, error } = useAttempt();
  const lastMonth = presetPeriod('lastMonth', facts.today);
  const offered = [lastMonth, presetPeriod('lastQuarter', facts.today), onScreen];
  const periods = new Map<string, Period>(
    offered.map(({ from, to }) => [words.period({ from, to }), { from, to }]),
  );
  const [period, setPeriod] = useState(words.period(startsMonthly ? lastMonth : onScreen));
  const needsInjuries = tellsOfHealth(facts.library, onScreen);
  const [injuries, setInjuries] = useState(needsInjuries);
  const [titles, setTitles] = useState(false);
  const [asked, setAsked] = useState<Format>();
  const filter = { ...onScreen, ...periods.get(period) };
  const subject = reviewSubject(filter);
  const id = reviewId(orgId, subject);

  /** The server makes the file from what it has. */
  async function hasConclusions(): Promise<boolean> {
    const { waiting, refused } = await deliver(id, ['review']);
    if (waiting.length + refused.length === 0) return true;
    return confirm({
      title: delivery('exportIncomplete'),
      text: t('conclusionsUnsent'),
      confirmLabel: delivery('exportAnyway'),
    });
  }
  const fetchAs = useAfterTyping(scopeOf(id), (format: Format) =>
    run(async () => {
      setAsked(format);
      const name = `${t('fileName')}-${filter.from}-${filter.to}.${format}`;
      if (await hasConclusions())
        await download('/kpis/export', name, {
          ...filter,
          format,
          language: words.language,
          injuries,
          titles,
        });
    }),
  );

  const footer = (
    <>
      {error && <Notice tone="danger" text={error} />}
      <FormatButtons
        labels={{ pdf: t('pdf'), docx: t('docx') }}
        busy={busy ? asked : undefined}
        onPress={fetchAs}
      />
    </>
  );
  return (
    <Sheet title={screen('report')} onClose={onClose} footer={footer}>
      <ChoiceChips
        label={screen('period')}
        options={[...periods.keys()].map((value) => ({ value, label: value }))}
        value={period}
        onChange={setPeriod}
      />
      {subject.selection && <AppText variant="label">{words.scope(filter)}</AppText>}
      <Conclusions key={id} id={id} subject={subject} />
      <Toggle
        label={t('withInjuries')}
        hint={t(needsInjuries ? 'filterTellsOfInjuries' : 'withInjuriesHint')}
        value={injuries}
        onChange={setInjuries}
        disabled={needsInjuries}
      />
      {!injuries && targetInjuryFrequency !== undefined && !isNarrowed(filter) && (
        <Notice text={t('targetNeedsInjuries')} />
      )}
      <Toggle label={t('withTitles')} hint={t('withTitlesHint')} value={titles} onChange={setTitles} />
    </Sheet>
  );
}
