import type { ReportInput } from '@incident/core/report/input';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { discardReport, useUnfinishedReports } from '../../store/unfinishedReports';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { PostEdit, useIsStranded } from './stranded';
import { confirmDiscard } from './confirmDiscard';

/** Offers the reports that were left, or cut short by a closed app. */
export function UnfinishedReports() {
  return useUnfinishedReports().map((report) => <UnfinishedReport key={report.incidentId} report={report} />);
}

function UnfinishedReport({ report }: { report: ReportInput }) {
  const t = useText('report');
  const format = useFormat();
  const navigation = useNavigation();
  const isStranded = useIsStranded(report);
  const { incidentId, original, values } = report;
  const photos = values.photoPaths.length > 0 && t('photos', { count: values.photoPaths.length });
  return (
    <Card gap="sm" testID="unfinished-report">
      <Row>
        <Badge tone="warning" icon="create-outline" label={t(original ? 'unfinishedEdit' : 'unfinished')} />
      </Row>
      <AppText variant="strong" numberOfLines={2}>
        {values.title.trim() || values.description.trim() || t('untitled')}
      </AppText>
      <AppText variant="caption">
        {[format.date(values.occurredAt, 'dateTime'), photos, t('onlyHere')].filter(Boolean).join(' · ')}
      </AppText>
      {isStranded && <PostEdit report={report} onPosted={() => discardReport(incidentId)} />}
      <Row wrap>
        <PillButton
          variant="secondary"
          label={t('discard')}
          onPress={() => void confirmDiscard(report)}
          style={styles.button}
        />
        {!isStranded && (
          <PillButton
            label={t('continue')}
            onPress={() =>
              navigation.navigate('QuickReport', original ? { incidentId } : { unfinished: incidentId })
            }
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
