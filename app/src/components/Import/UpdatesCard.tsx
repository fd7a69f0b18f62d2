import { changedRowChoices, type Difference } from '@incident/core/imports/protocol';
import type { Answers } from '@incident/core/records/base';
import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import type { Choices } from './choices';
import { useRowName } from './useRowName';

const FIRST_PAGE = 5;
const NEXT_PAGE = 50;

function DifferenceLine({ entity, person, field, heading, from, to, stays }: Difference) {
  const t = useText('imports');
  const words = useFieldWords();
  const dates = useDates();
  function describe(value: unknown): string {
    if (value === undefined) return t('nothing');
    if (field === 'keptColumns') return String(value);
    if (entity === 'incident' && field.endsWith('At') && !field.includes('.'))
      return dates.ofRegister(String(value));
    if (field !== 'person') return words.value(entity, field, value);
    const { caseClass, died } = value as Answers;
    return words.value(entity, 'caseClass', died === 'yes' ? 'fat' : caseClass) || t('unclassed');
  }
  const isSpent = field === 'keptColumns' && to === undefined;
  const name = [
    person && t('personNumber', { number: person }),
    field !== 'person' && (heading ?? words.name(entity, field)),
  ];
  return (
    <Stack gap="none">
      <AppText variant="caption">{name.filter(Boolean).join(' · ')}</AppText>
      <AppText>
        {t(stays ? 'stays' : isSpent ? 'keptGoes' : 'becomes', { from: describe(from), to: describe(to) })}
      </AppText>
    </Stack>
  );
}

/** The rows that correct an incident of an earlier import, and the choice of what to do with them. */
export function UpdatesCard({ reply: { changed, updates }, options, onChange }: Choices) {
  const t = useText('imports');
  const common = useText('common');
  const format = useFormat();
  const rowName = useRowName();
  const [shown, setShown] = useState(FIRST_PAGE);
  const choice = options.changedRows ?? 'skip';
  if (changed === 0 && choice !== 'add') return null;

  return (
    <Card
      title={t('changedRows')}
      trailing={changed > 0 && <Badge tone="info" label={format.number(changed)} />}
    >
      <ChoiceChips
        label={t('changedQuestion')}
        hint={t(`changedHint.${choice}`)}
        options={changedRowChoices.map((value) => ({ value, label: t(`changed.${value}`) }))}
        value={choice}
        onChange={(changedRows) => onChange({ changedRows })}
      />
      {updates.slice(0, shown).map((update) => (
        <Stack key={rowName(update)} gap="xs">
          <AppText variant="strong" numberOfLines={2}>
            {`${rowName(update)} · #${update.number} ${update.title}`}
          </AppText>
          {update.differences.map((one) => (
            <DifferenceLine key={`${one.person} ${one.field} ${one.heading}`} {...one} />
          ))}
        </Stack>
      ))}
      {shown < updates.length ? (
        <PillButton variant="text" label={common('scrollOn')} onPress={() => setShown(shown + NEXT_PAGE)} />
      ) : (
        changed > updates.length && (
          <AppText variant="caption">
            {t('unlisted', { number: format.number(changed - updates.length) })}
          </AppText>
        )
      )}
    </Card>
  );
}
