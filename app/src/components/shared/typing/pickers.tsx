import { locales } from '@incident/core/text/languages';
import { wordsOf } from '@incident/core/text/translate';
import type { Day } from '@incident/core/time/calendar';
import { clockTime } from '@incident/core/time/typed';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DatePickerModal, enGB, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { useLanguage } from '../../../i18n/language';
import { useText } from '../../../i18n/useText';
import { paperTheme } from '../../../theme/paper';
import { countsAsTap, type Tap } from '../../kit/doubleTap';
import { Icon, type IconName } from '../../kit/Icon';
import type { PickerProps } from './PickedField';

/** Hands the pickers our words, and returns the locale under which they find them. */
function usePickerLocale(): string {
  const language = useLanguage();
  const { code } = locales[language].dates;
  registerTranslation(code, { ...enGB, ...wordsOf('pickers', language) });
  return code;
}

/** The pickers ask for Material icons, whose font we don't ship. */
const ownIcons: Record<string, IconName> = {
  close: 'close',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'keyboard-outline': 'keypad-outline',
  'clock-outline': 'time-outline',
};

const settings = {
  icon: ({ name, color }: { name: string; color?: string }) => (
    <Icon name={ownIcons[name] ?? 'chevron-down'} size="lg" color={color} />
  ),
};

/** The pickers' buttons report no position, so the touch that closes one is noted on its way out of them. */
function useSingleTap({ onPick, onDismiss }: Pick<PickerProps, 'onPick' | 'onDismiss'>) {
  const touch = useRef<Tap>(undefined);
  const note = ({ nativeEvent, timeStamp }: Tap) => void (touch.current = { nativeEvent, timeStamp });
  function counts() {
    const tap = touch.current;
    touch.current = undefined;
    return countsAsTap(tap);
  }
  return {
    listeners: Platform.OS === 'web' ? { onPointerUp: note } : { onTouchStart: note },
    onPick: (value: string) => void (counts() && onPick(value)),
    onDismiss: () => void (counts() && onDismiss()),
  };
}

function Themed({ children, ...listeners }: ViewProps & { children: ReactNode }) {
  return (
    <View {...listeners} style={styles.outOfFlow}>
      <PaperProvider theme={paperTheme} settings={settings}>
        {children}
      </PaperProvider>
    </View>
  );
}

const toDate = (day: Day | undefined) => (day ? parseISO(day) : undefined);

export function CalendarPicker({ label, value, max, ...handlers }: PickerProps & { max?: Day }) {
  const { listeners, onPick, onDismiss } = useSingleTap(handlers);
  const t = useText('common');
  const locale = usePickerLocale();
  const choose = ({ date }: { date: Date | undefined }) =>
    date ? onPick(formatISO(date, { representation: 'date' })) : onDismiss();
  return (
    <Themed {...listeners}>
      <DatePickerModal
        visible
        mode="single"
        locale={locale}
        label={label}
        saveLabel={t('done')}
        date={toDate(value)}
        validRange={{ endDate: toDate(max) }}
        startWeekOnMonday
        allowEditing={false}
        onChange={choose}
        onConfirm={choose}
        onDismiss={onDismiss}
      />
    </Themed>
  );
}

export function ClockPicker({ label, value, ...handlers }: PickerProps) {
  const { listeners, onPick, onDismiss } = useSingleTap(handlers);
  const t = useText('common');
  const locale = usePickerLocale();
  const [hours, minutes] = value?.split(':').map(Number) ?? [];
  return (
    <Themed {...listeners}>
      <TimePickerModal
        visible
        use24HourClock
        locale={locale}
        {...{ label, hours, minutes, onDismiss }}
        cancelLabel={t('cancel')}
        confirmLabel={t('done')}
        onConfirm={(time) => onPick(clockTime(time.hours, time.minutes))}
      />
    </Themed>
  );
}

const styles = StyleSheet.create({ outOfFlow: { position: 'absolute' } });
