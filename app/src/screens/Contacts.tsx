import type { Contact } from '@incident/core/records/contact';
import { useState } from 'react';
import { ContactSheet } from '../components/Emergency/ContactSheet';
import { useContactGroups } from '../components/Emergency/useContactGroups';
import { useContactTitle } from '../components/Emergency/useContactTitle';
import { Card } from '../components/kit/Card';
import { confirm } from '../components/kit/confirm';
import { EmptyState } from '../components/kit/EmptyState';
import { ListRow } from '../components/kit/ListRow';
import { Notice } from '../components/kit/Notice';
import { PillButton } from '../components/kit/PillButton';
import { RoundButton } from '../components/kit/RoundButton';
import { Row } from '../components/kit/Row';
import { Stack } from '../components/kit/Stack';
import { LostValues } from '../components/shared/LostValues';
import { Screen } from '../components/shared/Screen';
import { useAttempt } from '../hooks/useAttempt';
import { useText } from '../i18n/useText';
import { save } from '../store/records';

/** Where an admin keeps the emergency contacts. */
export function Contacts() {
  const t = useText('contacts');
  const titleOf = useContactTitle();
  const groups = useContactGroups({ archived: true });
  const { run, error } = useAttempt();
  const [editing, setEditing] = useState<{ contact?: Contact }>();

  async function remove(contact: Contact) {
    const question = { title: t('removeQuestion', { who: titleOf(contact) }), confirmLabel: t('remove') };
    if (await confirm({ ...question, danger: true }))
      await run(() => save({ entity: 'contact', recordId: contact.id, op: 'delete' }));
  }

  return (
    <Screen
      title={t('title')}
      width="narrow"
      pinned={error && <Notice tone="danger" text={error} />}
      footer={<PillButton icon="add" label={t('add')} onPress={() => setEditing({})} />}
    >
      {groups.length === 0 && <EmptyState icon="call-outline" title={t('none')} text={t('purpose')} />}
      {groups.map(({ key, title, contacts }) => (
        <Card key={key} title={title} gap="xs">
          {contacts.map((contact) => (
            <Stack key={contact.id} gap="xs">
              <Row>
                <Stack grow>
                  <ListRow
                    title={titleOf(contact)}
                    subtitle={contact.phone}
                    onPress={() => setEditing({ contact })}
                  />
                </Stack>
                <RoundButton
                  variant="plain"
                  icon="trash-outline"
                  label={t('removeOne', { who: titleOf(contact) })}
                  onPress={() => remove(contact)}
                />
              </Row>
              <LostValues entity="contact" record={contact} />
            </Stack>
          ))}
        </Card>
      ))}
      {editing && <ContactSheet contact={editing.contact} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
