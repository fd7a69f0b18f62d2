import { hasWork, type ReportForm } from '@incident/core/report/input';
import { useRef } from 'react';
import { Keyboard, StyleSheet, type ScrollView, type TextInput, type View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { useKeptStore } from '../../store/kept';
import { discardForm } from '../../store/unfinishedReports';
import { size } from '../../theme';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Screen } from '../shared/Screen';
import { PostEdit, useIsStranded } from '../SyncStatus/PostEdit';
import { Circumstances } from './Circumstances';
import { confirmDiscard } from './confirmDiscard';
import { ReportFields } from './ReportFields';
import { reveal, useRevealOverKeyboard } from './reveal';
import { useSubmit } from './useSubmit';

type Props = {
  form: ReportForm;
  /** An incident that is past its draft can only be saved, not reported again. */
  isReported: boolean;
  onSaved: () => void;
  onDiscarded: () => void;
};

export function ReportEditor({ form, isReported, onSaved, onDiscarded }: Props) {
  const t = useText('report');
  const common = useText('common');
  const wide = useWide();
  const notKept = useKeptStore((state) => state.isFull);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const title = useRef<TextInput>(null);
  const description = useRef<TextInput>(null);
  useRevealOverKeyboard(title, description, { scroller, content });

  const { submit, submitWithoutPhotos, isSaving, errors, failure } = useSubmit(form, onSaved, (field) => {
    const input = { title, description }[field]?.current;
    if (input) {
      input.focus();
      reveal(input, { scroller, content });
    } else {
      Keyboard.dismiss();
      if (!wide) scroller.current?.scrollToEnd();
    }
  });

  const mainStatus = isReported ? undefined : 'reported';
  const draftStatus = form.original ? undefined : 'draft';

  const footer = useIsStranded(form) ? (
    <PostEdit form={form} onPosted={() => discardForm(form.incidentId).then(onDiscarded)} />
  ) : (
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
            <Circumstances boxed={false} form={form} errors={errors} />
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
      <ReportFields
        {...{ form, errors, scroller, content, title, description }}
        notKept={notKept && !failure}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  wideButton: { width: size.sidePanel },
});
