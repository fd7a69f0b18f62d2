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
import { controlCard } from '@incident/core/charts/trendCards';
import { labelIn } from '@incident/core/forms/definition';
import { firstQuestion, offeredQuestions } from '@incident/core/kpis/questions';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useWide } from '../../hooks/useWide';
import { chartScreenText } from '../../i18n/charts';
import { useText } from '../../i18n/useText';
import { PillButton } from '../PillButton';
import { SelectField } from '../SelectField';
import { ChartCard } from './ChartCard';
import { Grid } from './Grid';

const show = (card: Card | undefined) => card && <ChartCard key={card.id} card={card} />;

type Props = { input: CardInput; staff: boolean };

/** The cards below the main charts. One without data is left out. */
export const Analysis = memo(function Analysis({ input, staff }: Props) {
  const t = useText(chartScreenText);
  const navigation = useNavigation();
  const weights = useWide() ? [1, 1] : [1];
  const [chosen, choose] = useState<string>();
  const { facts, figures, words } = input;
  const questions = offeredQuestions(facts).map(({ id, question, ofInjury }) => {
    const label = labelIn(question.label, words.language);
    return { value: id, label: ofInjury ? t('ofInjury', { label }) : label };
  });
  const question = chosen ?? firstQuestion(facts);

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
  const rates = staff && (hasRates || facts.incidents.length > 0) && (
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
          onPress={() => navigation.navigate('Hours')}
        />
      }
    />
  );

  return (
    <Grid
      weights={weights}
      items={[
        figures.incidents > 0 && show(controlCard(input)),
        show(rootCauseCard(input)),
        show(siteCard(input)),
        answers,
        show(riskCard(input)),
        show(bodyCard(input)),
        show(actionAgeCard(input)),
        show(observationCard(input)),
        rates,
        staff && show(auditCard(input)),
      ]}
    />
  );
});
