import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { RoundButton } from '../kit/RoundButton';
import { Sheet } from '../kit/Sheet';

type Props = { title: string; method: string };

export function MethodButton({ title, method }: Props) {
  const t = useText('chartScreen');
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        variant="plain"
        icon="information-circle-outline"
        label={t('explain', { name: title })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <AppText>{method}</AppText>
        </Sheet>
      )}
    </>
  );
}
