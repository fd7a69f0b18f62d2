import { publishProblems } from '@incident/core/forms/customForm';
import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { confirm } from '../components/kit/confirm';
import { DraftEditor } from '../components/FormEditor/DraftEditor';
import { Preview } from '../components/FormEditor/Preview';
import { Start } from '../components/FormEditor/Start';
import { useFormDraft } from '../components/FormEditor/useFormDraft';
import { Loading } from '../components/kit/Loading';
import { Notice } from '../components/kit/Notice';
import { OnceSynced } from '../components/shared/OnceSynced';
import { PillButton } from '../components/kit/PillButton';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/shared/Screen';
import { SectionHeading } from '../components/kit/SectionHeading';
import { Segments } from '../components/kit/Segments';
import { toastDelivery } from '../components/shared/toastDelivery';
import { newId } from '../device/ids';
import { useAttempt } from '../hooks/useAttempt';
import { useWide } from '../hooks/useWide';
import { useFormat } from '../i18n/useFormat';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import { useFormLibrary } from '../store/forms';
import { save, useOrganisation } from '../store/records';
import { space } from '../theme';

const MOST_PROBLEMS_SHOWN = 2;

export function FormEditor() {
  const t = useText('formEditor');
  const { language, date } = useFormat();
  const describe = useProblemText();
  const wide = useWide();
  const organisation = useOrganisation();
  const { versions } = useFormLibrary();
  const [published] = versions;
  const { loading, draft, isEdited, isOvertaken, error, change, discard } = useFormDraft(published);
  const previewed = useDeferredValue(draft);
  const attempt = useAttempt();
  const [view, setView] = useState<'questions' | 'preview'>('questions');
  const [triedPublishing, setTriedPublishing] = useState(false);

  if (loading || !draft) {
    return (
      <Screen title={t('title')} width="narrow">
        {loading ? (
          <Loading />
        ) : (
          <OnceSynced>
            <Start onStart={change} />
          </OnceSynced>
        )}
      </Screen>
    );
  }

  const { name, sections } = draft;
  const problems = triedPublishing ? publishProblems(draft, versions, language) : [];
  const errorFor = (key: string) =>
    problems
      .filter(({ field }) => field === key)
      .map(describe)
      .join(' ');

  async function publish(): Promise<void> {
    const blocked = publishProblems({ name, sections }, versions).length > 0;
    setTriedPublishing(blocked);
    if (blocked) return;
    const formId = newId();
    await save({
      entity: 'form',
      recordId: formId,
      fields: { name, sections, revision: (published?.revision ?? 0) + 1 },
    });
    await save({ entity: 'organisation', recordId: organisation.id, fields: { standardProfile: 'custom' } });
    discard();
    void toastDelivery(t('isPublished'), formId, organisation.id);
  }

  async function askToDiscard(): Promise<void> {
    if (!(await confirm({ title: t('discardQuestion'), confirmLabel: t('discard'), danger: true }))) return;
    setTriedPublishing(false);
    discard();
  }

  const failure = attempt.error ?? error;
  const footer = isEdited && (
    <>
      {problems.length > 0 && (
        <Notice
          tone="danger"
          title={t('cannotPublish')}
          text={problems.slice(0, MOST_PROBLEMS_SHOWN).map(describe).join('\n')}
        />
      )}
      {failure && <Notice tone="danger" text={failure} />}
      <View style={wide && styles.buttons}>
        <PillButton label={t('publish')} busy={attempt.busy} onPress={() => attempt.run(publish)} />
        {wide && <PillButton variant="text" label={t('discard')} onPress={askToDiscard} />}
      </View>
    </>
  );
  const views = (['questions', 'preview'] as const).map((value) => ({ value, label: t(value) }));
  const pane = (shown: boolean) => ({
    tabIndex: 0 as const,
    keyboardShouldPersistTaps: 'handled' as const,
    style: shown ? styles.pane : styles.hidden,
    contentContainerStyle: styles.content,
  });

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={footer}
      pinned={
        !wide && <Segments kind="tabs" label={t('view')} options={views} value={view} onChange={setView} />
      }
    >
      <Row grow gap="lg" align="stretch">
        <ScrollView {...pane(wide || view === 'questions')}>
          {isOvertaken && <Notice tone="warning" text={t('overtaken')} />}
          <DraftEditor
            {...{ draft, errorFor }}
            status={
              isEdited || !published
                ? t('unpublished')
                : t('published', { revision: published.revision, day: date(published.createdAt) })
            }
            onChange={change}
          />
          {isEdited && !wide && <PillButton variant="text" label={t('discard')} onPress={askToDiscard} />}
        </ScrollView>
        <ScrollView {...pane(wide || view === 'preview')}>
          {wide && <SectionHeading title={t('preview')} />}
          {previewed && <Preview draft={previewed} />}
        </ScrollView>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  hidden: { display: 'none' },
  content: { gap: space.md, paddingBottom: space.xl },
  buttons: { flexDirection: 'row', gap: space.md },
});
