import { MAX_QUERY_LENGTH } from '@incident/core/search/words';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useText } from '../../i18n/useText';
import { RoundButton } from '../kit/RoundButton';
import { SearchField } from '../kit/SearchField';

const PAUSE_MS = 200;

type Props = { query: string; hint: string; onSearch: (query: string) => void };

export function SearchBox({ query, hint, onSearch }: Props) {
  const t = useText('incidentList');
  // Typed text stands in for the query until it has been searched for.
  const [typed, setTyped] = useState<string>();
  const search = useMemo(
    () =>
      debounce((text: string) => {
        onSearch(text);
        setTyped(undefined);
      }, PAUSE_MS),
    [onSearch],
  );
  useEffect(() => () => search.cancel(), [search]);

  function type(text: string) {
    setTyped(text);
    search(text);
    if (!text) search.flush();
  }

  const text = typed ?? query;
  return (
    <SearchField
      label={t('search')}
      placeholder={hint}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      value={text}
      onChangeText={type}
      onSubmitEditing={() => search.flush()}
      trailing={
        !!text && (
          <RoundButton variant="plain" icon="close" label={t('clearSearch')} onPress={() => type('')} />
        )
      }
    />
  );
}
