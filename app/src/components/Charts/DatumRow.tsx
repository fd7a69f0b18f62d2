import type { Datum } from '@incident/core/charts/card';
import { colors } from '../../theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Row } from '../kit/Row';
import { useChartTools } from './chartContext';

type Props = { datum: Datum; beforeOpening?: () => void };

export function DatumRow({ datum: { label, count, drill }, beforeOpening }: Props) {
  const { words, open } = useChartTools();
  const show = () => {
    beforeOpening?.();
    open(drill);
  };
  return (
    <ListRow
      title={label}
      onPress={count > 0 ? show : undefined}
      trailing={
        <Row gap="xs">
          <AppText variant="strong">{words.number(count)}</AppText>
          <Icon name="chevron-forward" color={count > 0 ? colors.muted : colors.transparent} />
        </Row>
      }
    />
  );
}
