import type { HeldFiles } from '@incident/core/device/delivery/files';
import { useText } from '../../i18n/useText';
import { AttachmentLink } from '../shared/AttachmentLink';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { Row } from '../kit/Row';

/** Files that only this device has: a photo from the camera exists nowhere else. */
export function HeldFileList({ photos, attachment }: HeldFiles) {
  const t = useText('syncStatus');
  const field = useText('fields');
  const name = attachment?.name ?? field('attachmentName');
  return (
    <>
      {photos.length > 0 && <PhotoGallery paths={photos} />}
      <Row wrap>
        {photos.map((path, index) => (
          <AttachmentLink
            key={path}
            path={path}
            name={`photo-${index + 1}.jpg`}
            label={t('savePhoto', { count: photos.length, number: index + 1 })}
          />
        ))}
        {attachment && <AttachmentLink path={attachment.path} name={name} label={t('saveFile', { name })} />}
      </Row>
    </>
  );
}
