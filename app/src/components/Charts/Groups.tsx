import {
  actionAgeCard,
  answerCard,
  bodyCard,
  environmentCard,
  observationSiteCard,
  riskCard,
  rootCauseCard,
  siteCard,
} from '@incident/core/charts/breakdownCards';
import type { Card as CardModel, CardInput } from '@incident/core/charts/card';
import { controlCard } from '@incident/core/charts/controlCard';
import { pieCard, type PieSplit } from '@incident/core/charts/pieCard';
import { auditCard, rateCard, rollingCard } from '@incident/core/charts/rateCards';
import { doneActionsCard, observationCard, trendCard } from '@incident/core/charts/trendCards';
import { narrowed } from '@incident/core/kpis/narrowing';
import { firstQuestion, offeredQuestions } from '@incident/core/kpis/questions';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ComponentProps } from 'react';
import { useRoomy } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { PillButton } from '../kit/PillButton';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';
import { ChartCard } from './ChartCard';
import { Grid } from './Grid';

// The groups of cards below the tiles. A card without data is left out.

export type GroupProps = { input: CardInput; question?: string; onQuestion: (question: string) => void };

const show = (card: CardModel | undefined) => card && <ChartCard key={card.id} card={card} />;

function Nothing({ text }: { text: string }) {
  return (
    <Card>
      <EmptyState icon="bar-chart-outline" title={useText('charts')('notEnoughData')} text={text} />
    </Card>
  );
}

type CardsProps = Pick<ComponentProps<typeof Grid>, 'items'> & { weights?: number[]; empty?: string };

function Cards({ items, weights = [1, 1], empty }: CardsProps) {
  const roomy = useRoomy();
  if (!items.some(Boolean)) return empty === undefined ? null : <Nothing text={empty} />;
  return <Grid weights={roomy ? weights : [1]} items={items} />;
}

function Trends({ input }: GroupProps) {
  const t = useText('chartScreen');
  const [split, setSplit] = useState<PieSplit>('category');
  const { facts, figures, words } = input;
  const splits = (['category', 'severity'] as const).map((value) => ({ value, label: words.t(value) }));
  const trend = trendCard(input);
  const pie = figures.incidents > 0 && (
    <ChartCard
      key="pie"
      card={pieCard(input, split)}
      footer={<Segments label={t('split')} options={splits} value={split} onChange={setSplit} />}
    />
  );
  return (
    <>
      <Cards
        weights={[3, 2]}
        items={[show(trend), pie]}
        empty={t(facts.incidents.length > 0 ? 'noIncidentsHere' : 'noIncidentsYet')}
      />
      <Cards
        weights={[3, 2]}
        items={[
          show(observationCard(input)),
          show(observationSiteCard(input)),
          trend && !facts.ownReports && show(controlCard(input)),
          show(siteCard(input)),
          show(environmentCard(input)),
        ]}
      />
    </>
  );
}

function Causes({ input, question: asked, onQuestion }: GroupProps) {
  const t = useText('chartScreen');
  const { facts, figures, filter, words } = input;
  const options = offeredQuestions(facts).map(({ id }) => ({ value: id, label: words.question(id) }));
  const question = options.some(({ value }) => value === asked)
    ? asked
    : firstQuestion(narrowed(facts, filter), filter);
  const answers = question !== undefined && figures.incidents > 0 && (
    <ChartCard
      key="answers"
      card={answerCard(input, question)}
      control={
        <SelectField
          hideLabel
          label={t('question')}
          options={options}
          value={question}
          onChange={onQuestion}
        />
      }
    />
  );
  return <Cards items={[show(rootCauseCard(input)), answers, show(riskCard(input))]} empty={t('noCauses')} />;
}

function Injuries({ input }: GroupProps) {
  const t = useText('chartScreen');
  const navigation = useNavigation();
  const { facts, figures, filter, words } = input;
  const hasRates = facts.hours.length > 0 || Object.values(figures.rates.cases).some(Boolean);
  const rates = (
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
          onPress={() => navigation.navigate('Hours', { siteId: filter.siteId })}
        />
      }
    />
  );
  return <Cards items={[show(rollingCard(input)), rates, show(bodyCard(input)), show(auditCard(input))]} />;
}

function Actions({ input }: GroupProps) {
  const t = useText('chartScreen');
  return (
    <Cards
      weights={[3, 2]}
      items={[show(doneActionsCard(input)), show(actionAgeCard(input))]}
      empty={t('noActions')}
    />
  );
}

export const groups = {
  trends: memo(Trends),
  causes: memo(Causes),
  injuries: memo(Injuries),
  actions: memo(Actions),
};
export type GroupName = keyof typeof groups;
