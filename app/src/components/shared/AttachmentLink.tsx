import { attachmentTypeOf } from '@incident/core/records/attachments';
import { offerLocalFile } from '../../device/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { fetchMedia } from '../../store/media';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';

type Props = { path: string; name: string; label?: string };

/** Fetches the file on a tap, not before, and hands it to the share sheet or the browser's downloads. */
export function AttachmentLink({ path, name, label }: Props) {
  const t = useText('analysis');
  const { run, busy, error, problem } = useAttempt();
  const open = () => run(async () => offerLocalFile(await fetchMedia(path), name, attachmentTypeOf(name)));
  return (
    <>
      <PillButton
        variant="secondary"
        icon="download-outline"
        label={label ?? name}
        accessibilityLabel={label ?? t('open', { name })}
        busy={busy}
        onPress={open}
      />
      {error && <Notice tone="warning" text={problem?.code === 'not_found' ? t('onItsWay') : error} />}
    </>
  );
}
