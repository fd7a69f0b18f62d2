import type { ReactNode } from 'react';
import type { Fetched } from '../../api/useFetched';
import { EmptyState } from '../kit/EmptyState';
import { FetchError } from '../shared/FetchError';
import type { IconName } from '../kit/Icon';
import { Loading } from '../kit/Loading';
import { PillButton } from '../kit/PillButton';
import { Screen } from '../shared/Screen';

type Props<Item> = {
  title: string;
  list: Fetched<{ items: Item[] }>;
  empty: { icon: IconName; title: string; text: string };
  add: { label: string; onPress: () => void };
  renderItem: (item: Item) => ReactNode;
  children?: ReactNode;
};

/** A list that the server keeps, with its loading, failed and empty states. */
export function ListScreen<Item>({ title, list, empty, add, renderItem, children }: Props<Item>) {
  return (
    <Screen title={title} width="narrow" footer={<PillButton icon="add" {...add} />}>
      <FetchError of={list} />
      {!list.data && !list.error && <Loading />}
      {list.data?.items.length === 0 && <EmptyState {...empty} />}
      {list.data?.items.map(renderItem)}
      {children}
    </Screen>
  );
}
