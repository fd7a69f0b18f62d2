import { copyOfProfile, emptyDraft, prepareCopy, type FormDraft } from '@incident/core/forms/draft';
import { standardProfileLabels } from '@incident/core/text/vocabulary';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { toast } from '../kit/toast';

export function Start({ onStart }: { onStart: (draft: FormDraft) => void }) {
  const t = useText('formEditor');
  const problems = useText('problems');
  const { phrase } = useFormat();
  return (
    <Card title={t('startTitle')} gap="sm">
      <AppText>{t('startHint')}</AppText>
      {(['iso45001', 'vca', 'iso45001_vca'] as const).map((profile) => (
        <ListRow
          key={profile}
          icon="copy-outline"
          title={t('startCopy', { profile: phrase(standardProfileLabels[profile]) })}
          onPress={() =>
            prepareCopy().then(
              () => onStart(copyOfProfile(profile)),
              () => toast(problems('unreachable'), 'error'),
            )
          }
        />
      ))}
      <ListRow icon="document-outline" title={t('startEmpty')} onPress={() => onStart(emptyDraft())} />
    </Card>
  );
}
