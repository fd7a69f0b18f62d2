import type { YesNoUnknown } from '@incident/core/records/incident';
import { yesNoUnknownLabels } from '@incident/core/text/vocabulary';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/useFormat';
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
  const format = useFormat();
  return (
    <>
      <ChoiceChips
        label={t('anyoneHurt')}
        options={format.options(yesNoUnknownLabels)}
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
