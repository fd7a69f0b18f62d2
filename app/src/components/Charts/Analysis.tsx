import {
  actionAgeCard,
  answerCard,
  bodyCard,
  observationCard,
  riskCard,
  rootCauseCard,
  siteCard,
} from '@incident/core/charts/breakdownCards';
import type { Card, CardInput } from '@incident/core/charts/card';
import { auditCard, rateCard } from '@incident/core/charts/rateCards';
import { injuryFrequencyTile } from '@incident/core/charts/tiles';
import { controlCard } from '@incident/core/charts/trendCards';
import { labelIn } from '@incident/core/forms/definition';
import { firstQuestion, offeredQuestions } from '@incident/core/kpis/questions';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { SelectField } from '../kit/SelectField';
import { Stack } from '../kit/Stack';
import { ChartCard } from './ChartCard';
import { KpiTile } from './KpiTile';

const show = (card: Card | undefined) => card && <ChartCard key={card.id} card={card} />;

/** About equally long when every card has data. */
const wideColumns = [
  ['control', 'sites', 'risk', 'body', 'actionAge', 'rates'],
  ['rootCauses', 'answers', 'observations', 'audit'],
] as const;

type Props = { input: CardInput; showsRates: boolean };

/** The cards below the main charts. One without data is left out. */
export const Analysis = memo(function Analysis({ input, showsRates }: Props) {
  const t = useText('chartScreen');
  const navigation = useNavigation();
  const wide = useWide();
  const [chosen, choose] = useState<string>();
  const { facts, figures, words } = input;
  const questions = offeredQuestions(facts).map(({ id, question, ofInjury }) => {
    const label = labelIn(question.label, words.language);
    return { value: id, label: ofInjury ? t('ofInjury', { label }) : label };
  });
  const question = chosen ?? firstQuestion(facts, input.filter);

  const answers = question !== undefined && figures.incidents > 0 && (
    <ChartCard
      key="answers"
      card={answerCard(input, question)}
      control={
        <SelectField hideLabel label={t('question')} options={questions} value={question} onChange={choose} />
      }
    />
  );
  const hasRates = facts.hours.length > 0 || Object.values(figures.rates.cases).some(Boolean);
  const rates = showsRates && (hasRates || facts.incidents.length > 0) && (
    <ChartCard
      key="rates"
      card={
        hasRates ? rateCard(input) : { id: 'rates', title: words.rate('rates'), note: t('ratesNeedHours') }
      }
      footer={
        <PillButton
          variant="secondary"
          icon="time-outline"
          label={t('enterHours')}
          onPress={() => navigation.navigate('Hours', { siteId: input.filter.siteId })}
        />
      }
    />
  );

  const cards = {
    control: figures.incidents > 0 && !facts.ownReports && show(controlCard(input)),
    rootCauses: show(rootCauseCard(input)),
    sites: show(siteCard(input)),
    answers,
    risk: show(riskCard(input)),
    body: show(bodyCard(input)),
    actionAge: show(actionAgeCard(input)),
    observations: show(observationCard(input)),
    // Wide windows have room for this tile at the top.
    tile: !wide && facts.hours.length > 0 && <KpiTile key="tile" tile={injuryFrequencyTile(input)} />,
    rates,
    audit: showsRates && show(auditCard(input)),
  };
  if (!wide) return <Stack>{Object.values(cards)}</Stack>;

  const columns = wideColumns
    .map((names) => names.map((name) => cards[name]))
    .filter((column) => column.some(Boolean));
  return (
    <Row gap="md" align="flex-start">
      {columns.map((column, index) => (
        <Stack key={index} grow>
          {column}
        </Stack>
      ))}
    </Row>
  );
});
