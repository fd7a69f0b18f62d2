import { MINUTE } from '@incident/core/time/calendar';
import { View } from 'react-native';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { Field, fieldBox } from '../components/kit/Field';
import { useText } from '../i18n/useText';
import { colors, size, space, typography } from '../theme';

type Props = { earlier: string | undefined; onChange: (earlier: string | undefined) => void; error?: string };

function onPhoneClock(time: Date): string {
  return new Date(time.getTime() - time.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);
}

/** With the phone's own picker, which weighs nothing and speaks the guest's language. */
export function When({ earlier, onChange, error }: Props) {
  const t = useText('guest');
  return (
    <>
      <ChoiceChips
        label={t('when')}
        options={(['now', 'earlier'] as const).map((value) => ({ value, label: t(value) }))}
        value={earlier === undefined ? 'now' : 'earlier'}
        onChange={(when) => onChange(when === 'now' ? undefined : onPhoneClock(new Date()))}
      />
      {earlier !== undefined && (
        <Field label={t('time')} error={error}>
          <View style={[fieldBox.box, !!error && fieldBox.invalid]}>
            <input
              type="datetime-local"
              aria-label={t('time')}
              aria-invalid={!!error}
              value={earlier}
              onChange={({ target }) => onChange(target.value)}
              style={input}
            />
          </View>
        </Field>
      )}
    </>
  );
}

const input = {
  ...typography.input,
  lineHeight: 'normal',
  flex: 1,
  minWidth: 0,
  minHeight: size.touch,
  paddingRight: space.md,
  border: 0,
  background: colors.transparent,
};
