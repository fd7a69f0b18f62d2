import { useText } from '../../i18n/useText';
import { BAR_TEXT_GROWTH, colors } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';

export function Logo({ color = 'primary' }: { color?: 'primary' | 'onPrimary' }) {
  const t = useText('navigation');
  return (
    <Row>
      <Icon name="shield-checkmark" size="xl" color={colors[color]} />
      <AppText variant="title" color={color} numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {t('product')}
      </AppText>
    </Row>
  );
}
