import type { Observation } from '@incident/core/records/observation';
import { observationTypeLabels } from '@incident/core/text/vocabulary';
import { useMemo } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import type { ScreenProps } from '../../navigation/screenProps';
import { useNewestObservations } from '../../store/ordered';
import { Chip } from '../kit/Chip';
import { CardList } from '../shared/CardList';
import { EmptyState } from '../kit/EmptyState';
import { FilterChip } from '../kit/FilterChip';
import { PillButton } from '../kit/PillButton';
import { ResultCount } from '../kit/ResultCount';
import { Row } from '../kit/Row';
import { Screen } from '../shared/Screen';
import { SelectField } from '../kit/SelectField';
import type { Selection } from '../shared/selection';
import { ObservationCard } from './ObservationCard';

const renderCard = (observation: Observation) => <ObservationCard observation={observation} />;

export type ObservationsProps = ScreenProps<{ type?: string; resolved?: string; drill?: string } | undefined>;
type Props = ObservationsProps & { selection?: Selection };

export function ObservationList({ route, navigation, selection }: Props) {
  const t = useText('observations');
  const field = useText('fields');
  const types = useFormat().options(observationTypeLabels);
  const type = types.find(({ value }) => value === route.params?.type)?.value;
  const observations = useNewestObservations();
  const onlyOpen = route.params?.resolved === 'false';
  const ids = selection?.ids;
  const matches = useMemo(
    () =>
      observations.filter(
        (found) =>
          (!type || found.type === type) && !(onlyOpen && found.resolved) && (!ids || ids.has(found.id)),
      ),
    [observations, type, onlyOpen, ids],
  );
  const filters = (
    <Row wrap>
      {selection && (
        <FilterChip label={selection.label} onRemove={() => navigation.setParams({ drill: undefined })} />
      )}
      <SelectField
        chip
        label={field('type')}
        placeholder={t('allTypes')}
        options={types}
        value={type}
        onChange={(value) => navigation.setParams({ type: value })}
        onClear={() => navigation.setParams({ type: undefined })}
      />
      <Chip
        role="checkbox"
        label={t('unresolved')}
        selected={onlyOpen}
        onPress={() => navigation.setParams({ resolved: onlyOpen ? undefined : 'false' })}
      />
    </Row>
  );
  return (
    <Screen
      title={t('title')}
      actions={<ResultCount count={matches.length} />}
      width="narrow"
      scroll={false}
      footer={
        <PillButton
          icon="add"
          label={t('add')}
          onPress={() => navigation.navigate('ObservationEditor', { type })}
        />
      }
    >
      <CardList
        records={matches}
        renderCard={renderCard}
        query={JSON.stringify(route.params ?? {})}
        header={filters}
        empty={<EmptyState icon="eye-outline" title={t('none')} text={t('noneHint')} />}
      />
    </Screen>
  );
}
