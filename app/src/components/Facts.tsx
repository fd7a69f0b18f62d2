import { StyleSheet } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { space } from '../theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';

export type Fact = [label: string, value: string | false | undefined];

/** Labelled values, two to a line. Those without a value are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  const style = useLargeText() ? styles.alone : styles.fact;
  return (
    <Row wrap align="flex-start" style={styles.facts}>
      {facts.map(
        ([label, value]) =>
          !!value && (
            <Stack key={label} gap="none" style={style}>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="strong" selectable>
                {value}
              </AppText>
            </Stack>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: space.md },
  fact: { width: '48%' },
  alone: { width: '100%' },
});
