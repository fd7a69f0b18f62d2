import { addMonths, monthOf, monthsIn, wholeYear, type Month } from '@incident/core/kpis/period';
import { parseHours } from '@incident/core/kpis/typedHours';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { keepTyped } from '../../store/typing';
import { size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Row } from '../kit/Row';
import { cellName, saveHours, type Cell } from './cells';
import { HoursField } from './HoursField';

type Props = { year: number; siteId: string | undefined };

export function HoursGrid({ year, siteId }: Props) {
  const t = useText('hours');
  const format = useFormat();
  const now = monthOf(useToday());
  const entries = useRecords('hours');
  const [pasted, setPasted] = useState<{ text: string; complete: boolean }>();
  const inputs = useRef(new Map<Month, TextInput | null>());

  const months = monthsIn(wholeYear(year)).filter((month) => month <= now);
  const savedIn = (month: Month) =>
    entries.find((entry) => entry.month === month && entry.siteId === siteId)?.hours;
  const atSitesIn = (month: Month) =>
    entries.reduce((sum, entry) => sum + (entry.month === month && entry.siteId ? (entry.hours ?? 0) : 0), 0);

  async function paste(first: Month, cells: string[]) {
    const values = cells
      .map((text, index) => ({ text, month: addMonths(first, index) }))
      .filter(({ text }) => text.trim());
    const past = values.filter(({ month }) => month <= now);
    const refused: string[] = [];
    for (const { month, text } of past)
      if (!(await savePasted({ month, siteId }, text))) refused.push(format.date(month, 'monthYear'));
    const problems = [
      ...(refused.length > 0 ? [t('unsaved', { months: refused.join(', ') })] : []),
      ...(past.length < values.length ? [t('inFuture', { count: values.length - past.length })] : []),
    ];
    setPasted({
      text: [t('pasted', { count: past.length - refused.length }), ...problems].join(' '),
      complete: problems.length === 0,
    });
  }

  /** Resolves to whether it was saved. Text that was not stays in its field. */
  async function savePasted(cell: Cell, text: string): Promise<boolean> {
    try {
      await saveHours(cell, parseHours(text));
      keepTyped(cellName(cell), undefined);
      return true;
    } catch {
      keepTyped(cellName(cell), text);
      return false;
    }
  }

  return (
    <Card gap="sm">
      {pasted && <Notice tone={pasted.complete ? 'success' : 'warning'} text={pasted.text} />}
      {months.map((month) => {
        const atSites = siteId ? 0 : atSitesIn(month);
        return (
          <Row key={month} align="flex-start">
            <AppText aria-hidden variant="label" style={styles.month}>
              {format.date(month, 'month')}
            </AppText>
            <View style={styles.field}>
              <HoursField
                key={siteId}
                ref={(input) => void inputs.current.set(month, input)}
                cell={{ month, siteId }}
                saved={savedIn(month)}
                placeholder={atSites > 0 ? t('fromSites', { hours: format.number(atSites) }) : undefined}
                onPaste={(cells) => void paste(month, cells)}
                onNext={() => inputs.current.get(addMonths(month, 1))?.focus()}
              />
            </View>
          </Row>
        );
      })}
      <Row justify="space-between" style={styles.total}>
        <AppText variant="strong">{t('total')}</AppText>
        <AppText variant="strong" testID="hours-total">
          {`${format.number(months.reduce((sum, month) => sum + (savedIn(month) ?? (siteId ? 0 : atSitesIn(month))), 0))} ${t('unit')}`}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, paddingTop: space.lg },
  field: { flex: 2 },
  total: { minHeight: size.touch },
});
