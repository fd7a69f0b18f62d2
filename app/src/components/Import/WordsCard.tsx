import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import type { Choices } from './choices';
import type { NamedTarget } from './useTargets';
import { WordList } from './WordList';

export function WordsCard({ reply, options, onChange, targets }: Choices & { targets: NamedTarget[] }) {
  const t = useText('imports');
  const worded = targets.filter(({ key }) => reply.words[key]?.length);
  if (worded.length === 0) return null;
  return (
    <Card title={t('words')}>
      <AppText variant="caption">{t('wordsHint')}</AppText>
      {worded.map((target) => (
        <WordList
          key={target.key}
          target={target}
          words={reply.words[target.key] ?? []}
          chosen={options.words?.[target.key] ?? {}}
          onChange={(chosen) => onChange({ words: { ...options.words, [target.key]: chosen } })}
        />
      ))}
    </Card>
  );
}
