import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useText } from '../../../i18n/useText';
import { useMedia } from '../../../store/media';
import { colors, radius, size, space } from '../../../theme';
import { AppText } from '../../kit/AppText';
import { Icon } from '../../kit/Icon';
import { Touchable } from '../../kit/Touchable';

type Props = { path: string; label: string; onPress: () => void };

const icons = {
  onItsWay: 'time-outline',
  lost: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
} as const;

export function Thumbnail({ path, label, onPress }: Props) {
  const t = useText('photos');
  const media = useMedia(path);
  const absence = media.state === 'ready' || media.state === 'loading' ? undefined : media.state;
  return (
    <Touchable aria-label={absence ? `${label}: ${t(absence)}` : label} onPress={onPress} style={tile.frame}>
      {media.state === 'ready' && (
        <Image aria-hidden source={{ uri: media.uri }} style={StyleSheet.absoluteFill} />
      )}
      {media.state === 'loading' && <ActivityIndicator aria-hidden color={colors.muted} />}
      {absence && (
        <>
          <Icon name={icons[absence]} color={colors.warning} />
          <AppText variant="small" color="warning" align="center">
            {t(absence)}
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
