import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';
import type { Part } from './parts';
import { usePartTitle } from './usePartTitle';

/** The form's parts and how far each is, to jump by. */
export function Outline({ parts, onJump }: { parts: readonly Part[]; onJump: (part: Part) => void }) {
  const t = useText('standard');
  const titleOf = usePartTitle();
  return (
    <Card style={styles.card}>
      <Stack gap="none" role="navigation" aria-label={t('outline')} testID="form-outline">
        {parts.map((part) => {
          const count = part.total - part.answered;
          const state = count ? t('open', { count }) : t(part.total ? 'complete' : 'optional');
          const isDone = part.total > 0 && !count;
          return (
            <Touchable
              key={part.id}
              role="link"
              aria-label={`${titleOf(part)}, ${state}`}
              onPress={() => onJump(part)}
              style={styles.row}
            >
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size="sm"
                color={isDone ? colors.success : colors.off}
              />
              <AppText variant="label" numberOfLines={1} grow>
                {titleOf(part)}
              </AppText>
              {count > 0 && (
                <AppText variant="small" color="warning">
                  {state}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  row: {
    minHeight: size.outlineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.sm,
  },
});
