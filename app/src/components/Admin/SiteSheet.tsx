import { Refusal } from '@incident/core/problems';
import { sevesoStatuses, type Site } from '@incident/core/records/site';
import { useState } from 'react';
import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { adminText } from '../../i18n/admin';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';
import { ChoiceChips } from '../ChoiceChips';
import { TextField } from '../TextField';
import { Toggle } from '../Toggle';
import { FormSheet } from '../FormSheet';
import { typedNumber } from './typedNumber';

const COORDINATE_DIGITS = 7;

export function SiteSheet({ site, onClose }: { site?: Site; onClose: () => void }) {
  const t = useText(adminText);
  const format = useFormat();
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const typed = (degrees?: number) =>
    degrees === undefined ? '' : format.number(degrees, COORDINATE_DIGITS);
  const [found] = useState({
    name: site?.name ?? '',
    address: site?.address ?? '',
    lat: typed(site?.lat),
    lng: typed(site?.lng),
    seveso: site?.seveso ?? 'no',
    archived: site?.archived ?? false,
  });
  const [form, setForm] = useState(found);
  const input = (field: 'name' | 'address' | 'lat' | 'lng') => ({
    label: t(field),
    value: form[field],
    error: errorFor(field),
    onChangeText: (text: string) => setForm((before) => ({ ...before, [field]: text })),
  });

  async function store() {
    const [lat, lng] = [typedNumber(form.lat, 'lat'), typedNumber(form.lng, 'lng')];
    if ((lat === null) !== (lng === null))
      throw new Refusal('required', { field: lat === null ? 'lat' : 'lng' });
    const values = { ...form, address: form.address.trim() || null, lat, lng };
    const changed = (Object.keys(form) as (keyof typeof form)[]).filter(
      (field) => !site || form[field] !== found[field],
    );
    const fields = Object.fromEntries(changed.map((field) => [field, values[field]]));
    await save({ entity: 'site', recordId: site?.id ?? newId(), fields });
    onClose();
  }

  return (
    <FormSheet
      title={site?.name ?? t('addSite')}
      edited={form !== found}
      busy={busy}
      error={errorBesides('name', 'address', 'lat', 'lng')}
      onSave={() => run(store)}
      onClose={onClose}
    >
      <TextField {...input('name')} />
      <TextField {...input('address')} />
      <TextField {...input('lat')} keyboardType="numbers-and-punctuation" />
      <TextField {...input('lng')} keyboardType="numbers-and-punctuation" hint={t('positionHint')} />
      <ChoiceChips
        label={t('seveso')}
        options={sevesoStatuses.map((value) => ({ value, label: t(value) }))}
        value={form.seveso}
        onChange={(seveso) => setForm({ ...form, seveso })}
      />
      {site && (
        <Toggle
          label={t('archived')}
          hint={t('archivedHint')}
          value={form.archived}
          onChange={(archived) => setForm({ ...form, archived })}
        />
      )}
    </FormSheet>
  );
}
