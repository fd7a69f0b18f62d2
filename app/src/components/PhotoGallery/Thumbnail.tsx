import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { photoText } from '../../i18n/photos';
import { useText } from '../../i18n/useText';
import { useMedia } from '../../store/media';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { path: string; label: string; onPress: () => void };

export function Thumbnail({ path, label, onPress }: Props) {
  const t = useText(photoText);
  const media = useMedia(path);
  const absence = media.state === 'onItsWay' || media.state === 'offline' ? t(media.state) : undefined;
  return (
    <Touchable aria-label={absence ? `${label}: ${absence}` : label} onPress={onPress} style={tile.frame}>
      {media.state === 'ready' && (
        <Image aria-hidden source={{ uri: media.uri }} style={StyleSheet.absoluteFill} />
      )}
      {media.state === 'loading' && <ActivityIndicator aria-hidden color={colors.muted} />}
      {absence && (
        <>
          <Icon
            name={media.state === 'offline' ? 'cloud-offline-outline' : 'time-outline'}
            color={colors.warning}
          />
          <AppText variant="small" color="warning" align="center">
            {absence}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

export const tile = StyleSheet.create({
  frame: {
    minWidth: size.photoTile,
    minHeight: size.photoTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xxs,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
});
