import { holdsInjuryData } from '@incident/core/access/redaction';
import { hasEmployerReport } from '@incident/core/investigation/reportGaps';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Toggle } from '../kit/Toggle';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { EmployerReportCard } from './EmployerReportCard';
import { ExportButtons } from './ExportButtons';

export default function ExportTab({ incident }: TabProps) {
  const t = useText('export');
  const language = useLanguage();
  const [injuries, setInjuries] = useState(false);
  const answers = useCaseAnswers(incident);

  return (
    <TabPage>
      <Card title={t('title')}>
        <AppText>{t('contents')}</AppText>
        {holdsInjuryData(answers) && (
          <Toggle label={t('injuries')} hint={t('injuriesHint')} value={injuries} onChange={setInjuries} />
        )}
        <ExportButtons
          incident={incident}
          name="incident"
          labels={{ pdf: t('pdf'), docx: t('docx') }}
          params={{ language, injuries }}
        />
      </Card>
      {hasEmployerReport(answers) && <EmployerReportCard answers={answers} />}
    </TabPage>
  );
}
