import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../hooks/useWide';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/useText';
import { size, space } from '../theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Row } from './Row';

type Props = { title: string; heading?: ReactNode; back: boolean; onBack?: () => void; actions?: ReactNode };

export function ScreenHeader({ title, heading, back, onBack, actions }: Props) {
  const t = useText(commonText);
  const navigation = useNavigation();
  const wide = useWide();
  const centred = back && !wide;
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));
  return (
    <Row style={styles.header}>
      {back && (
        <View style={styles.back}>
          <RoundButton variant="plain" icon="chevron-back" label={t('back')} onPress={onBack ?? goBack} />
        </View>
      )}
      <View role="heading" aria-level={1} style={styles.title}>
        {heading ?? (
          <AppText
            variant={centred ? 'heading' : 'title'}
            align={centred ? 'center' : undefined}
            numberOfLines={2}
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
