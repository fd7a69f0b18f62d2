import { languageCodes, locales } from '@incident/core/text/languages';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/kit/AppText';
import { Icon } from '../components/kit/Icon';
import { Notice } from '../components/kit/Notice';
import { Row } from '../components/kit/Row';
import { Stack } from '../components/kit/Stack';
import { useLanguage } from '../i18n/language.guest';
import { useText } from '../i18n/useText';
import { colors, gradient, radius, size, space, typography } from '../theme';
import { useAddress } from './address';
import { keep, useKept, useUnkept } from './kept';

/** The phone's own list, which names each language in itself. */
function LanguageSwitch() {
  const t = useText('guest');
  return (
    <Row gap="none">
      <Icon name="globe-outline" color={colors.onPrimary} />
      <select
        aria-label={t('language')}
        value={useLanguage()}
        onChange={({ target }) => keep('language', languageCodes[target.selectedIndex])}
        style={select}
      >
        {languageCodes.map((code) => (
          <option key={code} value={code} lang={code} style={{ color: colors.heading }}>
            {locales[code].name}
          </option>
        ))}
      </select>
    </Row>
  );
}

type Props = { token?: string; footer?: ReactNode; children: ReactNode };

export function Page({ token, footer, children }: Props) {
  const t = useText('guest');
  const stored = useKept((kept) => kept[`place/${token}`]);
  const isReceipt = useAddress(({ receipt }) => receipt !== undefined);
  const place = typeof stored === 'object' ? stored : undefined;
  const isUnkept = useUnkept((keys) => keys.some((key) => key === 'draft' || key.startsWith('report/')));
  useEffect(() => void (document.title = t('title')), [t]);

  return (
    <View style={styles.page}>
      <ScrollView role="main" keyboardShouldPersistTaps="handled">
        <div style={band}>
          <Row style={[styles.column, styles.header]}>
            <Stack gap="xxs" grow>
              <AppText variant="title" color="onPrimary" role="heading" aria-level={1}>
                {place?.site ?? t(isReceipt ? 'yours' : 'title')}
              </AppText>
              {place && (
                <AppText variant="caption" color="onPrimaryMuted">
                  {place.organisation}
                </AppText>
              )}
            </Stack>
            <LanguageSwitch />
          </Row>
        </div>
        <View style={[styles.column, styles.content]}>
          {isUnkept && <Notice tone="warning" text={t('notKept')} />}
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View role="contentinfo" style={styles.footer}>
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const band = {
  background: `linear-gradient(135deg, ${gradient.join()})`,
  borderRadius: `0 0 ${radius.sheet}px ${radius.sheet}px`,
};

const select = {
  fontFamily: typography.label.fontFamily,
  fontSize: typography.input.fontSize,
  minHeight: size.touch,
  fieldSizing: 'content',
  paddingLeft: space.xs,
  border: 0,
  background: colors.transparent,
  color: colors.onPrimary,
} as const;

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: size.narrow, marginHorizontal: 'auto', paddingHorizontal: space.lg },
  header: { paddingVertical: space.lg },
  content: { gap: space.md, paddingVertical: space.md },
  footer: {
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: size.hairline,
    borderColor: colors.border,
  },
});
