import { analysisMethods } from '@incident/core/records/analysis';
import { EditAnalysis } from '../components/Analysis/EditAnalysis';
import { MissingRecord } from '../components/shared/MissingRecord';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useRecord } from '../store/records';

export function AnalysisEditor({ route }: ScreenProps<{ incidentId: string; id?: string; method?: string }>) {
  const { id, incidentId } = route.params;
  const method = analysisMethods.find((name) => name === route.params.method);
  const t = useText('incidentDetail');
  const incident = useRecord('incident', incidentId);
  const analysis = useRecord('analysis', id);
  if (!incident || (id && !analysis)) return <MissingRecord title={t('analysis')} />;
  return <EditAnalysis key={id ?? incidentId} incidentId={incidentId} analysis={analysis} method={method} />;
}
