import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';
import { stateOf, type Part } from './parts';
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
          const state = stateOf(part);
          const words = state === 'open' ? t('open', { count }) : t(state);
          const isDone = state === 'complete';
          return (
            <Touchable
              key={part.id}
              role="link"
              aria-label={`${titleOf(part)}, ${words}`}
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
              {(state === 'open' || state === 'later') && (
                <AppText variant="small" color={count ? 'warning' : 'muted'}>
                  {words}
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
