import { useState } from 'react';
import type { useAttempt } from '../../hooks/useAttempt';
import { CodeField } from '../Account/CodeField';

type Props = {
  attempt: ReturnType<typeof useAttempt>;
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
};

/** Appears once the server has accepted the password and asks for a code. */
export function CodePrompt({ attempt, value, onChange, onSubmit }: Props) {
  const isAskedNow = attempt.problem?.code === 'code_required';
  // Being asked is no mistake. Sending the form again without a code is.
  const [firstAsked, setFirstAsked] = useState<object>();
  if (isAskedNow && !firstAsked) setFirstAsked(attempt.problem);
  if (!firstAsked) return null;
  return (
    <CodeField
      orRecovery
      autoFocus
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      error={attempt.problem === firstAsked ? undefined : attempt.errorFor('code')}
    />
  );
}
