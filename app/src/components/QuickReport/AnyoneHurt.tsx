import { yesNoUnknown, type YesNoUnknown } from '@incident/core/records/incident';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/useText';
import { CallFirst } from '../Emergency/CallFirst';
import { ChoiceChips } from '../kit/ChoiceChips';

type Props = {
  value: YesNoUnknown | undefined;
  onChange: (value: YesNoUnknown | undefined) => void;
  /** Whom else to call. Shown under 112 once someone is hurt. */
  children?: ReactNode;
};

export function AnyoneHurt({ value, onChange, children }: Props) {
  const t = useText('report');
  const words = useText('vocabulary');
  return (
    <>
      <ChoiceChips
        label={t('anyoneHurt')}
        options={yesNoUnknown.map((answer) => ({ value: answer, label: words(`yesNoUnknown.${answer}`) }))}
        value={value}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
      {value === 'yes' && (
        <>
          <CallFirst />
          {children}
        </>
      )}
    </>
  );
}
