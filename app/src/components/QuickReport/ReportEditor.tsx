import {
  hasWork,
  siteIdOf,
  withValues,
  type ReportForm,
  type ReportValues,
} from '@incident/core/report/form';
import { nearMissLabel } from '@incident/core/text/vocabulary';
import { useRef } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { commonText } from '../../i18n/common';
import { reportText } from '../../i18n/report';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { addPhoto, changeForm, markPicking, removePhotos, useReportForms } from '../../store/reportForms';
import { size, space } from '../../theme';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { PhotoPicker } from '../PhotoPicker';
import { PillButton } from '../PillButton';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Segments } from '../Segments';
import { TextField } from '../TextField';
import { AnyoneHurt } from './AnyoneHurt';
import { CategoryTiles } from './CategoryTiles';
import { Circumstances } from './Circumstances';
import { confirmDiscard } from './confirmDiscard';
import { reveal, useRevealOverKeyboard } from './reveal';
import { useSubmit } from './useSubmit';

type Props = {
  form: ReportForm;
  /** An incident that is past its draft can only be saved, not reported again. */
  isReported: boolean;
  onSaved: () => void;
  onDiscarded: () => void;
};

/** Far past the limits, so that too much text gets a message and no silent cut, yet fits one stored value. */
const LONGEST_PASTE = 100_000;

export function ReportEditor({ form, isReported, onSaved, onDiscarded }: Props) {
  const t = useText(reportText);
  const common = useText(commonText);
  const format = useFormat();
  const wide = useWide();
  const sites = useRecords('site');
  const lastSiteId = useReportForms((state) => state.lastSiteId);
  const notKept = useReportForms((state) => state.notKept);
  const { incidentId, values } = form;
  const set = (changed: Partial<ReportValues>) => changeForm(incidentId, (held) => withValues(held, changed));

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const title = useRef<TextInput>(null);
  const description = useRef<TextInput>(null);
  const hurt = useRef<View>(null);
  useRevealOverKeyboard(title, description, { scroller, content });

  const { submit, submitWithoutPhotos, isSaving, errorFor, failure } = useSubmit(form, onSaved, (field) => {
    const input = { title, description }[field]?.current;
    if (input) {
      input.focus();
      reveal(input, { scroller, content });
    } else {
      Keyboard.dismiss();
      if (!wide) scroller.current?.scrollToEnd();
    }
  });

  function answerHurt(anyoneHurt: ReportValues['anyoneHurt']) {
    set({ anyoneHurt });
    if (anyoneHurt !== 'yes') return;
    // "Call 112 first" must not appear below the edge of the screen.
    Keyboard.dismiss();
    requestAnimationFrame(() => reveal(hurt.current, { scroller, content }));
  }

  const circumstances = (
    <Circumstances
      boxed={!wide}
      form={form}
      sites={sites}
      siteId={siteIdOf(form, sites, lastSiteId)}
      errorFor={errorFor}
    />
  );
  const mainStatus = isReported ? undefined : 'reported';
  const draftStatus = form.original ? undefined : 'draft';

  const footer = (
    <>
      {failure && (
        <Notice
          tone="danger"
          text={failure}
          action={
            submitWithoutPhotos && { label: t('withoutPhotos'), onPress: () => void submitWithoutPhotos() }
          }
        />
      )}
      <Row wrap justify="flex-end">
        {!isReported && (
          <PillButton
            variant="text"
            label={t('saveDraft')}
            busy={isSaving(draftStatus)}
            onPress={() => void submit(draftStatus)}
          />
        )}
        <PillButton
          label={isReported ? common('save') : t('report')}
          busy={isSaving(mainStatus)}
          onPress={() => void submit(mainStatus)}
          style={wide ? styles.wideButton : styles.button}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t(form.original ? 'editTitle' : 'title')}
      scrollRef={scroller}
      footer={footer}
      side={
        wide && (
          <Card title={t('circumstances')} gap="xs">
            {circumstances}
          </Card>
        )
      }
      actions={
        hasWork(form) && (
          <RoundButton
            variant="plain"
            icon="trash-outline"
            label={t('discard')}
            onPress={() => void confirmDiscard(form).then((discarded) => discarded && onDiscarded())}
          />
        )
      }
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {notKept && !failure && <Notice tone="warning" text={t('notKept')} />}
        <Segments
          label={t('kind')}
          options={[
            { value: 'incident', label: t('incident') },
            { value: 'nearMiss', label: format.phrase(nearMissLabel) },
          ]}
          value={values.nearMiss ? 'nearMiss' : 'incident'}
          onChange={(kind) => set({ nearMiss: kind === 'nearMiss' })}
        />
        <Card gap={wide ? 'md' : 'sm'}>
          <CategoryTiles
            value={values.category}
            onChange={(category) => set({ category })}
            error={errorFor('category')}
          />
          <TextField
            ref={title}
            label={t('whatHappened')}
            placeholder={t('titleExample')}
            value={values.title}
            onChangeText={(typed) => set({ title: typed })}
            error={errorFor('title')}
            autoFocus={!form.original && !values.title}
            autoComplete="off"
            returnKeyType="done"
            maxLength={LONGEST_PASTE}
          />
          <TextField
            ref={description}
            multiline
            short={!wide}
            maxLength={LONGEST_PASTE}
            hideLabel
            label={t('description')}
            placeholder={t('description')}
            value={values.description}
            onChangeText={(typed) => set({ description: typed })}
            error={errorFor('description')}
          />
          <PhotoPicker
            paths={values.photoPaths}
            onAdd={(path) => addPhoto(incidentId, path)}
            onRemove={(path) => void removePhotos(incidentId, [path])}
            beforePick={() => markPicking(incidentId, true)}
            afterPick={() => void markPicking(incidentId, false)}
            error={errorFor('photoPaths')}
          />
          {!wide && circumstances}
          <View ref={hurt} collapsable={false} style={styles.content}>
            <AnyoneHurt value={values.anyoneHurt} onChange={answerHurt} />
          </View>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  button: { flexGrow: 1 },
  wideButton: { width: size.sidePanel },
});
