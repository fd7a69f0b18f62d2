import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../i18n/useText';
import { colors, radius, size, space } from '../../../theme';
import { Icon } from '../../kit/Icon';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';
import { Row } from '../../kit/Row';
import { Touchable } from '../../kit/Touchable';

type Props = {
  paths: readonly string[];
  onRemove?: (path: string) => void;
  /** The photos that can be marked up, and what does it. */
  markUp?: { paths: readonly string[]; open: (path: string) => void };
  /** Tiles in the same row, before and after the photos. */
  leading?: ReactNode;
  trailing?: ReactNode;
  justify?: 'flex-start' | 'flex-end';
};

/** Thumbnails that open full screen. */
export function PhotoGallery({ paths, onRemove, markUp, leading, trailing, justify }: Props) {
  const t = useText('photos');
  const [opened, setOpened] = useState<string>();

  function markUpOf(path: string) {
    if (!markUp?.paths.includes(path)) return undefined;
    return () => {
      setOpened(undefined);
      markUp.open(path);
    };
  }

  return (
    <Row wrap role="group" aria-label={t('photos')} align="stretch" justify={justify}>
      {leading}
      {paths.map((path, index) => (
        <View key={path}>
          <Thumbnail
            path={path}
            label={t('photo', { number: index + 1, total: paths.length })}
            onPress={() => setOpened(path)}
          />
          {onRemove && (
            <Touchable
              aria-label={t('remove', { number: index + 1 })}
              onPress={() => onRemove(path)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" size="sm" color={colors.onPrimary} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {trailing}
      {opened && (
        <PhotoViewer paths={paths} first={opened} markUpOf={markUpOf} onClose={() => setOpened(undefined)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Hangs over the corner, so that a tap in the middle of the photo still opens it.
  remove: {
    position: 'absolute',
    top: -space.lg,
    right: -space.lg,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: space.xxs,
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colors.card,
    backgroundColor: colors.heading,
  },
});
