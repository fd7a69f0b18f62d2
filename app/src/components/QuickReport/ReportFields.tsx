import type { Category } from '@incident/core/records/incident';
import {
  isFoundLate,
  kindOf,
  withKind,
  withValues,
  type ReportInput,
  type ReportValues,
} from '@incident/core/report/input';
import { dequal } from 'dequal';
import { memo, type RefObject } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { addPhoto, changeReport, removePhotos, replacePhoto } from '../../store/unfinishedReports';
import { space } from '../../theme';
import { SiteCalls } from '../Emergency/SiteCalls';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { TextField } from '../kit/TextField';
import { AnyoneHurt } from './AnyoneHurt';
import { CategoryTiles } from './CategoryTiles';
import { Circumstances } from './Circumstances';
import { HappenedHere } from './HappenedHere';
import { KindChoice } from './KindChoice';
import { SiteChoice, useSiteId } from './SiteChoice';
import type { FieldErrors } from './useSubmit';

type Props = {
  report: ReportInput;
  errors: FieldErrors;
  /** Warns that the report would not survive the app being closed. */
  notKept: boolean;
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
  content,
  title,
  description,
}: Props) {
  const t = useText('report');
  const foundLate = useText('circumstances')('foundLate');
  const wide = useWide();
  const siteId = useSiteId(report);
  const { incidentId, values, original } = report;
  const isEvent = !report.unsafeSituation;
  const set = (changed: Partial<ReportValues>) =>
    changeReport(incidentId, (held) => withValues(held, changed));

  function answerHurt(anyoneHurt: ReportValues['anyoneHurt']) {
    set({ anyoneHurt });
    // "Call 112 first" must not appear behind the keyboard.
    if (anyoneHurt === 'yes') Keyboard.dismiss();
  }

  // The keyboard would hide the first questions, so it comes up only once they are behind the writer.
  function chooseCategory(category: Category) {
    set({ category });
    if (!values.title) title.current?.focus();
  }

  return (
    <View ref={content} collapsable={false} style={styles.content}>
      {notKept && <Notice tone="warning" text={t('notKept')} />}
      {isFoundLate(report) && !original && (
        <Card>
          <HappenedHere report={report} hint={foundLate} />
        </Card>
      )}
      <KindChoice
        kinds={original ? ['incident', 'nearMiss'] : undefined}
        value={kindOf(report)}
        onChange={(kind) => changeReport(incidentId, (held) => withKind(held, kind))}
      />
      <Card gap={wide ? 'md' : 'sm'}>
        {isEvent && (
          <AnyoneHurt value={values.anyoneHurt} onChange={answerHurt}>
            <SiteCalls siteId={siteId} />
          </AnyoneHurt>
        )}
        <SiteChoice report={report} error={errors.siteId} />
        {isEvent && (
          <CategoryTiles value={values.category} onChange={chooseCategory} error={errors.category} />
        )}
        <TextField
          ref={title}
          label={t(isEvent ? 'whatHappened' : 'whatIsUnsafe')}
          placeholder={t('titleExample')}
          value={values.title}
          onChangeText={(typed) => set({ title: typed })}
          error={errors.title}
          autoFocus={wide && !values.title}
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
          onReplace={(path, marked) => replacePhoto(incidentId, path, marked)}
          saved={original?.photoPaths}
          destination={{ to: 'report', incidentId }}
          error={errors.photoPaths}
        />
        {!wide && <Circumstances boxed report={report} errors={errors} />}
      </Card>
    </View>
  );
}, dequal);

const styles = StyleSheet.create({ content: { gap: space.sm } });
