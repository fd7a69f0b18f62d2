import { lazy, Suspense, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useText } from '../../../i18n/useText';
import { useMedia } from '../../../store/media';
import { colors, space } from '../../../theme';
import { AppText } from '../../kit/AppText';
import { PillButton } from '../../kit/PillButton';
import { RoundButton } from '../../kit/RoundButton';
import { Row } from '../../kit/Row';
import { Darkroom } from './Darkroom';

const PlainImage = ({ uri, label }: { uri: string; label: string }) => (
  <Image accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={styles.stage} />
);

// A page without a service worker cannot fetch the zoom while offline, but can still show the photo.
const ZoomableImage = lazy(() => import('./ZoomableImage').catch(() => ({ default: PlainImage })));

type Props = {
  paths: readonly string[];
  first: string;
  /** What marks up a photo, if that one can be. */
  markUpOf?: (path: string) => (() => void) | undefined;
  onClose: () => void;
};

export function PhotoViewer({ paths, first, markUpOf, onClose }: Props) {
  const t = useText('photos');
  const common = useText('common');
  const [path, setPath] = useState(first);
  const media = useMedia(path);
  const index = Math.max(0, paths.indexOf(path));
  const label = t('photo', { number: index + 1, total: paths.length });
  const markUp = markUpOf?.(path);
  const turn = (by: number) => setPath(paths[(index + by + paths.length) % paths.length] ?? path);

  return (
    <Darkroom label={label} onClose={onClose}>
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
      <Row justify="center" gap="xl" style={styles.bar}>
        {paths.length > 1 && (
          <RoundButton repeats icon="chevron-back" label={t('previous')} onPress={() => turn(-1)} />
        )}
        {markUp && (
          <PillButton variant="secondary" icon="pencil" label={t('markUp.title')} onPress={markUp} />
        )}
        {paths.length > 1 && (
          <RoundButton repeats icon="chevron-forward" label={t('next')} onPress={() => turn(1)} />
        )}
      </Row>
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.lg },
  stage: { flex: 1, justifyContent: 'center' },
});
