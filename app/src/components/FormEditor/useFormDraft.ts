import type { FormDraft } from '@incident/core/forms/draft';
import type { CustomForm } from '@incident/core/records/form';
import { useText } from '../../i18n/useText';
import { useKept, useKeptStore } from '../../store/kept';

/** `basedOn` is the id of the version that the admin started from. */
type Kept = { draft: FormDraft; basedOn?: string };

/** The unpublished edit, kept on this device. Without one, the draft is the published version. */
export function useFormDraft(published: CustomForm | undefined) {
  const t = useText('report');
  const [edit, setEdit] = useKept<Kept>('customFormDraft');
  const loaded = useKeptStore((state) => state.loaded);
  const writeFailed = useKeptStore((state) => state.writeFailed);
  return {
    loading: !loaded,
    draft: edit?.draft ?? published,
    isEdited: edit !== undefined,
    isOvertaken: edit !== undefined && edit.basedOn !== published?.id,
    error: edit && writeFailed ? t('notKept') : undefined,
    change: ({ name, sections }: FormDraft) =>
      setEdit({ draft: { name, sections }, basedOn: edit ? edit.basedOn : published?.id }),
    discard: () => setEdit(undefined),
  };
}
