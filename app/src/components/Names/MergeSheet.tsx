import type { NameInUse } from '@incident/core/forms/names';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { SelectField } from '../kit/SelectField';
import { Sheet } from '../kit/Sheet';

type Props = {
  from: NameInUse;
  names: readonly NameInUse[];
  onMerge: (into: string) => Promise<void>;
  onClose: () => void;
};

export function MergeSheet({ from, names, onMerge, onClose }: Props) {
  const t = useText('names');
  const { run, busy, error } = useAttempt();
  const [into, setInto] = useState<string>();
  const options = names.flatMap(({ name }) => (name === from.name ? [] : { value: name, label: name }));
  const merge = () => into && run(() => onMerge(into).then(onClose));
  return (
    <Sheet
      title={from.name}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" text={error} />}
          <PillButton label={t('merge')} busy={busy} disabled={!into} onPress={merge} />
        </>
      }
    >
      <SelectField label={t('sameAs')} options={options} value={into} onChange={setInto} />
      {into && <AppText>{t('effect', { from: from.name, into })}</AppText>}
    </Sheet>
  );
}
