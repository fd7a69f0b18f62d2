import { lazy, Suspense, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../../i18n/useText';
import { useMedia } from '../../../store/media';
import { colors, space } from '../../../theme';
import { AppText } from '../../kit/AppText';
import { Overlay } from '../../kit/Overlay';
import { RoundButton } from '../../kit/RoundButton';
import { Row } from '../../kit/Row';

const PlainImage = ({ uri, label }: { uri: string; label: string }) => (
  <Image accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={styles.stage} />
);

// A page without a service worker cannot fetch the zoom while offline, but can still show the photo.
const ZoomableImage = lazy(() => import('./ZoomableImage').catch(() => ({ default: PlainImage })));

type Props = {
  paths: readonly string[];
  first: string;
  onClose: () => void;
};

export function PhotoViewer({ paths, first, onClose }: Props) {
  const t = useText('photos');
  const common = useText('common');
  const insets = useSafeAreaInsets();
  const [path, setPath] = useState(first);
  const media = useMedia(path);
  const index = Math.max(0, paths.indexOf(path));
  const label = t('photo', { number: index + 1, total: paths.length });
  const turn = (by: number) => setPath(paths[(index + by + paths.length) % paths.length] ?? path);

  return (
    <Overlay label={label} onClose={onClose}>
      <View
        style={[
          styles.page,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        <Row style={styles.bar}>
          <AppText variant="strong" color="onPrimary" grow>
            {label}
          </AppText>
          <RoundButton icon="close" label={common('close')} onPress={onClose} />
        </Row>
        <View style={styles.stage}>
          {media.state === 'ready' && (
            <Suspense fallback={<PlainImage uri={media.uri} label={label} />}>
              <ZoomableImage key={path} uri={media.uri} label={label} onSwipe={turn} />
            </Suspense>
          )}
          {media.state === 'loading' && (
            <ActivityIndicator aria-label={common('loading')} color={colors.onPrimary} />
          )}
          {media.state !== 'ready' && media.state !== 'loading' && (
            <AppText color="onPrimary" align="center">
              {t(media.state)}
            </AppText>
          )}
        </View>
        {paths.length > 1 && (
          <Row justify="center" gap="xl" style={styles.bar}>
            <RoundButton repeats icon="chevron-back" label={t('previous')} onPress={() => turn(-1)} />
            <RoundButton repeats icon="chevron-forward" label={t('next')} onPress={() => turn(1)} />
          </Row>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.viewer },
  bar: { padding: space.lg },
  stage: { flex: 1, justifyContent: 'center' },
});
