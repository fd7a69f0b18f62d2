import type { Action } from '@incident/core/records/action';
import { can } from '@incident/core/rules/permissions';
import { canMoveAction, canUndoEvidence } from '@incident/core/rules/status';
import type { Edit } from '@incident/core/sync/protocol';
import { useAttempt } from '../../hooks/useAttempt';
import { useTypedValue } from '../../hooks/useTypedValue';
import { useText } from '../../i18n/useText';
import { useOrigin } from '../../store/followUp';
import { save, useMe, useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { AttachmentField } from '../shared/AttachmentField';
import { AttachmentLink } from '../shared/AttachmentLink';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { TypedField } from '../shared/typing/TypedField';

/** What was done, in words, photos and a document. Each change is saved at once. */
export function Evidence({ action }: { action: Action }) {
  const { id, workDone, evidencePaths, attachmentPath } = action;
  const t = useText('actions');
  const field = useText('fields');
  const me = useMe();
  const origin = useOrigin(action);
  const isClosed = useRecord('incident', action.incidentId)?.status === 'closed';
  const { run, error } = useAttempt();
  const change = (edit: Pick<Edit, 'fields' | 'add' | 'remove'>) =>
    save({ entity: 'action', recordId: id, ...edit });
  const typed = useTypedValue({
    name: workDoneName(action),
    shown: workDone ?? '',
    isProse: true,
    read: (text) => ({ value: text }),
    onValue: (text) => change({ fields: { workDone: text } }),
  });
  const mayAdd = can(me, 'workOnAction', action) && canMoveAction(me, action, action.status, origin);
  const mayRewrite = mayAdd && !isClosed && canUndoEvidence(me, action, origin);
  const attachmentName = action.attachmentName ?? field('attachmentName');

  return (
    <>
      {mayRewrite || typed.isLeft ? (
        <TypedField multiline label={field('workDone')} typed={typed} onSubmitEditing={undefined} />
      ) : (
        !!workDone && (
          <Field label={field('workDone')}>
            <AppText selectable>{workDone}</AppText>
          </Field>
        )
      )}
      {mayAdd ? (
        <PhotoPicker
          label={field('evidencePaths')}
          paths={evidencePaths}
          destination={{ to: 'evidence', actionId: id }}
          onAdd={(path) => change({ add: { evidencePaths: [path] } })}
          onReplace={
            mayRewrite
              ? (path, marked) =>
                  change({ remove: { evidencePaths: [path] }, add: { evidencePaths: [marked] } })
              : undefined
          }
          onRemove={(path) => run(() => change({ remove: { evidencePaths: [path] } }))}
        />
      ) : (
        evidencePaths.length > 0 && (
          <Field label={field('evidencePaths')}>
            <PhotoGallery paths={evidencePaths} />
          </Field>
        )
      )}
      {(attachmentPath ? mayRewrite : mayAdd) && (
        <AttachmentField
          name={attachmentPath && attachmentName}
          error={undefined}
          onChange={({ attachmentPath: path = null, attachmentName: name = null }) =>
            run(() => change({ fields: { attachmentPath: path, attachmentName: name } }))
          }
        />
      )}
      {attachmentPath && (
        <AttachmentLink
          path={attachmentPath}
          name={attachmentName}
          label={mayRewrite ? t('openAttachment') : undefined}
        />
      )}
      {error && <Notice tone="danger" text={error} />}
    </>
  );
}

export const workDoneName = ({ id }: Action) => `workDone/${id}`;
