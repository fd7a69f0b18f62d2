import { describeProblem } from '@incident/core/problems';
import { photoLimits } from '@incident/core/records/values';
import { useState } from 'react';
import { ActivityIndicator, Linking, Platform, View } from 'react-native';
import { choosePhotos } from '../../../device/photos';
import type { PhotoSource } from '../../../device/pickedPhoto';
import { useLanguage } from '../../../i18n/language';
import { useText } from '../../../i18n/useText';
import { awaitPhotos, stopAwaitingPhotos, type PhotoDestination } from '../../../store/pendingPhotos';
import { keepInPlaceOf, keepPhotos, type PhotoFault } from '../../../store/photos';
import { colors } from '../../../theme';
import { AppText } from '../../kit/AppText';
import { confirm } from '../../kit/confirm';
import { Field } from '../../kit/Field';
import { Icon, type IconName } from '../../kit/Icon';
import { Notice } from '../../kit/Notice';
import { PhotoGallery } from './PhotoGallery';
import type { MarkUp } from './markUp/MarkUp';
import { tile } from './Thumbnail';
import { Touchable } from '../../kit/Touchable';

type Props = {
  paths: readonly string[];
  /** Called for each photo once it is safely stored, possibly several times between two renders. */
  onAdd: (path: string) => unknown;
  onRemove: (path: string) => void;
  /** Offers mark-up. Resolves once the marked photo is stored in the original's place, which is then erased. */
  onReplace?: (original: string, marked: string) => unknown;
  /** The photos that a saved record lists. Their originals are out of this device's hands, so they get no mark-up. */
  saved?: readonly string[];
  /** Where a photo goes when Android has ended the app behind the camera, and `onAdd` with it. */
  destination: PhotoDestination;
  label?: string;
  error?: string;
};

const MEGABYTE = 1024 * 1024;

export function PhotoPicker({ paths, onAdd, onRemove, onReplace, saved, destination, label, error }: Props) {
  const t = useText('photos');
  const language = useLanguage();
  const [faults, setFaults] = useState<PhotoFault[]>([]);
  const [denied, setDenied] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const [marking, setMarking] = useState<{ path: string; Editor: typeof MarkUp }>();
  const [cannotMark, setCannotMark] = useState(false);
  const markable = onReplace ? paths.filter((path) => !saved?.includes(path)) : [];

  // Not `lazyComponent`: code that cannot be fetched must not take the report off the screen.
  async function markUp(path: string) {
    const loaded = await import('./markUp/MarkUp').catch(() => undefined);
    setCannotMark(!loaded);
    setMarking(loaded && { path, Editor: loaded.MarkUp });
  }

  async function pick(source: PhotoSource) {
    if (preparing) return;
    const room = photoLimits.count - paths.length;
    setFaults(room > 0 ? [] : ['tooMany']);
    if (room <= 0) return;
    try {
      const prepared = awaitPhotos(destination, room);
      // A browser opens its picker only straight from the tap.
      if (Platform.OS !== 'web') await prepared;
      const picked = await choosePhotos(source, room);
      setDenied(picked === 'denied');
      if (picked === 'denied') return;
      setPreparing(true);
      setFaults(await keepPhotos(picked, room, onAdd));
    } catch (cause) {
      console.warn('The photo picker failed', cause);
      setFaults(['failed']);
    } finally {
      setPreparing(false);
      void stopAwaitingPhotos(destination);
    }
  }

  // A photo from the camera exists nowhere else, and a glove is not precise.
  async function remove(path: string) {
    if (!(await confirm({ title: t('removeQuestion'), confirmLabel: t('confirmRemove'), danger: true })))
      return;
    setFaults([]);
    onRemove(path);
  }

  const describe = (fault: PhotoFault) =>
    fault === 'tooMany'
      ? describeProblem({ code: 'too_many_photos', params: { max: photoLimits.count } }, language)
      : t(fault, { megabytes: photoLimits.bytes / MEGABYTE });

  const button = (source: PhotoSource, icon: IconName) => (
    <Touchable aria-label={t(source)} onPress={() => void pick(source)} style={tile.frame}>
      <Icon name={icon} size="lg" />
      <AppText variant="label" color="primary">
        {t(source)}
      </AppText>
    </Touchable>
  );

  return (
    <Field
      label={label ?? t('photos')}
      hideLabel={!label}
      hint={markable.length > 0 ? t('markUp.invitation') : undefined}
      error={faults.map(describe).join(' ') || (cannotMark ? t('markUp.notOpened') : error)}
    >
      <PhotoGallery
        paths={paths}
        onRemove={(path) => void remove(path)}
        markUp={{ paths: markable, open: (path) => void markUp(path) }}
        leading={
          <>
            {button('camera', 'camera-outline')}
            {button('library', 'images-outline')}
          </>
        }
        trailing={
          preparing && (
            <View style={tile.frame}>
              <ActivityIndicator aria-label={t('preparing')} color={colors.primary} />
            </View>
          )
        }
      />
      {marking && onReplace && (
        <marking.Editor
          path={marking.path}
          onSave={(marked) => keepInPlaceOf(marking.path, marked, onReplace)}
          onClose={() => setMarking(undefined)}
        />
      )}
      {denied && (
        <Notice
          tone="warning"
          text={t('cameraDenied')}
          action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Field>
  );
}
