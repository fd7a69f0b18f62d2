import { capacities, retentionYears, type RetentionPreview } from '@incident/core/privacy/protocol';
import { parseOrRefuse } from '@incident/core/records/values';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { typedNumber } from '../Admin/typedNumber';
import { AppText } from '../kit/AppText';
import { confirm } from '../kit/confirm';
import { Details, type Detail } from '../kit/Details';
import { Field } from '../kit/Field';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { TextField } from '../kit/TextField';
import { toast } from '../kit/toast';

type Props = { years: number | null | undefined; onSaved: () => Promise<void>; onClose: () => void };

/** A period can be switched on only after seeing what it erases. */
export function RetentionSheet({ years: current, onSaved, onClose }: Props) {
  const t = useText('privacy');
  const dates = useDates();
  const format = useFormat();
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const [typed, setTyped] = useState(String(current ?? ''));
  const [previewed, setPreviewed] = useState<RetentionPreview & { years: number; typed: string }>();
  const preview = previewed?.typed === typed ? previewed : undefined;
  const otherError = errorBesides('years');
  const erases = preview?.incidents
    ? t('previewCount', { count: preview.incidents, date: dates.date(dates.dayOf(preview.closedBefore)) })
    : undefined;

  const show = () =>
    run(async () => {
      const years = parseOrRefuse(retentionYears, typedNumber(typed, 'years'), 'years');
      const options = { params: { years }, timeout: 300_000 };
      setPreviewed({
        years,
        typed,
        ...(await api.get<RetentionPreview>('/privacy/retention/preview', options)).data,
      });
    });

  async function switchOn() {
    // This button takes the place of the one for the preview, so a second tap must not be enough.
    const question = {
      title: t('retention'),
      text: erases,
      confirmLabel: t('switchOnAndErase'),
      danger: true,
    };
    if (erases && !(await confirm(question))) return;
    if (!(await run(() => api.put('/privacy/retention', { years: preview?.years }).then(onSaved)))) return;
    toast(t('retentionSaved'));
    onClose();
  }

  const counted = (label: string, count: number | undefined): Detail => [
    label,
    !!count && format.number(count),
  ];
  const footer = (
    <>
      {otherError && <Notice tone="danger" text={otherError} />}
      <PillButton
        label={t(preview ? 'switchOn' : 'preview')}
        busy={busy}
        onPress={preview ? switchOn : show}
      />
    </>
  );

  return (
    <Sheet title={t('retention')} {...{ footer, onClose }}>
      <TextField
        label={t('years')}
        hint={t('yearsHint')}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        error={errorFor('years')}
        onSubmitEditing={show}
      />
      {preview && <Notice tone={erases ? 'warning' : 'info'} text={erases ?? t('previewNone')} />}
      {preview && erases && (
        <>
          <Details
            details={[
              ...capacities.map((capacity) => counted(t(capacity), preview.people[capacity])),
              counted(t('file'), preview.files),
            ]}
          />
          <AppText>{t('previewEffect')}</AppText>
          <Field label={t('previewLatest')}>
            {preview.latest.map(({ id, subject, closedAt }) => (
              <ListRow key={id} title={subject} subtitle={dates.date(dates.dayOf(closedAt))} />
            ))}
          </Field>
        </>
      )}
    </Sheet>
  );
}
