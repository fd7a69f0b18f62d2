import type { Incident } from '@incident/core/records/incident';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { colors, size, tones } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { OnItButton } from './OnItButton';

type Props = { incident: Incident; onAnswered?: () => void; children?: ReactNode };

export function UrgentCard({ incident, onAnswered, children }: Props) {
  const t = useText('urgent');
  const dates = useDates();
  return (
    <Card gap="sm" testID="urgent-report" style={styles.card}>
      <Row role="alert">
        <Icon name="medkit" size="lg" color={colors.danger} />
        <Stack gap="none" grow>
          <AppText variant="heading" color="danger">
            {t('badge')}
          </AppText>
          <AppText variant="caption" color="danger">
            {t('waiting', { time: dates.recent(incident.urgentAt ?? incident.createdAt) })}
          </AppText>
        </Stack>
      </Row>
      {children}
      <OnItButton incident={incident} onAnswered={onAnswered} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.danger.fill, borderColor: colors.danger, borderWidth: size.outline },
});
