import { contactRoles, type Contact } from '@incident/core/records/contact';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordInput } from '../../hooks/useRecordInput';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useText } from '../../i18n/useText';
import { save, useRecord } from '../../store/records';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';
import { SelectField } from '../kit/SelectField';
import { RestoredNotice } from '../shared/typing/RestoredNotice';

export function ContactSheet({ contact: opened, onClose }: { contact?: Contact; onClose: () => void }) {
  const t = useText('emergency');
  const field = useText('fields');
  const admin = useText('contacts');
  const { run, busy, errorFor, errorBesides } = useAttempt();
  const contact = useRecord('contact', opened?.id) ?? opened;
  const editor = useRecordInput('contact', contact, { role: 'first_aider' });
  const { values, set } = editor;
  const sites = useSiteOptions(values.siteId);

  function close() {
    editor.end();
    onClose();
  }

  return (
    <EditorSheet
      title={admin(contact ? 'edit' : 'add')}
      edited={editor.isUnsaved}
      busy={busy}
      error={errorBesides('name', 'phone')}
      onSave={() => run(() => save(editor.edit()).then(close))}
      onClose={close}
    >
      <RestoredNotice editor={editor} />
      <ChoiceChips
        label={field('role')}
        options={contactRoles.map((value) => ({ value, label: t(value) }))}
        value={values.role}
        onChange={(role) => set({ role })}
      />
      <TextField
        label={values.role === 'other' ? field('name') : admin('optionalName')}
        error={errorFor('name')}
        value={values.name ?? ''}
        onChangeText={(name) => set({ name: name || undefined })}
      />
      <TextField
        label={field('phone')}
        hint={admin('phoneHint')}
        error={errorFor('phone')}
        inputMode="tel"
        value={values.phone ?? ''}
        onChangeText={(phone) => set({ phone })}
      />
      {sites.length > 0 && (
        <SelectField
          label={field('siteId')}
          placeholder={admin('everywhere')}
          options={sites}
          value={values.siteId}
          onChange={(siteId) => set({ siteId })}
          onClear={() => set({ siteId: undefined })}
        />
      )}
    </EditorSheet>
  );
}
