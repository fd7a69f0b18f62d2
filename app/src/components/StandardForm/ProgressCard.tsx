import type { Progress } from '@incident/core/forms/completeness';
import { stepOf } from '@incident/core/device/delivery/delivery';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useText } from '../../i18n/useText';
import { useDelivery } from '../../store/delivery';
import { colors, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { PillButton } from '../kit/PillButton';
import { ProgressBar } from '../kit/ProgressBar';
import { Row } from '../kit/Row';

type Saving = { incidentId: string; unsavedCount: number; hasSaved: boolean };
type Props = Progress & Saving & { title: string; onNextOpen: () => void };

/** What the form writes to. */
const formKinds = ['incident', 'injury', 'notice'] as const;

const looks = {
  danger: { icon: 'alert-circle', text: 'danger' },
  warning: { icon: 'cloud-upload-outline', text: 'warning' },
  success: { icon: 'checkmark', text: undefined },
} as const;

/** "Saved" only once the server has every answer. */
function useSaving({ incidentId, unsavedCount, hasSaved }: Saving): [tone: keyof typeof looks, text: string] {
  const t = useText('standard');
  const common = useText('common');
  const say = useText('delivery');
  const { state, waiting, refused } = useDelivery(incidentId, formKinds);
  const count = refused.filter((entry) => !stepOf(entry)).length;
  if (unsavedCount) return ['danger', t('unsaved', { count: unsavedCount })];
  if (count) return ['danger', say('notSaved', { count })];
  if (waiting.length) return ['warning', say(state === 'sending' ? 'sending' : 'onlyHere')];
  return ['success', hasSaved ? common('saved') : t('savesItself')];
}

export function ProgressCard({ title, answered, total, onNextOpen, ...saving }: Props) {
  const t = useText('standard');
  const [tone, status] = useSaving(saving);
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
          <Icon name={looks[tone].icon} size="sm" color={colors[tone]} />
          <AppText grow variant="small" color={looks[tone].text}>
            {status}
          </AppText>
        </Row>
        {answered < total || saving.unsavedCount ? (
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
