import { describeValue } from '@incident/core/forms/describe';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { Chip } from '../kit/Chip';
import { Field } from '../kit/Field';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { codesOf, type ControlProps } from './control';
import { IncidentPicker } from './IncidentPicker';
import { useWording } from './useWording';

export function LinksAnswer({ question, value, onAnswer, label, hint, error }: ControlProps) {
  const t = useText('standard');
  const wording = useWording();
  const navigation = useNavigation();
  const ownId = (useRoute().params as { id?: string } | undefined)?.id;
  const [picking, setPicking] = useState(false);
  const ids = codesOf(value);

  return (
    <Field {...{ label, hint, error }}>
      {ids.map((id) => {
        const name = describeValue(question, id, wording);
        return (
          <Row key={id} gap="none">
            <Row style={{ flexShrink: 1 }}>
              <Chip
                label={name}
                icon="link-outline"
                onPress={() => navigation.navigate('IncidentDetail', { id })}
              />
            </Row>
            <RoundButton
              variant="plain"
              icon="close"
              label={t('unlink', { name })}
              onPress={() => onAnswer(ids.filter((other) => other !== id))}
            />
          </Row>
        );
      })}
      <Row>
        <Chip label={t('linkIncident')} icon="add" onPress={() => setPicking(true)} />
      </Row>
      {picking && (
        <IncidentPicker
          except={[...ids, ownId]}
          onPick={(id) => onAnswer([...ids, id])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
