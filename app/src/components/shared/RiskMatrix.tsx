import { LIKELIHOOD_OPTIONS } from '@incident/core/forms/content/core';
import { RISK_ROWS, riskLevel, riskLevelLabels } from '@incident/core/forms/risk';
import type { Severity } from '@incident/core/records/incident';
import { severityLabels } from '@incident/core/text/vocabulary';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useFormat } from '../../i18n/useFormat';
import { colors, radius, riskColors, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';

type Props = {
  /** The matrix's name for screen readers. */
  label?: string;
  /** Makes it a heat map: each cell shows its count, and an empty one cannot be pressed. */
  counts?: (severity: Severity, likelihood: string) => number;
  selected?: { severity?: string; likelihood?: string };
  disabled?: boolean;
  onPress: (severity: Severity, likelihood: string) => void;
};

export function RiskMatrix({ label, counts, selected, disabled, onPress }: Props) {
  const { phrase, number } = useFormat();
  // On a phone the row's name goes above it, so that five cells stay wide enough for a thumb.
  const wide = useWide();
  const ends = [LIKELIHOOD_OPTIONS[0], LIKELIHOOD_OPTIONS.at(-1)].flatMap((option) => option ?? []);

  return (
    <Stack gap="xs" role={counts ? 'group' : 'radiogroup'} aria-label={label}>
      {RISK_ROWS.map((severity) => (
        <View key={severity} style={wide ? styles.wideRow : styles.row}>
          <AppText variant="small" aria-hidden style={wide && styles.rowName}>
            {phrase(severityLabels[severity])}
          </AppText>
          <Row gap="xs" grow={wide}>
            {LIKELIHOOD_OPTIONS.map(({ code, label: chance }) => {
              const level = riskLevel(severity, code) ?? 'low';
              const count = counts?.(severity, code);
              const chosen = selected?.severity === severity && selected.likelihood === code;
              const name = `${phrase(severityLabels[severity])}, ${phrase(chance)}: ${phrase(riskLevelLabels[level])}`;
              const style = [styles.cell, { backgroundColor: riskColors[level] }, chosen && styles.chosen];
              if (count === 0 || (disabled && !chosen)) return <View key={code} style={style} />;
              return (
                <Touchable
                  key={code}
                  {...(count === undefined
                    ? { role: 'radio', 'aria-checked': chosen, 'aria-label': name }
                    : { 'aria-label': `${name}, ${count}` })}
                  onPress={disabled ? undefined : () => onPress(severity, code)}
                  style={style}
                >
                  {count !== undefined && <AppText variant="strong">{number(count)}</AppText>}
                  {chosen && <Icon name="checkmark" color={colors.heading} />}
                </Touchable>
              );
            })}
          </Row>
        </View>
      ))}
      <Row aria-hidden justify="space-between" align="flex-start" style={wide && styles.wideAxis}>
        {ends.map(({ code, label: chance }, index) => (
          <AppText key={code} variant="small" align={index ? 'right' : undefined} grow>
            {phrase(chance)}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  rowName: { width: size.thumbnail },
  wideAxis: { paddingLeft: size.thumbnail },
  cell: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: size.outline,
    borderColor: colors.transparent,
  },
  chosen: { borderColor: colors.heading },
});
