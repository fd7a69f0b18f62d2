import { answerEdit } from '@incident/core/forms/answerEdits';
import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { CLASSIFY } from '@incident/core/forms/content/core';
import { INJURY } from '@incident/core/forms/content/injury';
import type { Answer } from '@incident/core/records/base';
import type { Edit } from '@incident/core/sync/protocol';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { PillButton } from '../kit/PillButton';
import { AddPerson } from './AddPerson';
import { Anchor } from './Anchor';
import { Classification } from './Classification';
import { FoldingCard } from './FoldingCard';
import { Notices } from './Notices';
import { ADD, stateOf, type Part } from './parts';
import { PersonFooter } from './PersonFooter';
import { Questions } from './Questions';
import { usePartTitle } from './usePartTitle';

type Props = {
  part: Part;
  answers: CaseAnswers;
  unfolded: boolean;
  onToggle: () => void;
  onEdit: (edit: Edit) => Promise<unknown>;
  /** Offered at the end of the card, where the progress card has scrolled out of sight. */
  onNextOpen?: () => void;
};

export function PartCard({ part, answers, unfolded, onToggle, onEdit, onNextOpen }: Props) {
  const t = useText('standard');
  const titleOf = usePartTitle();
  const questions = {
    partId: part.id,
    columns: useWide(),
    onAnswer: (key: string, value: Answer | null) =>
      onEdit(answerEdit(part.kind === 'person' ? part.person : answers, key, value)),
  };
  const { incident } = answers.file;

  function badge() {
    const state = stateOf(part);
    if (state === 'open')
      return <Badge tone="warning" label={t('open', { count: part.total - part.answered })} />;
    return <Badge tone={state === 'complete' ? 'success' : 'neutral'} label={t(state)} />;
  }

  return (
    <Anchor id={part.id} passive>
      <FoldingCard
        {...{ unfolded, onToggle }}
        title={titleOf(part)}
        subtitle={part.kind === 'person' ? part.person.text('personName') : undefined}
        badge={badge()}
        testID={part.kind === 'section' ? part.id : `section-${part.kind}`}
      >
        {part.kind === 'section' && part.section === CLASSIFY && <Classification incident={incident} />}
        {part.kind === 'section' && <Questions {...questions} answers={answers} section={part.section} />}
        {part.kind === 'person' && (
          <>
            <Questions {...questions} answers={part.person} section={INJURY} />
            <PersonFooter person={part.person} />
          </>
        )}
        {part.kind === 'firstPerson' && (
          <>
            <AppText variant="caption">{t('personHint')}</AppText>
            <Anchor id={`${part.id}/${ADD}`}>
              <AddPerson incidentId={incident.id} label={t('addPerson')} />
            </Anchor>
          </>
        )}
        {part.kind === 'notices' && <Notices partId={part.id} answers={answers} />}
        {onNextOpen && (
          <PillButton variant="text" icon="arrow-down" label={t('continue')} onPress={onNextOpen} />
        )}
      </FoldingCard>
    </Anchor>
  );
}
