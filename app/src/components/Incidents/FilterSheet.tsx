import { can } from '@incident/core/rules/permissions';
import { statusesOf } from '@incident/core/search/incidentFilter';
import { joinList, splitList } from '@incident/core/search/params';
import { categoryLabels, incidentStatusLabels, severityLabels } from '@incident/core/text/vocabulary';
import { yearFrom, yearUntil } from '@incident/core/time/typed';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useToday } from '../../hooks/useDates';
import { useMemberOptions } from '../../hooks/useMembers';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { formStatuses } from '../../store/formStatus';
import { useMe } from '../../store/records';
import { discardTyped } from '../../store/typing';
import { ChoiceChips } from '../kit/ChoiceChips';
import { DateField } from '../shared/typing/DateField';
import { PillButton } from '../kit/PillButton';
import { SelectField } from '../kit/SelectField';
import { Sheet } from '../kit/Sheet';
import { FILTER_SCOPE, noFilter, type ListFilter } from './listFilter';

type Props = {
  filter: ListFilter;
  count: number;
  onChange: (changed: ListFilter) => void;
  onClose: () => void;
};

export default function FilterSheet({ filter, count, onChange, onClose }: Props) {
  const t = useText('incidentList');
  const list = useText('list');
  const field = useText('fields');
  const form = useText('formStatus');
  const voiding = useText('voiding');
  const investigates = can(useMe(), 'investigate');
  const format = useFormat();
  const today = useToday();
  const show = useAfterTyping(FILTER_SCOPE, onClose);
  const reporters = useMemberOptions(filter.reporter, { inactive: true });
  const sites = useSiteOptions(filter.site, { archived: true });

  const several = (name: keyof ListFilter, value = splitList(filter[name])) => ({
    many: true as const,
    value,
    onChange: (values: string[]) => onChange({ [name]: joinList(values) }),
  });
  const one = (name: keyof ListFilter) => ({
    value: filter[name],
    onChange: (value: string) => onChange({ [name]: value }),
    onClear: () => onChange({ [name]: undefined }),
  });

  return (
    <Sheet
      title={list('filters')}
      onClose={onClose}
      footer={
        <>
          <PillButton label={list('show', { count, total: format.number(count) })} onPress={show} />
          <PillButton
            variant="text"
            label={list('clear')}
            onPress={() => {
              discardTyped(FILTER_SCOPE);
              onChange({ ...noFilter, q: filter.q });
            }}
          />
        </>
      }
    >
      <ChoiceChips
        label={field('category')}
        options={format.options<string>(categoryLabels)}
        {...several('category')}
      />
      <ChoiceChips
        label={field('status')}
        options={format.options<string>(incidentStatusLabels)}
        {...several('status', statusesOf(filter.status))}
      />
      <ChoiceChips
        label={field('severity')}
        options={[...format.options<string>(severityLabels), { value: 'none', label: t('noSeverity') }]}
        {...several('severity')}
      />
      <ChoiceChips<string>
        label={field('nearMiss')}
        options={[
          { value: 'true', label: t('onlyNearMisses') },
          { value: 'false', label: t('noNearMisses') },
        ]}
        {...one('nearMiss')}
      />
      <ChoiceChips<string>
        label={voiding('voided')}
        options={[
          { value: 'true', label: voiding('only') },
          { value: 'false', label: voiding('without') },
        ]}
        {...one('voided')}
      />
      {investigates && (
        <ChoiceChips<string>
          label={form('filter')}
          options={formStatuses.map((value) => ({ value, label: form(value) }))}
          {...one('form')}
        />
      )}
      <SelectField label={field('siteId')} placeholder={t('allSites')} options={sites} {...one('site')} />
      <SelectField
        label={field('reporterUid')}
        placeholder={t('everyone')}
        options={reporters}
        {...one('reporter')}
      />
      <DateField
        name={`${FILTER_SCOPE}/from`}
        likely={yearUntil(today)}
        label={t('from')}
        value={filter.from}
        onChange={(from) => onChange({ from })}
      />
      <DateField
        name={`${FILTER_SCOPE}/to`}
        likely={filter.from ? yearFrom(filter.from) : yearUntil(today)}
        label={t('to')}
        error={filter.from && filter.to && filter.to < filter.from ? t('backwards') : undefined}
        value={filter.to}
        onChange={(to) => onChange({ to })}
      />
    </Sheet>
  );
}
