import { attachmentLimits, attachmentTypes, requireAttachable } from '@incident/core/records/attachments';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { keepFile } from '../../store/media';
import { Field } from '../kit/Field';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { pickFile } from './pickFile';

type Attachment = { attachmentPath: string | undefined; attachmentName: string | undefined };

type Props = {
  name: string | undefined;
  error: string | undefined;
  onChange: (attachment: Attachment) => void;
};

export function AttachmentField({ name, error, onChange }: Props) {
  const t = useText('analysis');
  const field = useText('fields');
  const attempt = useAttempt();

  const choose = () =>
    pickFile(Object.values(attachmentTypes), attempt, async (file) => {
      requireAttachable(file);
      onChange({ attachmentPath: await keepFile(file.uri), attachmentName: file.name });
    });

  return (
    <Field
      label={field('attachmentName')}
      hint={t('attachHint', { max: attachmentLimits.megabytes })}
      error={attempt.error ?? error}
    >
      {name ? (
        <ListRow
          icon="attach"
          title={name}
          trailing={
            <RoundButton
              icon="close"
              label={t('removeAttachment')}
              onPress={() => onChange({ attachmentPath: undefined, attachmentName: undefined })}
            />
          }
        />
      ) : (
        <PillButton
          variant="secondary"
          icon="attach"
          label={t('attach')}
          busy={attempt.busy}
          onPress={choose}
        />
      )}
    </Field>
  );
}
