import { hasLegalRules } from '@incident/core/forms/legal/flags';
import { industryLabels, standardProfileLabels } from '@incident/core/text/vocabulary';
import { useMemo } from 'react';
import { RequireTwoFactorCard } from '../components/Admin/RequireTwoFactorCard';
import { Card } from '../components/kit/Card';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { ListRow } from '../components/kit/ListRow';
import { Notice } from '../components/kit/Notice';
import { Departments } from '../components/Organisation/Departments';
import { Letterhead } from '../components/Organisation/Letterhead';
import { countryOptions, timeZoneOptions } from '../components/Organisation/places';
import { Screen } from '../components/shared/Screen';
import { SelectField } from '../components/kit/SelectField';
import { Toggle } from '../components/kit/Toggle';
import { TypedField } from '../components/shared/typing/TypedField';
import { useAttempt } from '../hooks/useAttempt';
import { useTypedValue } from '../hooks/useTypedValue';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { save, useOrganisation, useRecords } from '../store/records';

export function OrganisationSettings({ navigation }: ScreenProps) {
  const t = useText('organisation');
  const standard = useText('standard');
  const { language, options } = useFormat();
  const organisation = useOrganisation();
  const { id, standardProfile, country, timeZone } = organisation;
  const hasCustomForm = useRecords('form').length > 0;
  const choice = useAttempt();
  const countries = useMemo(() => countryOptions(language), [language]);
  const timeZones = useMemo(() => timeZoneOptions(timeZone), [timeZone]);

  const change = (fields: Record<string, unknown>) => save({ entity: 'organisation', recordId: id, fields });
  const set = (fields: Record<string, unknown>) => choice.run(() => change(fields));
  const typedName = useTypedValue({
    name: 'organisation/name',
    shown: organisation.name,
    read: (text) => ({ value: text }),
    onValue: (name) => change({ name }),
  });

  return (
    <Screen
      title={t('title')}
      width="narrow"
      pinned={choice.error && <Notice tone="danger" text={choice.error} />}
    >
      <Card title={t('form')} gap="lg">
        <ChoiceChips
          label={t('profile')}
          hint={standardProfile === 'custom' && !hasCustomForm ? t('noCustomForm') : undefined}
          options={options(standardProfileLabels)}
          value={standardProfile}
          onChange={(picked) => set({ standardProfile: picked })}
        />
        <ChoiceChips
          label={t('industry')}
          hint={t('switchHint')}
          options={options(industryLabels)}
          value={organisation.industry}
          onChange={(industry) => set({ industry })}
        />
        <Toggle
          label={t('injuryDetails')}
          hint={t('injuryDetailsHint')}
          value={organisation.injuryDetails !== false}
          onChange={(injuryDetails) => set({ injuryDetails })}
        />
        <ListRow
          icon="create-outline"
          title={t('editCustom')}
          onPress={() => navigation.navigate('FormEditor')}
        />
      </Card>
      <Card title={t('organisation')} gap="lg">
        <TypedField label={t('name')} typed={typedName} />
        <SelectField
          label={t('country')}
          hint={hasLegalRules(country) ? t('hasRules') : standard('noRules')}
          options={countries}
          value={country}
          onChange={(picked) => set({ country: picked })}
        />
        <SelectField
          label={t('timeZone')}
          hint={t('timeZoneHint')}
          options={timeZones}
          value={timeZone}
          onChange={(picked) => set({ timeZone: picked })}
        />
      </Card>
      <Letterhead />
      <RequireTwoFactorCard />
      <Departments />
    </Screen>
  );
}
