import { Platform } from 'react-native';
import { useText } from '../../i18n/useText';
import { TextField } from '../kit/TextField';

/** The web app talks to the server that it came from. */
export const asksForServer = Platform.OS !== 'web';

type Props = { value: string; onChange: (address: string) => void; error?: string };

export function ServerField({ value, onChange, error }: Props) {
  const t = useText('account');
  if (!asksForServer) return null;
  return (
    <TextField
      label={t('server')}
      hint={t('serverHint')}
      {...{ value, error }}
      onChangeText={onChange}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
