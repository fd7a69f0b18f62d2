import type { FormDraft } from '@incident/core/forms/draft';
import type { CustomForm } from '@incident/core/records/form';
import { useEffect, useState } from 'react';
import { useProblemText } from '../../i18n/useProblemText';
import { keep, readKept } from '../../store/kept';

const NAME = 'customFormDraft';

/** `basedOn` is the id of the version that the admin started from. */
type Kept = { draft: FormDraft; basedOn?: string };

/** The unpublished edit, kept on this device. Without one, the draft is the published version. */
export function useFormDraft(published: CustomForm | undefined) {
  const describe = useProblemText();
  const [kept, setKept] = useState<Kept | undefined | 'loading'>('loading');
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    readKept<Kept>(NAME).then(setKept, (cause: unknown) => {
      setFailure(cause);
      setKept(undefined);
    });
  }, []);

  const edit = kept === 'loading' ? undefined : kept;
  function store(next: Kept | undefined): void {
    setKept(next);
    keep(NAME, next).then(() => setFailure(undefined), setFailure);
  }

  return {
    loading: kept === 'loading',
    draft: edit?.draft ?? published,
    isEdited: edit !== undefined,
    isOvertaken: edit !== undefined && edit.basedOn !== published?.id,
    error: failure === undefined ? undefined : describe(failure),
    change: ({ name, sections }: FormDraft) =>
      store({ draft: { name, sections }, basedOn: edit ? edit.basedOn : published?.id }),
    discard: () => store(undefined),
  };
}
