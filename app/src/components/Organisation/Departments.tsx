import { fold } from '@incident/core/text/fold';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useOrganisation } from '../../store/records';
import { Card } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { TextField } from '../kit/TextField';

export function Departments() {
  const t = useText('organisation');
  const { id, departments } = useOrganisation();
  const { run, error } = useAttempt();
  const [typed, setTyped] = useState('');
  const target = { entity: 'organisation', recordId: id } as const;

  const listed = departments.find((name) => fold(name) === fold(typed));

  async function add(): Promise<void> {
    if (listed) return;
    if (await run(() => save({ ...target, add: { departments: [typed] } }))) setTyped('');
  }

  return (
    <Card title={t('departments')}>
      {departments.length > 0 && (
        <Row wrap>
          {departments.map((name) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={t('removeDepartment', { name })}
              trailingIcon="close"
              onPress={() => run(() => save({ ...target, remove: { departments: [name] } }))}
            />
          ))}
        </Row>
      )}
      <TextField
        label={t('newDepartment')}
        hint={listed ? t('departmentListed', { name: listed }) : t('departmentsHint')}
        error={error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        submitBehavior="submit"
        trailing={<RoundButton variant="plain" icon="add" label={t('addDepartment')} onPress={add} />}
      />
    </Card>
  );
}
