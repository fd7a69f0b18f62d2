import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { isInspectoratesOwn, reportGaps, type GapPlace } from '@incident/core/investigation/reportGaps';
import { can } from '@incident/core/rules/permissions';
import { languages, locales, type Language } from '@incident/core/text/languages';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useOrganisation, useMe } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';
import { ExportButtons } from './ExportButtons';

/** The werkgeversrapportage, with what it still lacks. Each line leads to where that is filled in. */
export function EmployerReportCard({ answers }: { answers: CaseAnswers }) {
  const t = useText('export');
  const tabName = useText('incidentDetail');
  const navigation = useNavigation();
  const isAdmin = can(useMe(), 'administer');
  const gaps = reportGaps(answers, useOrganisation(), useLanguage());
  const [language, setLanguage] = useState<Language>('nl');
  const { incident } = answers.file;

  function wayTo(place: GapPlace) {
    if (place !== 'organisation') {
      const onPress = () => navigation.navigate('IncidentDetail', { id: incident.id, tab: place });
      return { subtitle: t('onTab', { name: tabName(place) }), onPress };
    }
    return isAdmin
      ? { subtitle: t('inSettings'), onPress: () => navigation.navigate('OrganisationSettings') }
      : { subtitle: t('askAdmin') };
  }

  return (
    <Card title={t('employerReport')}>
      <AppText>{t('employerContents')}</AppText>
      {isInspectoratesOwn(answers) && <Notice tone="info" text={t('inspectoratesOwn')} />}
      {gaps.length > 0 ? (
        <Stack gap="xs">
          <Notice tone="warning" title={t('gaps', { count: gaps.length })} text={t('gapsHint')} />
          {gaps.map(({ place, text }, index) => (
            <ListRow key={index} testID="report-gap" title={text} {...wayTo(place)} />
          ))}
        </Stack>
      ) : (
        <Notice tone="success" title={t('noGaps')} text={t('noGapsHint')} />
      )}
      <ChoiceChips
        label={t('language')}
        options={languages.map((value) => ({ value, label: locales[value].name }))}
        value={language}
        onChange={setLanguage}
      />
      <ExportButtons
        incident={incident}
        name="werkgeversrapportage"
        labels={{ pdf: t('employerPdf'), docx: t('employerDocx') }}
        params={{ language, layout: 'inspectorate' }}
      />
      <AppText variant="caption">{t('noApproval')}</AppText>
    </Card>
  );
}
