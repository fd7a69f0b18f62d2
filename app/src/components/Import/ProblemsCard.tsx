import type { ImportReply } from '@incident/core/imports/protocol';
import { useState } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { useRowName } from './useRowName';

const FIRST_PAGE = 10;
const NEXT_PAGE = 100;

type Props = { reply: ImportReply };

export function ProblemsCard({ reply: { problems, problemCount, failed } }: Props) {
  const t = useText('imports');
  const common = useText('common');
  const describe = useProblemText();
  const format = useFormat();
  const rowName = useRowName();
  const [shown, setShown] = useState(FIRST_PAGE);
  if (problems.length === 0) return null;
  const leftOutFirst = [...problems].sort((a, b) => Number(b.skipped) - Number(a.skipped));

  return (
    <Card title={t('problems')} trailing={<Badge tone="warning" label={format.number(problemCount)} />}>
      <AppText variant="caption">{t(failed > 0 ? 'problemsHint' : 'remarksHint')}</AppText>
      {leftOutFirst.slice(0, shown).map((problem) => (
        <Stack key={`${rowName(problem)} ${problem.column} ${problem.code}`} gap="xxs">
          <Row>
            <AppText variant="label" grow>
              {[rowName(problem), problem.column].filter(Boolean).join(' · ')}
            </AppText>
            <Badge
              tone={problem.skipped ? 'danger' : 'neutral'}
              label={t(problem.skipped ? 'failed' : 'remark')}
            />
          </Row>
          <AppText>{describe(problem)}</AppText>
        </Stack>
      ))}
      {shown < problems.length ? (
        <PillButton variant="text" label={common('scrollOn')} onPress={() => setShown(shown + NEXT_PAGE)} />
      ) : (
        problemCount > problems.length && (
          <AppText variant="caption">
            {t('unlisted', { number: format.number(problemCount - problems.length) })}
          </AppText>
        )
      )}
    </Card>
  );
}
