import { CASE_CLASS_OPTIONS } from '@incident/core/forms/content/injury';
import { compareCodes } from '@incident/core/text/order';
import { personTitle } from '@incident/core/forms/people';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { CardList } from '../components/shared/CardList';
import { useDrillDown } from '../components/Charts/useDrillDown';
import { EmptyState } from '../components/kit/EmptyState';
import { incidentName } from '../components/shared/incidentName';
import { ListRow } from '../components/kit/ListRow';
import { Screen } from '../components/shared/Screen';
import { useDates } from '../hooks/useDates';
import { useFormat } from '../i18n/useFormat';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useFacts } from '../store/facts';
import { space } from '../theme';

/** The people behind an injury rate, one row each: an incident can have hurt several. */
export function Injuries({ route, navigation }: ScreenProps<{ drill?: string } | undefined>) {
  const t = useText('chartScreen');
  const { phrase, language } = useFormat();
  const dates = useDates();
  const selection = useDrillDown(route.params?.drill);
  const rows = useFacts()
    .incidents.flatMap(({ injuries, day, answers }) =>
      injuries.flatMap((injury) =>
        answers && (!route.params?.drill || selection?.ids.has(injury.id))
          ? {
              id: injury.id,
              injury,
              day,
              person: answers.people.find((found) => found.injury.id === injury.id),
              incident: answers.file.incident,
            }
          : [],
      ),
    )
    .sort((a, b) => compareCodes(b.day, a.day));

  return (
    <Screen title={t('injured', { count: rows.length })} width="narrow" scroll={false}>
      {selection && <AppText>{selection.label}</AppText>}
      <CardList
        records={rows}
        query={route.params?.drill ?? ''}
        empty={<EmptyState icon="medkit-outline" title={t('nobody')} />}
        renderCard={({ injury, day, person, incident }) => {
          const caseClass = CASE_CLASS_OPTIONS.find(({ code }) => code === injury.caseClass);
          const details = [
            person && personTitle(person, language),
            dates.date(day),
            caseClass && phrase(caseClass.label),
            injury.workDaysLost > 0 && t('daysLost', { count: injury.workDaysLost }),
          ];
          return (
            <Card style={styles.card}>
              <ListRow
                testID="injured-person"
                title={incidentName(incident.number, incident.title)}
                subtitle={details.filter(Boolean).join(' · ')}
                onPress={() => navigation.navigate('IncidentDetail', { id: incident.id, tab: 'standard' })}
              />
            </Card>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
