import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Stack } from './Stack';

export type Detail = [label: string, value: string | false | undefined];

/** Labelled values, two to a line. Those without a value are left out. */
export function Details({ details }: { details: readonly Detail[] }) {
  const style = useLargeText() ? styles.alone : styles.detail;
  return (
    <Row wrap align="flex-start" style={styles.details}>
      {details.map(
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
  details: { rowGap: space.md },
  detail: { width: '48%' },
  alone: { width: '100%' },
});
