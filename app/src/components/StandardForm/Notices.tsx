import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { partyLabels } from '@incident/core/forms/content/parties';
import { describeNotice } from '@incident/core/forms/describe';
import { coverKey, coversOf } from '@incident/core/forms/legal/cover';
import { describeFinding, findingsFor, hasLegalRules } from '@incident/core/forms/legal/flags';
import { compareCodes } from '@incident/core/text/order';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Anchor } from './Anchor';
import NoticeSheet from './NoticeSheet';
import { ADD } from './parts';
import { useRemoval } from './useRemoval';
import { useWording } from './useWording';

export function Notices({ partId, answers }: { partId: string; answers: CaseAnswers }) {
  const t = useText('standard');
  const status = useText('formStatus');
  const wording = useWording();
  const [adding, setAdding] = useState(false);
  const { remove, error } = useRemoval('notice', t('removeNoticeQuestion'), t('removeNoticeHint'));
  const notices = [...(answers.file.notices ?? [])].sort((a, b) => compareCodes(a.createdAt, b.createdAt));

  return (
    <>
      {!hasLegalRules(answers.library.settings.country) && <Notice tone="warning" text={t('noRules')} />}
      <AppText variant="caption">{t('noticeHint')}</AppText>
      {notices.map((notice) => {
        const party = partyLabels[notice.party][wording.language];
        const found = findingsFor(answers, notice.party);
        const grounds = found
          .filter((finding) => coversOf(notice, found).includes(coverKey(finding)))
          .map((finding) => describeFinding(finding, wording.language))
          .join(', ');
        return (
          <ListRow
            key={notice.id}
            icon={notice.notifiedAt ? 'checkmark-circle-outline' : 'document-text-outline'}
            title={party}
            subtitle={[describeNotice(notice, wording), grounds && t('covered', { grounds })]
              .filter(Boolean)
              .join('\n')}
            trailing={
              <RoundButton
                variant="plain"
                icon="trash-outline"
                label={t('removeNotice', { party })}
                onPress={() => remove(notice.id)}
              />
            }
          />
        );
      })}
      {error && <Notice tone="danger" text={error} />}
      <Anchor id={`${partId}/${ADD}`}>
        <PillButton
          variant="secondary"
          icon="add"
          label={status('recordNotice')}
          onPress={() => setAdding(true)}
        />
      </Anchor>
      {adding && <NoticeSheet answers={answers} onClose={() => setAdding(false)} />}
    </>
  );
}
