import type { Card as CardModel, Chart } from '@incident/core/charts/card';
import { legendOf } from '@incident/core/charts/legend';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenReader } from '../../device/useScreenReader';
import { useText } from '../../i18n/useText';
import { space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { RoundButton } from '../kit/RoundButton';
import { BarChart } from './BarChart';
import { useChartTools } from './chartContext';
import { DataTable } from './DataTable';
import { DatumRow } from './DatumRow';
import { HeatMap } from './HeatMap';
import { ImageSheet } from './ImageSheet';
import { Legend } from './Legend';
import { Measured } from './Measured';
import { MethodButton } from './MethodButton';
import { PieChart } from './PieChart';
import { SpokenTable } from './SpokenTable';
import { TimeChart } from './TimeChart';

type Props = {
  card: CardModel;
  /** Chooses what the card shows. */
  control?: ReactNode;
  footer?: ReactNode;
};

function ChartBody({ chart }: { chart: Chart }) {
  const { words } = useChartTools();
  switch (chart.kind) {
    case 'columns':
    case 'control':
    case 'line':
      return (
        <>
          <Legend entries={legendOf(chart, words)} />
          <Measured>{(width) => <TimeChart chart={chart} width={width} />}</Measured>
        </>
      );
    case 'pie':
      return <PieChart chart={chart} />;
    case 'bars':
      return <Measured>{(width) => <BarChart bars={chart.bars} width={width} />}</Measured>;
    case 'risk':
    case 'body':
      return <HeatMap chart={chart} />;
  }
}

export function ChartCard({ card, control, footer }: Props) {
  const { id, title, note, method, chart, table, asides } = card;
  const t = useText('chartScreen');
  const screenReader = useScreenReader();
  const [chosen, choose] = useState<boolean>();
  const [saving, setSaving] = useState(false);
  const asTable = !chart || (chosen ?? screenReader);
  const buttons = (
    <View style={styles.buttons}>
      {method !== undefined && <MethodButton title={title} method={method} />}
      {chart && (
        <RoundButton
          variant="plain"
          icon="image-outline"
          label={t('asImage', { name: title })}
          onPress={() => setSaving(true)}
        />
      )}
      {chart && table && (
        <RoundButton
          variant="plain"
          icon={asTable ? 'bar-chart-outline' : 'list-outline'}
          label={t(asTable ? 'showChart' : 'showTable', { name: title })}
          onPress={() => choose(!asTable)}
        />
      )}
    </View>
  );
  return (
    <Card title={title} trailing={buttons} testID={`chart-${id}`} style={styles.card}>
      {control}
      {note && (
        <AppText variant="caption" color="body">
          {note}
        </AppText>
      )}
      {asTable ? (
        table && <Measured>{(width) => <DataTable table={table} label={title} width={width} />}</Measured>
      ) : (
        <ChartBody chart={chart} />
      )}
      {!asTable && table && <SpokenTable table={table} label={title} />}
      {asides?.map((aside) => (
        <DatumRow key={aside.label} datum={aside} />
      ))}
      {footer}
      {saving && chart && <ImageSheet card={card} chart={chart} onClose={() => setSaving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  buttons: { flexDirection: 'row', margin: -space.md },
});
