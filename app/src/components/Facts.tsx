import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';

export type Fact = [label: string, value: string | false | undefined];

/** Labelled values, two to a line. Those without a value are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  return (
    <Row wrap gap="none" align="flex-start" style={styles.grid}>
      {facts.map(
        ([label, value]) =>
          !!value && (
            <Stack key={label} gap="none" style={styles.fact}>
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
  grid: { rowGap: space.md },
  fact: { width: '50%', paddingRight: space.sm },
});
