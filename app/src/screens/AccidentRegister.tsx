import { hasLegalRules } from '@incident/core/forms/legal/flags';
import { accidentRegister, type RegisterEntry } from '@incident/core/forms/legal/register';
import { useMemo, useState } from 'react';
import { ExportRegisterSheet } from '../components/AccidentRegister/ExportRegisterSheet';
import { RegisterCard } from '../components/AccidentRegister/RegisterCard';
import { AppText } from '../components/kit/AppText';
import { CardList } from '../components/shared/CardList';
import { EmptyState } from '../components/kit/EmptyState';
import { ResultCount } from '../components/kit/ResultCount';
import { RoundButton } from '../components/kit/RoundButton';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/shared/Screen';
import { SelectField } from '../components/kit/SelectField';
import { useToday } from '../hooks/useDates';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useFormLibrary } from '../store/forms';
import { currentRecords, useRecords } from '../store/records';

const renderCard = (entry: RegisterEntry) => <RegisterCard entry={entry} />;

export function AccidentRegister({ route, navigation }: ScreenProps<{ year?: string } | undefined>) {
  const t = useText('accidentRegister');
  const status = useText('formStatus');
  const standard = useText('standard');
  const library = useFormLibrary();
  const today = useToday();
  const injuries = useRecords('injury');
  const incidents = useRecords('incident');
  const [isExporting, setExporting] = useState(false);
  const year = route.params?.year;

  const entries = useMemo(
    () => (incidents.length ? accidentRegister(injuries, currentRecords(), library, today) : []),
    [injuries, incidents, library, today],
  );
  const shown = useMemo(() => entries.filter(({ day }) => day.startsWith(year ?? '')), [entries, year]);
  const years = [...new Set([today, ...entries.map(({ day }) => day)].map((day) => day.slice(0, 4)))];
  const hasRules = hasLegalRules(library.settings.country);

  return (
    <Screen
      title={status('register')}
      width="narrow"
      scroll={false}
      pinned={
        <Row justify="space-between">
          <SelectField
            chip
            label={t('year')}
            placeholder={year ?? t('allYears')}
            options={years.map((value) => ({ value, label: value }))}
            value={year}
            onChange={(picked) => navigation.setParams({ year: picked })}
            onClear={() => navigation.setParams({ year: undefined })}
          />
          <Row>
            <ResultCount count={shown.length} />
            <RoundButton icon="share-outline" label={t('export')} onPress={() => setExporting(true)} />
          </Row>
        </Row>
      }
    >
      <CardList
        records={shown}
        renderCard={renderCard}
        query={year ?? ''}
        header={hasRules ? <AppText variant="caption">{t('explanation')}</AppText> : undefined}
        empty={
          <EmptyState
            icon="book-outline"
            title={t('empty')}
            text={hasRules ? t('emptyHint') : standard('noRules')}
          />
        }
      />
      {isExporting && (
        <ExportRegisterSheet year={year} count={shown.length} onClose={() => setExporting(false)} />
      )}
    </Screen>
  );
}
