import type { CardInput } from '@incident/core/charts/card';
import { whatChanged, whatNeedsDoing, type Finding } from '@incident/core/charts/findings';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { colors, space, touchRow } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import { useChartTools } from './chartContext';
import { findingIcons } from './findingIcons';
import { Grid } from './Grid';
import { MethodButton } from './MethodButton';

type ListProps = { findings: readonly Finding[]; color: string };

function FindingList({ findings, color }: ListProps) {
  const { open } = useChartTools();
  return findings.map(({ kind, text, drill }) => (
    <Touchable key={text} testID={`finding-${kind}`} onPress={() => open(drill)} style={styles.finding}>
      <Icon name={findingIcons[kind]} color={kind === 'unaddressed' ? colors.danger : color} />
      <AppText variant="label" color={kind === 'comparison' ? 'body' : 'heading'} grow>
        {text}
      </AppText>
      <Icon name="chevron-forward" color={colors.muted} />
    </Touchable>
  ));
}

/** What the page leads with. */
export function Findings({ input }: { input: CardInput }) {
  const t = useText('insights');
  const wide = useWide();
  const { facts, figures } = input;
  const [changed, toDo] = [whatChanged(input), whatNeedsDoing(input)];
  const title = t(facts.ownReports ? 'ownOutcome' : 'changed');
  const method = !facts.ownReports && (
    <View style={styles.method}>
      <MethodButton title={title} method={t('method')} />
    </View>
  );
  return (
    <Grid
      weights={wide ? [1, 1] : [1]}
      items={[
        (changed.length > 0 || figures.incidents > 0) && (
          <Card key="changed" title={title} trailing={method} gap="xs" style={styles.card}>
            <FindingList findings={changed} color={colors.primary} />
            {changed.length === 0 && <AppText>{t('nothing')}</AppText>}
          </Card>
        ),
        toDo.length > 0 && (
          <Card key="toDo" title={t('toDo')} gap="xs" style={styles.card}>
            <FindingList findings={toDo} color={colors.warning} />
          </Card>
        ),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: space.md },
  finding: { ...touchRow, paddingVertical: space.xs },
  method: { margin: -space.md },
});
