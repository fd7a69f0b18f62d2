import type { CaseSheet } from '@incident/core/forms/caseSheet';
import { partyLabels } from '@incident/core/forms/content/parties';
import { dutiesOf, openFlags } from '@incident/core/forms/legal/flags';
import { Refusal } from '@incident/core/problems';
import type { Party } from '@incident/core/records/notice';
import { useState } from 'react';
import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { formStatusText } from '../../i18n/formStatus';
import { standardText } from '../../i18n/standard';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { ChoiceChips } from '../ChoiceChips';
import { FormSheet } from '../FormSheet';
import { Segments } from '../Segments';
import { TextField } from '../TextField';
import { DateTimeField } from './DateTimeField';

type Props = { sheet: CaseSheet; party?: Party; onClose: () => void };

/** Records that a party was told, or why it was not. */
export default function NoticeSheet({ sheet, party: flagged, onClose }: Props) {
  const t = useText(standardText);
  const status = useText(formStatusText);
  const { options } = useFormat();
  const me = useMe();
  const attempt = useAttempt();
  const [recordId] = useState(newId);
  const [party, setParty] = useState(flagged ?? openFlags(sheet)[0]?.duty.party);
  const [kind, setKind] = useState<'wasNotified' | 'wasNotNotified'>('wasNotified');
  const [notifiedAt, setNotifiedAt] = useState<string | undefined>(() => new Date().toISOString());
  const [notifiedBy, setNotifiedBy] = useState(me.name);
  const [reference, setReference] = useState('');
  const [reason, setReason] = useState('');
  const flag = dutiesOf(sheet).find(({ duty }) => duty.party === party);

  async function record(): Promise<void> {
    const field = 'notifiedAt';
    if (kind === 'wasNotified' && !notifiedAt) throw new Refusal('required', { field });
    if (kind === 'wasNotified' && Date.parse(notifiedAt ?? '') > Date.now())
      throw new Refusal('in_future', { field });
    const details =
      kind === 'wasNotified'
        ? { notifiedAt, notifiedBy, reference }
        : { reason, grounds: flag?.grounds.map(({ code }) => code) };
    await save({
      entity: 'notice',
      recordId,
      fields: { incidentId: sheet.file.incident.id, party, ...details },
    });
    onClose();
  }

  return (
    <FormSheet
      title={status('recordNotice')}
      edited={reference !== '' || reason !== '' || notifiedBy !== me.name}
      busy={attempt.busy}
      error={attempt.errorBesides('party', 'notifiedAt', 'notifiedBy', 'reference', 'reason')}
      onSave={() => attempt.run(record)}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('party')}
        options={options(partyLabels).filter(({ value }) => !flagged || value === flagged)}
        value={party}
        hint={flag?.duty.source && t('basis', { source: flag.duty.source })}
        error={attempt.errorFor('party')}
        onChange={setParty}
      />
      <Segments
        label={t('noticeKind')}
        options={(['wasNotified', 'wasNotNotified'] as const).map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'wasNotified' ? (
        <>
          <DateTimeField
            label={t('notifiedAt')}
            value={notifiedAt}
            error={attempt.errorFor('notifiedAt')}
            onChange={setNotifiedAt}
          />
          <TextField
            label={t('notifiedBy')}
            value={notifiedBy}
            error={attempt.errorFor('notifiedBy')}
            onChangeText={setNotifiedBy}
          />
          <TextField
            label={t('reference')}
            hint={t('referenceHint')}
            value={reference}
            error={attempt.errorFor('reference')}
            onChangeText={setReference}
          />
        </>
      ) : (
        <TextField
          multiline
          label={t('reason')}
          hint={t('reasonHint')}
          value={reason}
          error={attempt.errorFor('reason')}
          onChangeText={(text) => {
            setReason(text);
            attempt.clear();
          }}
        />
      )}
    </FormSheet>
  );
}
