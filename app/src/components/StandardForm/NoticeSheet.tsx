import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { partyLabels } from '@incident/core/forms/content/parties';
import { coverKey, coversOf } from '@incident/core/forms/legal/cover';
import {
  coverable,
  describeFinding,
  dutiesOf,
  findingsFor,
  likelyCovers,
  noticesTo,
  openFindings,
  openFlags,
} from '@incident/core/forms/legal/flags';
import { Refusal } from '@incident/core/problems';
import type { Party, Notice as StoredNotice } from '@incident/core/records/notice';
import { capitalise } from '@incident/core/text/capitalise';
import { useState } from 'react';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates, useToday } from '../../hooks/useDates';
import { useRecordInput } from '../../hooks/useRecordInput';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { discardTyped } from '../../store/typing';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { Notice } from '../kit/Notice';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { Segments } from '../kit/Segments';
import { TextField } from '../kit/TextField';
import { DateTimeField } from './DateTimeField';

type Props = { answers: CaseAnswers; party?: Party; onClose: () => void };

/** Records that a party was told, or why it was not. */
export default function NoticeSheet({ answers, party: flagged, onClose }: Props) {
  const t = useText('standard');
  const status = useText('formStatus');
  const { options, language } = useFormat();
  const dates = useDates();
  const me = useMe();
  const attempt = useAttempt();
  const today = useToday();
  const incidentId = answers.file.incident.id;
  const [initial] = useState(() => ({
    party: flagged ?? openFlags(answers)[0]?.duty.party,
    notifiedAt: new Date().toISOString(),
    notifiedBy: me.name,
  }));
  const editor = useRecordInput('notice', undefined, initial, `${incidentId}/${flagged ?? 'any'}`);
  const { party, notifiedAt, notifiedBy = '', reference = '', reason = '' } = editor.values;
  const [kind, setKind] = useState<'wasNotified' | 'wasNotNotified'>(
    reason ? 'wasNotNotified' : 'wasNotified',
  );
  const flag = dutiesOf(answers).find(({ duty }) => duty.party === party);
  const found = coverable(answers, party);
  const covers = editor.values.covers ?? likelyCovers(answers, party);
  const earlier = noticesTo(answers, party).findLast((notice) => notice.notifiedAt);

  // Authorities are often told before the form is filled in.
  async function addToEarlier(notice: StoredNotice): Promise<void> {
    const all = new Set([...coversOf(notice, findingsFor(answers, party)), ...covers]);
    await save({ entity: 'notice', recordId: notice.id, fields: { covers: [...all] } });
    close();
  }

  async function record(): Promise<void> {
    const field = 'notifiedAt';
    if (kind === 'wasNotified' && !notifiedAt) throw new Refusal('required', { field });
    if (kind === 'wasNotified' && Date.parse(notifiedAt ?? '') > Date.now())
      throw new Refusal('in_future', { field });
    if (kind === 'wasNotified' && notifiedAt && dates.dayOf(notifiedAt) < answers.day)
      throw new Refusal('before_incident', { field });
    const details = kind === 'wasNotified' ? { notifiedAt, notifiedBy, reference } : { reason };
    await save({ entity: 'notice', recordId: editor.id, fields: { incidentId, party, covers, ...details } });
    close();
  }
  const submit = useAfterTyping(editor.name, () => attempt.run(record));

  function close(): void {
    editor.end();
    onClose();
  }

  return (
    <EditorSheet
      title={status('recordNotice')}
      edited={
        reference !== '' ||
        reason !== '' ||
        notifiedBy !== me.name ||
        notifiedAt !== initial.notifiedAt ||
        editor.hasTyped
      }
      busy={attempt.busy}
      error={attempt.errorBesides('party', 'notifiedAt', 'notifiedBy', 'reference', 'reason')}
      onSave={submit}
      onClose={close}
    >
      <RestoredNotice editor={editor} />
      <ChoiceChips
        label={t('party')}
        options={options(partyLabels).filter(({ value }) => !flagged || value === flagged)}
        value={party}
        hint={flag?.duty.source && t('basis', { source: flag.duty.source })}
        error={attempt.errorFor('party')}
        onChange={(chosen) => editor.set({ party: chosen, covers: undefined })}
      />
      {found.length > 0 && (
        <ChoiceChips
          many
          label={t('covers')}
          hint={t('coversHint')}
          options={found.map((finding) => ({
            value: coverKey(finding),
            label: capitalise(describeFinding(finding, language)),
          }))}
          value={covers}
          onChange={(chosen) => editor.set({ covers: chosen })}
        />
      )}
      {earlier?.notifiedAt && openFindings(answers, party).length > 0 && (
        <Notice
          text={t('toldEarlier', { when: dates.full(earlier.notifiedAt) })}
          action={{ label: t('addToEarlier'), onPress: () => attempt.run(() => addToEarlier(earlier)) }}
        />
      )}
      <Segments
        label={t('noticeKind')}
        options={(['wasNotified', 'wasNotNotified'] as const).map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={(chosen) => {
          if (chosen !== kind) discardTyped(editor.name);
          setKind(chosen);
        }}
      />
      {kind === 'wasNotified' ? (
        <>
          <DateTimeField
            label={t('notifiedAt')}
            name={`${editor.name}/notifiedAt`}
            likely={{ from: answers.day, to: today }}
            value={notifiedAt}
            error={attempt.errorFor('notifiedAt')}
            onChange={(instant) => editor.set({ notifiedAt: instant })}
          />
          <TextField
            label={t('notifiedBy')}
            value={notifiedBy}
            error={attempt.errorFor('notifiedBy')}
            onChangeText={(text) => editor.set({ notifiedBy: text })}
          />
          <TextField
            label={t('reference')}
            hint={t('referenceHint')}
            value={reference}
            error={attempt.errorFor('reference')}
            onChangeText={(text) => editor.set({ reference: text })}
          />
        </>
      ) : (
        <TextField
          multiline
          label={t('reason')}
          value={reason}
          error={attempt.errorFor('reason')}
          onChangeText={(text) => {
            editor.set({ reason: text });
            attempt.clear();
          }}
        />
      )}
    </EditorSheet>
  );
}
