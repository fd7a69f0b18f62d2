import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { TextField } from '../kit/TextField';
import { toastDelivery } from '../shared/toastDelivery';

export function NameCard() {
  const t = useText('myAccount');
  const account = useText('account');
  const common = useText('common');
  const me = useMe();
  const [typed, setTyped] = useState<string>();
  const { run, error } = useAttempt();
  const name = typed ?? me.name;

  const submit = () =>
    run(async () => {
      await save({ entity: 'member', recordId: me.uid, fields: { name } });
      setTyped(undefined);
      void toastDelivery(common('saved'), me.uid);
    });

  return (
    <Card>
      <ListRow icon="mail-outline" title={account('email')} subtitle={me.email} />
      <TextField
        label={account('name')}
        value={name}
        onChangeText={setTyped}
        error={error}
        autoComplete="name"
        onSubmitEditing={submit}
      />
      <PillButton variant="secondary" label={t('saveName')} onPress={submit} />
    </Card>
  );
}
