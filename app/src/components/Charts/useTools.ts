import { wordingFor } from '@incident/core/charts/wording';
import { drillTargets, writeDrill, type Drill } from '@incident/core/kpis/drill';
import type { Facts } from '@incident/core/kpis/facts';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import type { ChartTools } from './chartContext';

const lists = {
  incident: 'Incidents',
  action: 'Actions',
  observation: 'Observations',
  injury: 'Injuries',
} as const;

export function useTools({ sites, library }: Facts): ChartTools {
  const navigation = useNavigation();
  const language = useLanguage();
  return useMemo(
    () => ({
      words: wordingFor({ sites, library }, language),
      open: (drill: Drill) =>
        navigation.navigate(lists[drillTargets[drill.of]], { drill: writeDrill(drill) }),
    }),
    [sites, library, language, navigation],
  );
}
