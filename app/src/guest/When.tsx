import { hasWork } from '@incident/core/posters/draft';
import { MINUTE } from '@incident/core/time/calendar';
import { View } from 'react-native';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { Field, fieldBox } from '../components/kit/Field';
import { useNow } from '../hooks/useNow';
import { useText } from '../i18n/useText';
import { colors, size, space, typography } from '../theme';
import { draftIn, useKept } from './kept';
import { useTime } from './useTime';

type Props = { earlier: string | undefined; onChange: (earlier: string | undefined) => void; error?: string };

const STILL_NOW = 10 * MINUTE;

function onPhoneClock(time: Date): string {
  return new Date(time.getTime() - time.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);
}

/** With the phone's own picker, which weighs nothing and speaks the guest's language. */
export function When({ earlier, onChange, error }: Props) {
  const t = useText('guest');
  const [time, now] = [useTime(), useNow()];
  const draft = useKept(draftIn);
  // A report that lay in a pocket keeps the time at which it was begun, and must not call that "just now".
  const begun = hasWork(draft) && draft.begunAt;
  const nowLabel = begun && now - Date.parse(begun) > STILL_NOW ? time(begun) : t('now');
  return (
    <>
      <ChoiceChips
        label={t('when')}
        options={[
          { value: 'now', label: nowLabel },
          { value: 'earlier', label: t('earlier') },
        ]}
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
