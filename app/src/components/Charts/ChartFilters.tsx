import type { Filter, Narrowing } from '@incident/core/kpis/filter';
import { periodPresets, type Period, type PeriodPreset } from '@incident/core/kpis/period';
import type { Site } from '@incident/core/records/site';
import { compareText } from '@incident/core/text/order';
import { useState, type ReactNode } from 'react';
import { useText } from '../../i18n/useText';
import { Chip } from '../kit/Chip';
import { FilterChip } from '../kit/FilterChip';
import { OptionSheet } from '../kit/OptionSheet';
import { Row } from '../kit/Row';
import { SelectField } from '../kit/SelectField';
import { useChartTools } from './chartContext';
import { PeriodSheet } from './PeriodSheet';

type Props = {
  filter: Filter;
  /** Absent for a custom period. */
  preset: PeriodPreset | undefined;
  sites: readonly Site[];
  onPeriod: (period: PeriodPreset | Period) => void;
  onSite: (siteId: string | undefined) => void;
  onNarrow: (change: Narrowing) => void;
  /** Goes before the filters that are in force. */
  children?: ReactNode;
};

const ALL = 'all';

export function ChartFilters({ filter, preset, sites, onPeriod, onSite, onNarrow, children }: Props) {
  const t = useText('chartScreen');
  const { words } = useChartTools();
  const [asking, setAsking] = useState<'preset' | 'dates'>();
  const close = () => setAsking(undefined);
  const period = preset ? t(preset) : words.period(filter);
  const siteOptions = sites
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareText(a.label, b.label));
  return (
    <Row wrap>
      <Chip
        selected
        label={period}
        accessibilityLabel={`${t('period')}: ${period}`}
        trailingIcon="chevron-down"
        onPress={() => setAsking('preset')}
      />
      {(sites.length > 0 || filter.siteId) && (
        <SelectField
          chip
          label={words.t('site')}
          placeholder={filter.siteId ? words.site(filter.siteId) : words.t('allSites')}
          options={[{ value: ALL, label: words.t('allSites') }, ...siteOptions]}
          value={filter.siteId}
          onChange={(value) => onSite(value === ALL ? undefined : value)}
        />
      )}
      {children}
      {words.conditions(filter).map(({ label, without }) => (
        <FilterChip key={label} label={label} onRemove={() => onNarrow(without)} />
      ))}
      {asking === 'preset' && (
        <OptionSheet
          title={t('period')}
          options={[...periodPresets, 'custom' as const].map((value) => ({ value, label: t(value) }))}
          value={preset ?? 'custom'}
          onChange={(value) => (value === 'custom' ? setAsking('dates') : onPeriod(value))}
          onClose={close}
        />
      )}
      {asking === 'dates' && <PeriodSheet period={filter} onChange={onPeriod} onClose={close} />}
    </Row>
  );
}
