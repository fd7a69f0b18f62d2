import { isAnonymous, problemsInDraft, type Draft, type DraftField } from '@incident/core/posters/draft';
import { useEffect, useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { TextField } from '../components/kit/TextField';
import { AnyoneHurt } from '../components/QuickReport/AnyoneHurt';
import { CategoryTiles } from '../components/QuickReport/CategoryTiles';
import { KindChoice } from '../components/QuickReport/KindChoice';
import { PhotoPicker } from '../components/shared/photos/PhotoPicker';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import { dropFile } from '../store/media.guest';
import { photosSettled, withReplaced } from '../store/photos';
import { showReceipt } from './address';
import { draftIn, useKept } from './kept';
import { OwnReports } from './OwnReports';
import { Page } from './Page';
import { PosterCalls } from './PosterCalls';
import { changeDraft, currentDraft, openPoster, sendDraft } from './reports';
import { When } from './When';

/** Far past the limits, so that too much text gets a message and no silent cut, yet fits the storage. */
const LONGEST_PASTE = 100_000;

const set = (changed: Partial<Draft>) => changeDraft(() => changed);

function removePhoto(path: string) {
  changeDraft(({ photoPaths }) => ({ photoPaths: photoPaths.filter((other) => other !== path) }));
  void dropFile(path);
}

function revealFirstError() {
  const error = document.querySelector(
    '[aria-invalid="true"], [role="radiogroup"] + [role="alert"]:last-child',
  );
  error?.scrollIntoView({ block: 'center' });
  if (error instanceof HTMLElement) error.focus({ preventScroll: true });
}

export function ReportPage({ token }: { token: string }) {
  const t = useText('guest');
  const report = useText('report');
  const describe = useProblemText();
  const draft = useKept(draftIn);
  const isWithdrawn = useKept((kept) => kept[`place/${token}`] === 'withdrawn');
  const [triedAt, setTriedAt] = useState<number>();
  const [isSaving, setSaving] = useState(false);
  const isEvent = draft.kind !== 'unsafeSituation';

  useEffect(() => {
    const open = () => void openPoster(token);
    open();
    window.addEventListener('online', open);
    return () => window.removeEventListener('online', open);
  }, [token]);
  useEffect(revealFirstError, [triedAt]);

  async function submit() {
    setSaving(true);
    await photosSettled();
    setSaving(false);
    if (Object.keys(problemsInDraft(currentDraft(), Date.now())).length > 0) setTriedAt(Date.now());
    else showReceipt(sendDraft(token));
  }

  // oxlint-disable-next-line react/purity -- whether a time lies in the future is a matter of this moment
  const problems = problemsInDraft(draft, Date.now());
  function errorFor(field: DraftField) {
    const problem = problems[field];
    // A title is not too short while it is still being typed.
    const isPremature = !triedAt && (problem?.code === 'required' || problem?.code === 'too_short');
    return problem && !isPremature ? describe(problem) : undefined;
  }

  const typed = (field: Exclude<DraftField, 'category' | 'earlier'>) => ({
    value: draft[field],
    onChangeText: (text: string) => set({ [field]: text }),
    error: errorFor(field),
    maxLength: LONGEST_PASTE,
    // A browser that fills in a name by itself would end a guest's anonymity.
    autoComplete: 'off' as const,
  });

  if (isWithdrawn) {
    return (
      <Page>
        <Notice tone="warning" title={t('withdrawn')} text={t('withdrawnWhy')} />
        {!!draft.title && (
          <Card title={draft.title}>
            <AppText selectable>{draft.description}</AppText>
            <AppText variant="caption">{t('textKept')}</AppText>
          </Card>
        )}
        <OwnReports />
      </Page>
    );
  }

  const label = t(isAnonymous(draft) ? 'reportAnonymously' : 'reportNamed');
  return (
    <Page token={token} footer={<PillButton label={label} busy={isSaving} onPress={() => void submit()} />}>
      <OwnReports needingAttention />
      <KindChoice value={draft.kind} onChange={(kind) => set({ kind })} />
      <Card>
        {isEvent && (
          <>
            <AnyoneHurt value={draft.anyoneHurt} onChange={(anyoneHurt) => set({ anyoneHurt })}>
              <PosterCalls token={token} />
            </AnyoneHurt>
            <CategoryTiles
              value={draft.category}
              onChange={(category) => set({ category })}
              error={errorFor('category') && report('chooseCategory')}
            />
          </>
        )}
        <TextField
          {...typed('title')}
          label={report(isEvent ? 'whatHappened' : 'whatIsUnsafe')}
          placeholder={report('titleExample')}
        />
        <TextField
          {...typed('description')}
          multiline
          short
          hideLabel
          label={report('description')}
          placeholder={report('description')}
        />
        <PhotoPicker
          paths={draft.photoPaths}
          onAdd={(path) => changeDraft(({ photoPaths }) => ({ photoPaths: [...photoPaths, path] }))}
          onRemove={removePhoto}
          onReplace={(path, marked) =>
            changeDraft(({ photoPaths }) => ({ photoPaths: withReplaced(photoPaths, path, marked) }))
          }
          destination={{ to: 'report', incidentId: '' }}
        />
        <TextField {...typed('address')} label={t('where')} />
        {isEvent && (
          <When
            earlier={draft.earlier}
            onChange={(earlier) => set({ earlier })}
            error={errorFor('earlier')}
          />
        )}
      </Card>
      <Card title={t('aboutYou')}>
        <AppText variant="caption">{t('aboutYouWhy')}</AppText>
        <TextField {...typed('name')} label={t('name')} autoCapitalize="words" />
        <TextField {...typed('company')} label={t('company')} autoCapitalize="words" />
        <TextField {...typed('phone')} label={t('phone')} inputMode="tel" />
      </Card>
      <OwnReports needingAttention={false} />
    </Page>
  );
}
