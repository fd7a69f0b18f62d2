import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { BAR_TEXT_GROWTH, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { OpenedFromNumber } from './selection';

type Props = { title: string; heading?: ReactNode; back: boolean; onBack?: () => void; actions?: ReactNode };

export function ScreenHeader({ title, heading, back: isStacked, onBack, actions }: Props) {
  const t = useText('common');
  const back = use(OpenedFromNumber) || isStacked;
  const wide = useWide();
  const centred = back && !wide;
  const goBack = useGoBack();
  return (
    <Row style={styles.header}>
      {back && (
        <View style={styles.back}>
          <RoundButton variant="plain" icon="chevron-back" label={t('back')} onPress={onBack ?? goBack} />
        </View>
      )}
      <View accessible role="heading" aria-level={1} style={styles.title}>
        {heading ?? (
          <AppText
            variant={centred ? 'heading' : 'title'}
            align={centred ? 'center' : undefined}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          >
            {title}
          </AppText>
        )}
      </View>
      <Row justify="flex-end" style={centred && styles.counterweight}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  back: { marginLeft: -space.md },
  title: { flex: 1 },
  counterweight: { minWidth: size.touch - space.md },
});
