import type { Tile } from '@incident/core/charts/tiles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { Touchable } from '../kit/Touchable';
import { useChartTools } from './chartContext';
import { DatumRow } from './DatumRow';

type Props = { tile: Tile };

export function KpiTile({ tile: { id, title, value, base, formula, previous, target, parts } }: Props) {
  const t = useText('chartScreen');
  const tiles = useText('tiles');
  const { open } = useChartTools();
  const [explaining, setExplaining] = useState(false);
  const explain = () => setExplaining(true);
  const close = () => setExplaining(false);
  const [main] = parts;
  return (
    <View style={styles.frame}>
      <Card
        gap="none"
        testID={`tile-${id}`}
        style={styles.tile}
        onPress={main.count > 0 ? () => open(main.drill) : explain}
      >
        <AppText variant="small">{title}</AppText>
        <AppText variant="figure" style={styles.value}>
          {value}
        </AppText>
        <AppText variant="caption" color="body">
          {base}
        </AppText>
        <AppText variant="caption">{tiles('previous', { value: previous.value })}</AppText>
        {target && (
          <AppText variant="small" color={target.met ? 'success' : 'danger'} style={styles.target}>
            {target.text}
          </AppText>
        )}
      </Card>
      <Touchable aria-label={t('explain', { name: title })} onPress={explain} style={styles.info}>
        <Icon name="information-circle-outline" color={colors.muted} />
      </Touchable>
      {explaining && (
        <Sheet title={`${title}: ${value}`} onClose={close}>
          <AppText>{formula}</AppText>
          <View>
            {parts.map((part) => (
              <DatumRow key={part.label} datum={part} beforeOpening={close} />
            ))}
            <ListRow
              title={t('previousPeriod')}
              subtitle={previous.period}
              trailing={<AppText variant="strong">{previous.value}</AppText>}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  tile: { flexGrow: 1, padding: space.md },
  value: { marginRight: space.xl },
  target: { marginTop: space.xs },
  info: {
    position: 'absolute',
    top: space.lg + space.xs,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
