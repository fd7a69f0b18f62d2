import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';

export type Fact = [label: string, value: string | false | undefined];

/** Labelled values, two to a line. Those without a value are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  return (
    <Row wrap gap="md" align="flex-start">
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
  fact: { width: '47%' },
});
