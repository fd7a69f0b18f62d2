import { fold } from '@incident/core/text/fold';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, space, touchRow } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './option';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 100;

type Props<Value extends string> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClear?: () => void;
  onClose: () => void;
};

/** Picks one option and closes. Long lists get a search box. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClear,
  onClose,
}: Props<Value>) {
  const t = useText('common');
  const [search, setSearch] = useState('');
  const wanted = fold(search.trim());
  const isSearching = wanted !== '';
  const labels = useMemo(
    () => (isSearching ? options.map(({ label }) => fold(label)) : undefined),
    [options, isSearching],
  );
  const matches = labels ? options.filter((_, index) => labels[index]!.includes(wanted)) : options;
  const finish = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        onClear &&
        value !== undefined && <PillButton variant="secondary" label={t('clear')} onPress={finish(onClear)} />
      }
    >
      {options.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MOST_SHOWN).map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={finish(() => onChange(option.value))}
              style={[styles.option, chosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} />}
              <AppText variant={chosen ? 'strong' : 'body'} color={chosen ? 'primary' : 'heading'} grow>
                {option.label}
              </AppText>
              {chosen && <Icon name="checkmark" />}
            </Touchable>
          );
        })}
      </View>
      {matches.length === 0 && <AppText>{t('nothingFound')}</AppText>}
      {matches.length > MOST_SHOWN && <AppText variant="caption">{t('searchForMore')}</AppText>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { ...touchRow, padding: space.md, borderRadius: radius.field },
  chosen: { backgroundColor: colors.primarySoft },
});
