import { addMonths, monthOf, monthsIn, wholeYear, type Month } from '@incident/core/kpis/period';
import { planPaste, type Paste } from '@incident/core/kpis/typedHours';
import type { Hours } from '@incident/core/records/hours';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useToday } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { currentRecords, useRecords } from '../../store/records';
import { size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Row } from '../kit/Row';
import { LostValues } from '../shared/LostValues';
import { HoursField } from './HoursField';
import { PasteSheet } from './PasteSheet';
import { usePaste } from './usePaste';

type Props = { year: number; siteId: string | undefined };

export function HoursGrid({ year, siteId }: Props) {
  const t = useText('hours');
  const format = useFormat();
  const now = monthOf(useToday());
  const entries = useRecords('hours');
  const [proposed, propose] = useState<Paste>();
  const { apply, notice } = usePaste(siteId);
  const inputs = useRef(new Map<Month, TextInput | null>());

  const months = monthsIn(wholeYear(year)).filter((month) => month <= now);
  const savedIn = (month: Month) =>
    entries.find((entry) => entry.month === month && entry.siteId === siteId)?.hours;
  const atSitesIn = (month: Month) =>
    entries.reduce((sum, entry) => sum + (entry.month === month && entry.siteId ? (entry.hours ?? 0) : 0), 0);
  const titleOf = ({ month, siteId: at }: Hours) =>
    `${format.date(month, 'monthYear')} · ${(at && currentRecords().get('site', at)?.name) ?? t('organisation')}`;

  return (
    <Card gap="sm">
      {notice && <Notice {...notice} />}
      {entries
        .filter(({ lostValues }) => lostValues)
        .map((entry) => (
          <LostValues key={entry.id} entity="hours" record={entry} title={titleOf(entry)} />
        ))}
      {proposed && (
        <PasteSheet paste={proposed} savedIn={savedIn} onApply={apply} onClose={() => propose(undefined)} />
      )}
      {months.map((month) => {
        const atSites = siteId ? 0 : atSitesIn(month);
        return (
          <Row key={month} align="flex-start">
            <AppText aria-hidden variant="label" style={styles.month}>
              {format.date(month, 'month')}
            </AppText>
            <View style={styles.field}>
              <HoursField
                ref={(input) => void inputs.current.set(month, input)}
                cell={{ month, siteId }}
                saved={savedIn(month)}
                placeholder={atSites > 0 ? t('fromSites', { hours: format.number(atSites) }) : undefined}
                onPaste={(cells) => propose(planPaste(month, cells, now))}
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
