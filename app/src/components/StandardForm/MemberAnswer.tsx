import { describeValue } from '@incident/core/forms/describe';
import { useState } from 'react';
import { useMemberOptions } from '../../hooks/useMembers';
import { useText } from '../../i18n/useText';
import { discardTyped, endTyping } from '../../store/typing';
import { OptionSheet } from '../kit/OptionSheet';
import { RoundButton } from '../kit/RoundButton';
import { SelectField } from '../kit/SelectField';
import { textOf, type ControlProps } from './control';
import { TypedAnswer } from './TypedAnswer';
import { useWording } from './useWording';

/** A member; for a `person` question also a typed name, since a supervisor may have no account. */
export function MemberAnswer(props: ControlProps) {
  const { question, value, onAnswer, label, hint, error } = props;
  const t = useText('standard');
  const wording = useWording();
  const [picking, setPicking] = useState(false);
  const uid = textOf(value);
  const members = useMemberOptions(uid);
  const name = uid && describeValue(question, uid, wording);

  if (question.type === 'member') {
    return (
      <SelectField
        {...{ label, hint, error }}
        options={members}
        value={uid}
        placeholder={name}
        onChange={onAnswer}
        onClear={() => onAnswer(null)}
      />
    );
  }
  return (
    <>
      <TypedAnswer
        {...props}
        value={name}
        trailing={
          <RoundButton
            variant="plain"
            icon="people-outline"
            label={t('pickMember', { label })}
            onPress={() => endTyping().then(() => setPicking(true))}
          />
        }
      />
      {picking && (
        <OptionSheet
          title={label}
          options={members}
          value={uid}
          onChange={(picked) => {
            discardTyped(props.name);
            void onAnswer(picked);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
