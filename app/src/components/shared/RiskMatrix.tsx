import { LIKELIHOOD_OPTIONS } from '@incident/core/forms/content/core';
import { RISK_ROWS, riskBandLabels, riskLevel, riskLevelLabels } from '@incident/core/forms/risk';
import type { Severity } from '@incident/core/records/incident';
import { severityLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useFormat } from '../../i18n/useFormat';
import { colors, radius, riskColors, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { Touchable } from '../kit/Touchable';

/** From this width the longest name of a column fits above it. */
const ROOM_FOR_NAMES = 600;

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
  const [width, setWidth] = useState(0);
  // With less room a row's name goes above it and the columns are numbered, so that cells stay wide enough for a thumb.
  const wide = !useLargeText() && width >= ROOM_FOR_NAMES;

  return (
    <Stack
      gap="xs"
      role={counts ? 'group' : 'radiogroup'}
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Row aria-hidden gap="xs" align="flex-end" style={wide && styles.wideAxis}>
        {LIKELIHOOD_OPTIONS.map(({ code, label: chance }) => (
          <AppText key={code} variant="small" color="heading" align="center" style={styles.column}>
            {wide ? phrase(chance) : code}
          </AppText>
        ))}
      </Row>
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
              const band = (
                <AppText
                  aria-hidden
                  variant="small"
                  color="heading"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {phrase(riskBandLabels[level])}
                </AppText>
              );
              if (count === 0 || (disabled && !chosen))
                return (
                  <View key={code} style={style}>
                    {band}
                  </View>
                );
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
                  {band}
                </Touchable>
              );
            })}
          </Row>
        </View>
      ))}
      {!wide && (
        <Row aria-hidden wrap style={styles.key}>
          {LIKELIHOOD_OPTIONS.map(({ code, label: chance }) => (
            <AppText key={code} variant="caption">{`${code} = ${phrase(chance)}`}</AppText>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xxs },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  key: { columnGap: space.md, rowGap: space.xxs },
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
