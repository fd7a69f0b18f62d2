import type { CallableContact } from '@incident/core/records/contact';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';
import { useContactTitle } from './useContactTitle';
import { useDial } from './useDial';

/** A row for each contact, which calls on a tap anywhere. It reads no store, so a page without an account can show it. */
export function EmergencyCalls({ contacts }: { contacts: readonly CallableContact[] }) {
  const t = useText('emergency');
  const titleOf = useContactTitle();
  const dial = useDial();
  if (contacts.length === 0) return null;
  return (
    <Stack gap="sm">
      {contacts.map((contact) => (
        <Touchable
          key={contact.id}
          testID="emergency-call"
          aria-label={t('call', { who: titleOf(contact), phone: contact.phone })}
          onPress={() => dial(contact.phone)}
          style={styles.row}
        >
          <Stack gap="xxs" grow>
            <AppText variant="strong">{titleOf(contact)}</AppText>
            <AppText variant="caption">{contact.phone}</AppText>
          </Stack>
          <View style={styles.handset}>
            <Icon name="call" />
          </View>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingLeft: space.md + space.xxs,
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  handset: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
});
