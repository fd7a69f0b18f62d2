import { AppText } from '../kit/AppText';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';

type Props = { question: string; label: string; onPress: () => void };

export function OtherWay({ question, label, onPress }: Props) {
  return (
    <Row wrap gap="none" justify="center">
      <AppText>{question}</AppText>
      <PillButton variant="text" label={label} onPress={onPress} />
    </Row>
  );
}
