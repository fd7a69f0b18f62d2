import { hasWork, type ReportInput } from '@incident/core/report/input';
import { useRef } from 'react';
import { Keyboard, StyleSheet, type ScrollView, type TextInput, type View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { useKeptStore } from '../../store/kept';
import { discardReport } from '../../store/unfinishedReports';
import { size } from '../../theme';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Screen } from '../shared/Screen';
import { Circumstances } from './Circumstances';
import { confirmDiscard } from './confirmDiscard';
import { ReportFields } from './ReportFields';
import { reveal, useRevealOverKeyboard } from './reveal';
import { PostEdit, useIsStranded } from './stranded';
import { useSubmit } from './useSubmit';

type Props = {
  report: ReportInput;
  /** An incident that is past its draft can only be saved, not reported again. */
  isReported: boolean;
  onSaved: () => void;
  onDiscarded: () => void;
};

export function ReportEditor({ report, isReported, onSaved, onDiscarded }: Props) {
  const t = useText('report');
  const common = useText('common');
  const wide = useWide();
  const notKept = useKeptStore((state) => state.writeFailed);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const title = useRef<TextInput>(null);
  const description = useRef<TextInput>(null);
  useRevealOverKeyboard(title, description, { scroller, content });

  const { submit, submitWithoutPhotos, isSaving, errors, failure } = useSubmit(report, onSaved, (field) => {
    const input = { title, description }[field]?.current;
    if (input) {
      input.focus();
      reveal(input, { scroller, content });
    } else {
      Keyboard.dismiss();
      if (field === 'category') scroller.current?.scrollTo({ y: 0 });
      else if (!wide) scroller.current?.scrollToEnd();
    }
  });

  const mainStatus = isReported ? undefined : 'reported';
  const draftStatus = report.original ? undefined : 'draft';

  const footer = useIsStranded(report) ? (
    <PostEdit report={report} onPosted={() => discardReport(report.incidentId).then(onDiscarded)} />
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
        {!isReported && !report.unsafeSituation && (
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
      title={t(report.original ? 'editTitle' : report.unsafeSituation ? 'unsafeTitle' : 'title')}
      scrollRef={scroller}
      footer={footer}
      side={
        wide && (
          <Card title={t(report.unsafeSituation ? 'place' : 'circumstances')} gap="xs">
            <Circumstances boxed={false} report={report} errors={errors} />
          </Card>
        )
      }
      actions={
        hasWork(report) && (
          <RoundButton
            variant="plain"
            icon="trash-outline"
            label={t('discard')}
            onPress={() => void confirmDiscard(report).then((discarded) => discarded && onDiscarded())}
          />
        )
      }
    >
      <ReportFields {...{ report, errors, content, title, description }} notKept={notKept && !failure} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  wideButton: { width: size.sidePanel },
});
