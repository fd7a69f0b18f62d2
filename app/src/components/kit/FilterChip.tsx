import { useText } from '../../i18n/useText';
import { Chip } from './Chip';

/** A filter that is in force; a tap takes it off. */
export function FilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const t = useText('list');
  return (
    <Chip
      selected
      label={label}
      accessibilityLabel={t('remove', { label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
