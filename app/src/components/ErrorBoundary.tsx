import { translator } from '@incident/core/text/translate';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { host } from '../device/host';
import { commonText } from '../i18n/common';
import { currentLanguage } from '../i18n/language';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';

/** Keeps one broken screen, or a chunk that would not load, from taking the rest of the app with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    const t = translator(commonText, currentLanguage());
    const retry = () => host.recover(() => this.setState({ failed: false }));
    return (
      <View role="alert" style={styles.page}>
        <EmptyState
          icon="construct-outline"
          title={t('crashTitle')}
          text={t('crashText')}
          action={{ label: t('retry'), onPress: retry }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
