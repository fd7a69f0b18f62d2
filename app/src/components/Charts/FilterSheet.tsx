import { choiceGroups, type ChoiceGroup } from '@incident/core/charts/choices';
import type { Facts } from '@incident/core/kpis/facts';
import type { Filter, Narrowing } from '@incident/core/kpis/filter';
import { fold } from '@incident/core/text/fold';
import { useMemo, useState } from 'react';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Chip } from '../kit/Chip';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { SearchField } from '../kit/SearchField';
import { useChartTools } from './chartContext';

const MOST_SHOWN = 14;

type GroupProps = { group: ChoiceGroup; wanted: string; onPick: (change: Narrowing) => void };

function Group({ group, wanted, onPick }: GroupProps) {
  const t = useText('chartScreen');
  const [showsAll, setShowsAll] = useState(false);
  const all = useMemo(() => group.choices(), [group]);
  const choices = fold(group.title).includes(wanted)
    ? all
    : all.filter(({ label }) => fold(label).includes(wanted));
  if (choices.length === 0) return null;
  return (
    <Stack gap="sm">
      <AppText variant="label">{group.title}</AppText>
      <Row wrap role="group" aria-label={group.title}>
        {(showsAll ? choices : choices.slice(0, MOST_SHOWN)).map(({ label, chosen, change }, index) => (
          <Chip key={index} role="checkbox" label={label} selected={chosen} onPress={() => onPick(change)} />
        ))}
        {!showsAll && choices.length > MOST_SHOWN && (
          <PillButton
            variant="text"
            label={t('moreChoices', { number: choices.length - MOST_SHOWN })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
    </Stack>
  );
}

type Props = { facts: Facts; filter: Filter; onChange: (change: Narrowing) => void; onClose: () => void };

/** One tap narrows every chart, and closes the sheet. */
export function FilterSheet({ facts, filter, onChange, onClose }: Props) {
  const t = useText('chartScreen');
  const common = useText('common');
  const { words } = useChartTools();
  const [search, setSearch] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const groups = useMemo(() => choiceGroups(facts, filter, words), [facts, filter, words]);
  const wanted = fold(search);
  const shown = groups.filter(({ title, labels, leads }) =>
    wanted ? [title, ...labels].some((text) => fold(text).includes(wanted)) : leads || showsAll,
  );
  function pick(change: Narrowing) {
    onClose();
    onChange(change);
  }
  return (
    <Sheet title={t('filter')} onClose={onClose}>
      <SearchField label={t('searchFilters')} value={search} onChangeText={setSearch} />
      {shown.map((group) => (
        <Group key={group.key} group={group} wanted={wanted} onPick={pick} />
      ))}
      {!!wanted && (
        <AppText variant="caption">{shown.length > 0 ? t('onlyGiven') : common('nothingFound')}</AppText>
      )}
      {!wanted && shown.length < groups.length && (
        <PillButton variant="secondary" label={t('allQuestions')} onPress={() => setShowsAll(true)} />
      )}
    </Sheet>
  );
}
