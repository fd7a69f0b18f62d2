import type { CardInput } from '@incident/core/charts/card';
import { headlineTiles, injuryFrequencyTile } from '@incident/core/charts/tiles';
import { memo } from 'react';
import { useLargeText } from '../../hooks/useLargeText';
import { useRoomy, useWide } from '../../hooks/useWide';
import { Findings } from './Findings';
import { Grid } from './Grid';
import { KpiTile } from './KpiTile';

/** What the screen leads with: what changed, what needs doing, and the tiles. */
export const Dashboard = memo(function Dashboard({ input }: { input: CardInput }) {
  const wide = useWide();
  const roomy = useRoomy();
  const narrow = useLargeText() ? [1] : [1, 1];
  const { facts } = input;
  if (facts.incidents.length + facts.actions.length === 0) return null;
  const tiles = [...headlineTiles(input), ...(facts.hours.length > 0 ? [injuryFrequencyTile(input)] : [])];
  const inOneRow = roomy || (wide && tiles.length <= 4);
  return (
    <>
      <Findings input={input} />
      <Grid
        weights={inOneRow ? tiles.map(() => 1) : wide ? [1, 1, 1] : narrow}
        items={tiles.map((tile) => (
          <KpiTile key={tile.id} tile={tile} />
        ))}
      />
    </>
  );
});
