import { useText } from '../../i18n/useText';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';

type Props = {
  name: string;
  retired: boolean | undefined;
  /** Answers may refer to it, so it can be retired but not removed. */
  inUse: boolean;
  isFirst: boolean;
  isLast: boolean;
  onMove: (by: -1 | 1) => void;
  onRetire: (retired: boolean) => void;
  onRemove: () => void;
};

/** Orders and retires a section, a question or an option. */
export function ItemActions({ name, retired, inUse, isFirst, isLast, onMove, onRetire, onRemove }: Props) {
  const t = useText('formEditor');
  const action = t(retired ? 'restore' : inUse ? 'retire' : 'remove');
  return (
    <Row wrap justify="space-between">
      <Row>
        <RoundButton
          icon="arrow-up"
          label={t('up', { name })}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <RoundButton
          icon="arrow-down"
          label={t('down', { name })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </Row>
      <PillButton
        variant={retired ? 'text' : 'dangerText'}
        label={action}
        accessibilityLabel={`${action}: ${name}`}
        onPress={retired || inUse ? () => onRetire(!retired) : onRemove}
      />
    </Row>
  );
}
