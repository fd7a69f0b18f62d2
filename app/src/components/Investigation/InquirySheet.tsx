import { countedDueDay, REPORT_TERM_WORKING_DAYS } from '@incident/core/investigation/deadline';
import { problem } from '@incident/core/problems';
import { inquiryId } from '@incident/core/records/investigation';
import { investigatorLabels } from '@incident/core/text/vocabulary';
import { yearFrom } from '@incident/core/time/typed';
import { useDates } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { DateField } from '../shared/typing/DateField';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import type { FileProps } from './props';
import { useSheetEditor } from './useSheetEditor';

/** Who investigates, and if that is the employer, by when and whether the report was sent. */
export default function InquirySheet({ answers, onClose }: FileProps & { onClose: () => void }) {
  const t = useText('investigation');
  const field = useText('fields');
  const format = useFormat();
  const dates = useDates();
  const { file, day, today } = answers;
  const incidentId = file.incident.id;
  const editor = useSheetEditor('inquiry', file.inquiries?.[0], {
    initial: { incidentId },
    id: inquiryId(incidentId),
    // What is typed stays when a colleague's first entry arrives.
    subject: incidentId,
    check: (values) =>
      (['letterOn', 'dueOn', 'sentOn'] as const).map(
        (name) =>
          values.investigatedBy === 'employer' &&
          (values[name] ?? day) < day &&
          problem('before_incident', { field: name }),
      ),
    onClose,
  });
  const { investigatedBy, letterOn, dueOn } = editor.values;
  const counted = letterOn && countedDueDay(letterOn);
  const past = { likely: { from: day, to: today }, max: today };
  return (
    <EditorSheet title={t('deadline')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <ChoiceChips
        label={field('investigatedBy')}
        options={format.options(investigatorLabels)}
        value={investigatedBy}
        error={editor.errorFor('investigatedBy')}
        onChange={(chosen) => editor.set({ investigatedBy: chosen })}
      />
      {investigatedBy === 'employer' && (
        <>
          <DateField label={field('letterOn')} {...past} {...editor.pickedOf('letterOn')} />
          <DateField
            label={field('dueOn')}
            hint={
              dueOn && counted
                ? t('corrected', { date: dates.date(counted) })
                : t('counted', { days: REPORT_TERM_WORKING_DAYS })
            }
            likely={yearFrom(letterOn ?? day)}
            {...editor.pickedOf('dueOn')}
            value={dueOn ?? counted}
            onChange={(chosen) => editor.set({ dueOn: chosen === counted ? undefined : chosen })}
          />
          <DateField label={field('sentOn')} hint={t('sentHint')} {...past} {...editor.pickedOf('sentOn')} />
        </>
      )}
    </EditorSheet>
  );
}
