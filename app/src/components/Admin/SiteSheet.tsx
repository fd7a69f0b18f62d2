import { Refusal } from '@incident/core/problems';
import { sevesoStatuses, type Site } from '@incident/core/records/site';
import { latitude, longitude } from '@incident/core/records/values';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordInput } from '../../hooks/useRecordInput';
import { useSmallNumber } from '../../hooks/useSmallNumber';
import { useText } from '../../i18n/useText';
import { save, useRecord } from '../../store/records';
import { discardTyped } from '../../store/typing';
import { ChoiceChips } from '../kit/ChoiceChips';
import { DeleteSite } from './DeleteSite';
import { EditorSheet } from '../kit/EditorSheet';
import { SiteNameFields } from '../Names/SiteNameFields';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { TextField } from '../kit/TextField';
import { Toggle } from '../kit/Toggle';
import { TypedField } from '../shared/typing/TypedField';
import { StandHere } from './StandHere';

export function SiteSheet({ site: opened, onClose }: { site?: Site; onClose: () => void }) {
  const t = useText('admin');
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const site = useRecord('site', opened?.id) ?? opened;
  const editor = useRecordInput('site', site, { name: '', seveso: 'no', archived: false });
  const { values, set } = editor;
  const degrees = (field: 'lat' | 'lng') => ({
    name: `${editor.name}/${field}`,
    value: values[field],
    schema: field === 'lat' ? latitude : longitude,
    onValue: (value: number | undefined) => set({ [field]: value }),
  });
  const typed = { lat: useSmallNumber(degrees('lat')), lng: useSmallNumber(degrees('lng')) };
  const field = (name: 'name' | 'address' | 'lat' | 'lng') => ({ label: t(name), error: errorFor(name) });

  function close() {
    editor.end();
    onClose();
  }

  async function store() {
    if ((values.lat === undefined) !== (values.lng === undefined))
      throw new Refusal('required', { field: values.lat === undefined ? 'lat' : 'lng' });
    await save(editor.edit());
    close();
  }
  const submit = useAfterTyping(editor.name, () => run(store));

  return (
    <EditorSheet
      title={site?.name ?? t('addSite')}
      edited={editor.isUnsaved}
      busy={busy}
      error={errorBesides('name', 'address', 'lat', 'lng')}
      onSave={submit}
      onClose={close}
    >
      <RestoredNotice editor={editor} />
      <TextField {...field('name')} value={values.name} onChangeText={(name) => set({ name })} />
      <TextField
        {...field('address')}
        value={values.address ?? ''}
        onChangeText={(address) => set({ address: address || undefined })}
      />
      <StandHere
        onFound={(position) => {
          for (const name of ['lat', 'lng']) discardTyped(`${editor.name}/${name}`);
          set(position);
        }}
      />
      <TypedField {...field('lat')} typed={typed.lat} keyboardType="numbers-and-punctuation" />
      <TypedField
        {...field('lng')}
        typed={typed.lng}
        keyboardType="numbers-and-punctuation"
        hint={t('positionHint')}
      />
      <ChoiceChips
        label={t('seveso')}
        options={sevesoStatuses.map((value) => ({ value, label: t(value) }))}
        value={values.seveso ?? 'no'}
        onChange={(seveso) => set({ seveso })}
      />
      <SiteNameFields values={values} onChange={set} />
      {site && (
        <Toggle
          label={t('archived')}
          hint={t('archivedHint')}
          value={values.archived ?? false}
          onChange={(archived) => set({ archived })}
        />
      )}
      {site && <DeleteSite site={site} onDeleted={close} />}
    </EditorSheet>
  );
}
