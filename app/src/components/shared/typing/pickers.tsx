import { locales } from '@incident/core/text/languages';
import { wordsOf } from '@incident/core/text/translate';
import type { Day } from '@incident/core/time/calendar';
import { clockTime } from '@incident/core/time/typed';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DatePickerModal, enGB, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { useLanguage } from '../../../i18n/language';
import { useText } from '../../../i18n/useText';
import { paperTheme } from '../../../theme/paper';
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

function Themed({ children }: { children: ReactNode }) {
  return (
    <View style={styles.outOfFlow}>
      <PaperProvider theme={paperTheme} settings={settings}>
        {children}
      </PaperProvider>
    </View>
  );
}

const toDate = (day: Day | undefined) => (day ? parseISO(day) : undefined);

export function CalendarPicker({ label, value, max, onPick, onDismiss }: PickerProps & { max?: Day }) {
  const t = useText('common');
  const locale = usePickerLocale();
  const choose = ({ date }: { date: Date | undefined }) =>
    date ? onPick(formatISO(date, { representation: 'date' })) : onDismiss();
  return (
    <Themed>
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

export function ClockPicker({ label, value, onPick, onDismiss }: PickerProps) {
  const t = useText('common');
  const locale = usePickerLocale();
  const [hours, minutes] = value?.split(':').map(Number) ?? [];
  return (
    <Themed>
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
