import { languages, locales } from '@incident/core/text/languages';
import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorksOffline } from '../../device/host';
import { useWide } from '../../hooks/useWide';
import { chooseLanguage } from '../../i18n/chosenLanguage';
import { useLanguage } from '../../i18n/language';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { colors, opacity, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Gradient } from '../kit/Gradient';
import { Icon } from '../kit/Icon';
import { Logo } from '../shared/Logo';
import { Stack } from '../kit/Stack';
import { toast } from '../kit/toast';
import { Touchable } from '../kit/Touchable';

type Props = { title: string; children: ReactNode };

/** The gradient backdrop and white sheet of the screens that come before signing in. */
export function AccountPage({ title, children }: Props) {
  const t = useText('account');
  const worksOffline = useWorksOffline();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const describe = useProblemText();
  const nextLanguage = languages[languages.indexOf(useLanguage()) + 1] ?? languages[0] ?? 'en';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const languageButton = (
    <Touchable
      onPress={() => chooseLanguage(nextLanguage).catch((failure) => toast(describe(failure), 'error'))}
      style={[styles.language, wide && styles.wideLanguage]}
    >
      <Icon name="globe-outline" color={colors.onPrimary} />
      <AppText variant="label" color="onPrimary">
        {locales[nextLanguage].name}
      </AppText>
    </Touchable>
  );

  return (
    <Gradient style={styles.fill}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { marginTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, wide && styles.widePage]}
        >
          {!wide && languageButton}
          <Stack gap="sm" align="center" style={[styles.brand, !wide && styles.grow]}>
            <Logo color="onPrimary" />
            <AppText color="onPrimaryMuted" align="center">
              {t(worksOffline ? 'tagline' : 'taglineOnline')}
            </AppText>
          </Stack>
          <View style={styles.peek} />
          <Stack
            gap="lg"
            style={[styles.sheet, wide && styles.wideSheet, { paddingBottom: insets.bottom + space.lg }]}
          >
            <AppText variant="title" role="heading" aria-level={1}>
              {title}
            </AppText>
            {children}
          </Stack>
        </ScrollView>
        {wide && languageButton}
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const roundTop = { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  page: { flexGrow: 1, width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  widePage: { justifyContent: 'center', paddingVertical: space.xxl },
  brand: { justifyContent: 'center', paddingHorizontal: space.xl, paddingBottom: space.xl },
  language: {
    alignSelf: 'flex-end',
    paddingHorizontal: space.lg,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  wideLanguage: { position: 'absolute', top: space.sm, right: space.sm },
  peek: {
    ...roundTop,
    height: size.touch,
    marginBottom: space.md - size.touch,
    marginHorizontal: space.lg,
    backgroundColor: colors.onPrimaryMuted,
    opacity: opacity.disabled,
  },
  sheet: { ...roundTop, padding: space.xl, backgroundColor: colors.card },
  wideSheet: { borderRadius: radius.sheet },
});
