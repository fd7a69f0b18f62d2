import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';

type Props = { text: string; copied?: string; copyLabel: string; testID: string };

/** Shown whole, to type over or write down, which a field of one line would not do. */
export function Secrets({ text, copied = text, copyLabel, testID }: Props) {
  const common = useText('common');
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Row align="flex-start" style={{ alignSelf: 'stretch' }}>
      <AppText variant="strong" selectable grow testID={testID}>
        {text}
      </AppText>
      <RoundButton
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? common('copied') : copyLabel}
        onPress={async () => setIsCopied(await setStringAsync(copied))}
      />
    </Row>
  );
}
