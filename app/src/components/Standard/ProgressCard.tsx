import type { Progress } from '@incident/core/forms/completeness';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { commonText } from '../../i18n/common';
import { standardText } from '../../i18n/standard';
import { useText } from '../../i18n/useText';
import { colors, size, space } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PillButton } from '../PillButton';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

type Props = Progress & { title: string; unsavedCount: number; hasSaved: boolean; onNextOpen: () => void };

export function ProgressCard({ title, answered, total, unsavedCount, hasSaved, onNextOpen }: Props) {
  const t = useText(standardText);
  const common = useText(commonText);
  const stacked = useLargeText();
  const count = t('answered', { answered, total });
  return (
    <Card gap="sm" style={styles.card} testID="form-progress">
      <Row wrap justify="space-between" style={styles.head}>
        <AppText variant="strong" style={styles.shrink}>
          {title}
        </AppText>
        <AppText variant="small">{count}</AppText>
      </Row>
      <ProgressBar
        value={answered / total}
        label={count}
        color={answered === total ? colors.success : undefined}
      />
      <Row wrap={stacked} style={styles.foot}>
        <Row grow gap="xs" role="status" style={stacked && styles.ownLine}>
          <Icon
            name={unsavedCount ? 'alert-circle' : 'checkmark'}
            size="sm"
            color={unsavedCount ? colors.danger : colors.success}
          />
          <AppText grow variant="small" color={unsavedCount ? 'danger' : undefined}>
            {unsavedCount
              ? t('unsaved', { count: unsavedCount })
              : hasSaved
                ? common('saved')
                : t('savesItself')}
          </AppText>
        </Row>
        {answered < total || unsavedCount ? (
          <PillButton variant="text" label={t('nextOpen')} onPress={onNextOpen} style={styles.next} />
        ) : (
          <Badge tone="success" label={t('complete')} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  head: { rowGap: space.xxs },
  shrink: { flexShrink: 1 },
  foot: { minHeight: size.touch, marginTop: -space.xs },
  ownLine: { minWidth: '100%' },
  next: { flexShrink: 1, marginHorizontal: -space.sm },
});
