import { planFor, type BulkChange } from '@incident/core/changes/bulk';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { wholeFileOf } from '@incident/core/forms/caseFile';
import { isIncomplete } from '@incident/core/forms/completeness';
import type { Incident } from '@incident/core/records/incident';
import { categoryLabels, severityLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useToday } from '../../hooks/useDates';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useFormLibrary } from '../../store/forms';
import { drawnOnce } from '../../store/inFront';
import { currentRecords, save } from '../../store/records';
import { AppText } from '../kit/AppText';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import type { Option } from '../kit/option';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { SelectField } from '../kit/SelectField';
import { toastDelivery } from '../shared/toastDelivery';
import { RefusedSheet, type Outcome } from './RefusedSheet';

/** More than anyone can have looked at. */
const MOST_AT_ONCE = 200;

type Props = { selected: readonly Incident[]; onSelect: (ids: readonly string[]) => void };

export function BulkBar({ selected, onSelect }: Props) {
  const t = useText('desk');
  const field = useText('fields');
  const format = useFormat();
  const describe = useProblemText();
  const library = useFormLibrary();
  const today = useToday();
  const sites = useSiteOptions(undefined);
  const { run, busy } = useAttempt();
  const [outcome, setOutcome] = useState<Outcome>();
  const count = selected.length;
  const answersOf = (incident: Incident) =>
    new CaseAnswers(library, wholeFileOf(currentRecords(), incident), today);

  async function apply(change: BulkChange) {
    const changed: string[] = [];
    const refused: Outcome['refused'] = [];
    const closedBefore: Outcome['refused'] = [];
    for (const incident of selected) {
      const plan = planFor(change, answersOf(incident), format.language);
      try {
        if ('refusal' in plan) refused.push({ incident, reason: plan.refusal });
        else if (plan.edits.length === 0) closedBefore.push({ incident, reason: t('isClosed') });
        else {
          for (const edit of plan.edits) await save(edit);
          changed.push(incident.id);
        }
      } catch (cause) {
        refused.push({ incident, reason: describe(cause) });
      }
    }
    if (change === 'close') onSelect(refused.map(({ incident }) => incident.id));
    if (changed.length < count) setOutcome({ refused: [...refused, ...closedBefore], total: count });
    if (changed.length > 0)
      void toastDelivery(t(change === 'close' ? 'closed' : 'changed', { count: changed.length }), ...changed);
  }

  async function close() {
    const closing = selected.map(answersOf).filter((answers) => {
      const plan = planFor('close', answers, format.language);
      return 'edits' in plan && plan.edits.length > 0;
    });
    const incomplete = closing.filter(isIncomplete).length;
    const question = {
      title: t('closeQuestion', { some: closing.length, total: count }),
      text: incomplete ? t('incomplete', { count: incomplete }) : undefined,
      confirmLabel: t('close', { count: closing.length }),
    };
    // With nothing to close, only the reasons are left to show.
    if (closing.length === 0 || (await confirm(question))) await run(() => drawnOnce(() => apply('close')));
  }

  const setter = (name: 'siteId' | 'category' | 'severity', options: readonly Option[]) =>
    options.length > 0 && (
      <SelectField
        chip
        label={t('set', { count, field: field(name) })}
        placeholder={field(name)}
        options={options}
        value={undefined}
        disabled={busy}
        onChange={(value) => run(() => drawnOnce(() => apply({ [name]: value })))}
      />
    );

  return (
    <>
      {count > MOST_AT_ONCE && <Notice tone="warning" text={t('tooMany', { most: MOST_AT_ONCE })} />}
      {count > 0 && count <= MOST_AT_ONCE && (
        <Row wrap justify="flex-end" role="toolbar" aria-label={t('selected', { count })}>
          <RoundButton variant="plain" icon="close" label={t('selectNone')} onPress={() => onSelect([])} />
          <AppText variant="strong" style={styles.count}>
            {t('selected', { count })}
          </AppText>
          {setter('siteId', sites)}
          {setter('category', format.options(categoryLabels))}
          {setter('severity', format.options(severityLabels))}
          <PillButton icon="checkmark-done-outline" label={t('closeSelected')} busy={busy} onPress={close} />
        </Row>
      )}
      {outcome && <RefusedSheet {...outcome} onClose={() => setOutcome(undefined)} />}
    </>
  );
}

// The count keeps its own width, so that the buttons wrap before its word breaks.
const styles = StyleSheet.create({ count: { flexGrow: 1 } });
