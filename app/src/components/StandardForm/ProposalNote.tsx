import { useText } from '../../i18n/useText';
import { colors } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';

/** Below an answer that the app worked out. Giving another answer refuses it. */
export function ProposalNote({ label, onConfirm }: { label: string; onConfirm?: () => void }) {
  const t = useText('standard');
  return (
    <Row gap="xs" testID="proposal">
      <Icon name="bulb-outline" size="sm" color={colors.primary} />
      <AppText variant="caption" color="primary" style={{ flexShrink: 1 }}>
        {t(onConfirm ? 'proposed' : 'stillCounting')}
      </AppText>
      {onConfirm && (
        <PillButton
          variant="text"
          label={t('confirm')}
          accessibilityLabel={t('confirmOf', { label })}
          onPress={onConfirm}
        />
      )}
    </Row>
  );
}
