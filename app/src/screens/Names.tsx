import {
  entryOf,
  mergeIn,
  nameLists,
  namesInUse,
  type NameInUse,
  type NameList,
} from '@incident/core/forms/names';
import { fold } from '@incident/core/text/fold';
import { compareText } from '@incident/core/text/order';
import { useMemo, useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { EmptyState } from '../components/kit/EmptyState';
import { ListRow } from '../components/kit/ListRow';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { Segments } from '../components/kit/Segments';
import { SearchField } from '../components/kit/SearchField';
import { MergeSheet } from '../components/Names/MergeSheet';
import { Screen } from '../components/shared/Screen';
import { useAttempt } from '../hooks/useAttempt';
import { useText } from '../i18n/useText';
import { currentRecords, save, useOrganisation, useRecords } from '../store/records';

const MOST_SHOWN = 100;

export function Names() {
  const t = useText('names');
  const common = useText('common');
  const organisation = useOrganisation();
  const { run, error } = useAttempt();
  const [list, setList] = useState<NameList>('companies');
  const [query, setQuery] = useState('');
  const [merging, setMerging] = useState<NameInUse>();
  const [incidents, injuries, sites] = [useRecords('incident'), useRecords('injury'), useRecords('site')];
  // By name, which puts two spellings next to each other.
  const names = useMemo(
    () => namesInUse(currentRecords(), organisation, list).sort((a, b) => compareText(a.name, b.name)),
    // oxlint-disable-next-line react/exhaustive-deps -- it reads these collections from the store
    [organisation, list, incidents, injuries, sites],
  );
  const found = names.filter(({ name }) => fold(name).includes(fold(query)));
  const merged = (organisation.mergedNames ?? []).filter((entry) => mergeIn(entry).list === list);
  const change = (how: 'add' | 'remove', entry: string) =>
    save({ entity: 'organisation', recordId: organisation.id, [how]: { mergedNames: [entry] } });

  return (
    <Screen
      title={t('title')}
      width="narrow"
      pinned={
        <>
          <Segments
            label={t('title')}
            options={nameLists.map((value) => ({ value, label: t(value) }))}
            value={list}
            onChange={setList}
          />
          <SearchField label={common('search')} value={query} onChangeText={setQuery} />
        </>
      }
    >
      {names.length === 0 ? (
        <EmptyState icon="git-merge-outline" title={t('empty')} text={t('emptyHint')} />
      ) : (
        <Card gap="xs">
          <AppText variant="caption">{t('hint')}</AppText>
          {found.slice(0, MOST_SHOWN).map((one) => (
            <ListRow
              key={one.name}
              title={one.name}
              subtitle={t('incidents', { count: one.count })}
              onPress={names.length > 1 ? () => setMerging(one) : undefined}
            />
          ))}
          {found.length === 0 && <AppText>{common('nothingFound')}</AppText>}
          {found.length > MOST_SHOWN && <AppText variant="caption">{common('searchForMore')}</AppText>}
        </Card>
      )}
      {merged.length > 0 && (
        <Card title={t('merged')} gap="xs">
          {error && <Notice tone="danger" text={error} />}
          {merged.map((entry) => {
            const { from, into } = mergeIn(entry);
            const undo = () => run(() => change('remove', entry));
            return (
              <ListRow
                key={entry}
                title={from}
                subtitle={t('readsAs', { into })}
                trailing={
                  <PillButton
                    variant="text"
                    label={t('undo')}
                    accessibilityLabel={`${t('undo')}: ${from}`}
                    onPress={undo}
                  />
                }
              />
            );
          })}
        </Card>
      )}
      {merging && (
        <MergeSheet
          from={merging}
          names={names}
          onMerge={(into) => change('add', entryOf({ list, from: merging.name, into }))}
          onClose={() => setMerging(undefined)}
        />
      )}
    </Screen>
  );
}
