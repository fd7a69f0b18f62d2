import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { TypedValue } from '../../../hooks/useTypedValue';
import { useText } from '../../../i18n/useText';
import { space } from '../../../theme';
import { AppText } from '../../kit/AppText';
import { Chip } from '../../kit/Chip';
import { PillButton } from '../../kit/PillButton';
import { Row } from '../../kit/Row';
import { Stack } from '../../kit/Stack';
import { TextField } from '../../kit/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'value' | 'onBlur'> & { typed: TypedValue };

/** The field of `useTypedValue`. Text that is not saved stays in it, with the reason and the ways out. */
export function TypedField({ typed, error, onChangeText = typed.type, ...field }: Props) {
  return (
    <Stack gap="xs">
      <TextField
        autoComplete="off"
        onSubmitEditing={typed.end}
        {...field}
        value={typed.text}
        error={typed.reason ?? error}
        onChangeText={onChangeText}
        onBlur={typed.onBlur}
      />
      {typed.choices.length > 0 && (
        <Row wrap role="group" aria-label={typed.reason}>
          {typed.choices.map(({ label, pick }) => (
            <Chip key={label} label={label} onPress={pick} />
          ))}
        </Row>
      )}
      {typed.isLeft && (
        <WaysOut
          stands={typed.stands}
          onUse={typed.canSave ? typed.end : undefined}
          onDiscard={typed.discard}
        />
      )}
    </Stack>
  );
}

type WaysOutProps = { stands: string; onUse?: () => void; onDiscard: () => void };

export function WaysOut({ stands, onUse, onDiscard }: WaysOutProps) {
  const t = useText('typing');
  return (
    <Row wrap justify="space-between" style={styles.waysOut}>
      {!!stands && <AppText variant="caption">{t('stands', { value: stands })}</AppText>}
      <Row wrap gap="xs">
        {onUse && <PillButton variant="secondary" label={t('use')} onPress={onUse} />}
        <PillButton variant="text" label={t('discard')} onPress={onDiscard} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ waysOut: { rowGap: space.xxs } });
