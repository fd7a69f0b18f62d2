import { useText } from '../../i18n/useText';
import { TextField } from '../kit/TextField';

type Words = { title?: string; description?: string };

type Props = {
  editor: { values: Words; set(change: Words): void; errorFor(field: keyof Words): string | undefined };
};

export function TitleFields({ editor: { values, set, errorFor } }: Props) {
  const field = useText('fields');
  return (['title', 'description'] as const).map((name) => (
    <TextField
      key={name}
      multiline={name === 'description'}
      label={field(name)}
      value={values[name] ?? ''}
      error={errorFor(name)}
      onChangeText={(text) => set({ [name]: text })}
    />
  ));
}
