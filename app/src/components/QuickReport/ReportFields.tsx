import { withValues, type ReportInput, type ReportValues } from '@incident/core/report/input';
import { nearMissLabel } from '@incident/core/text/vocabulary';
import { dequal } from 'dequal';
import { memo, useRef, type RefObject } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { addPhoto, changeReport, removePhotos } from '../../store/unfinishedReports';
import { space } from '../../theme';
import { SiteCalls } from '../Emergency/SiteCalls';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { Segments } from '../kit/Segments';
import { TextField } from '../kit/TextField';
import { AnyoneHurt } from './AnyoneHurt';
import { CategoryTiles } from './CategoryTiles';
import { Circumstances } from './Circumstances';
import { reveal } from './reveal';
import type { FieldErrors } from './useSubmit';

type Props = {
  report: ReportInput;
  errors: FieldErrors;
  /** Warns that the report would not survive the app being closed. */
  notKept: boolean;
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  title: RefObject<TextInput | null>;
  description: RefObject<TextInput | null>;
};

/** Far past the limits, so that too much text gets a message and no silent cut, yet fits one stored value. */
const LONGEST_PASTE = 100_000;

/** Drawn again only when a value or an error changes, so that saving does not wait for it. */
export const ReportFields = memo(function ReportFields({
  report,
  errors,
  notKept,
  scroller,
  content,
  title,
  description,
}: Props) {
  const t = useText('report');
  const format = useFormat();
  const wide = useWide();
  const hurt = useRef<View>(null);
  const { incidentId, values } = report;
  const set = (changed: Partial<ReportValues>) =>
    changeReport(incidentId, (held) => withValues(held, changed));

  function answerHurt(anyoneHurt: ReportValues['anyoneHurt']) {
    set({ anyoneHurt });
    if (anyoneHurt !== 'yes') return;
    // "Call 112 first" must not appear below the edge of the screen.
    Keyboard.dismiss();
    requestAnimationFrame(() => reveal(hurt.current, { scroller, content }));
  }

  return (
    <View ref={content} collapsable={false} style={styles.content}>
      {notKept && <Notice tone="warning" text={t('notKept')} />}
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
          error={errors.category}
        />
        <TextField
          ref={title}
          label={t('whatHappened')}
          placeholder={t('titleExample')}
          value={values.title}
          onChangeText={(typed) => set({ title: typed })}
          error={errors.title}
          autoFocus={!report.original && !values.title}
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
          error={errors.description}
        />
        <PhotoPicker
          paths={values.photoPaths}
          onAdd={(path) => addPhoto(incidentId, path)}
          onRemove={(path) => void removePhotos(incidentId, [path])}
          destination={{ to: 'report', incidentId }}
          error={errors.photoPaths}
        />
        {!wide && <Circumstances boxed report={report} errors={errors} />}
        <View ref={hurt} collapsable={false} style={styles.content}>
          <AnyoneHurt value={values.anyoneHurt} onChange={answerHurt}>
            <SiteCalls siteId={values.siteId} />
          </AnyoneHurt>
        </View>
      </Card>
    </View>
  );
}, dequal);

const styles = StyleSheet.create({ content: { gap: space.sm } });
