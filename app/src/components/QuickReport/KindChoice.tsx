import { reportKinds, type ReportKind } from '@incident/core/report/input';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Touchable } from '../kit/Touchable';

type Props = { value: ReportKind; onChange: (kind: ReportKind) => void; kinds?: readonly ReportKind[] };

/** Not `Segments`: these three do not fit one line of a phone, and one that scrolls out of sight is not considered. */
export function KindChoice({ value, onChange, kinds = reportKinds }: Props) {
  const t = useText('report');
  const words = useText('vocabulary');
  const stacked = useLargeText();
  const labels = {
    incident: t('incident'),
    nearMiss: words('nearMiss'),
    unsafeSituation: words('observationType.unsafe_situation'),
  };
  return (
    <View role="radiogroup" aria-label={t('kind')} style={[styles.track, stacked && styles.stacked]}>
      {kinds.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[
            styles.segment,
            labels[kind].includes(' ') && styles.wraps,
            kind === value && styles.chosen,
          ]}
        >
          <AppText variant="label" align="center" color={kind === value ? 'onPrimary' : 'body'}>
            {labels[kind]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xxs + size.hairline,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: size.hairline,
    borderRadius: radius.sheet,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
  },
  // Only a label of several words gives way, so that no word is broken.
  wraps: { flexShrink: 1 },
  stacked: { flexDirection: 'column' },
  chosen: { backgroundColor: colors.primary },
});
