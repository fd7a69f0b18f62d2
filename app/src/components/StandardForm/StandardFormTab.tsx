import { completeness } from '@incident/core/forms/completeness';
import type { Edit } from '@incident/core/sync/protocol';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRoomy, useWide } from '../../hooks/useWide';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { save } from '../../store/records';
import { size, space } from '../../theme';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { DeadlineNotice } from '../Investigation/DeadlineNotice';
import { Notice } from '../kit/Notice';
import { AsReported } from './AsReported';
import { EarlierAnswers } from './EarlierAnswers';
import { GuideContext } from './guide';
import { LegalFlags } from './LegalFlags';
import { Outline } from './Outline';
import { PartCard } from './PartCard';
import { partsOf } from './parts';
import { ProgressCard } from './ProgressCard';
import { useGuide } from './useGuide';

export default function StandardFormTab({ incident }: TabProps) {
  const t = useText('standard');
  const language = useLanguage();
  const wide = useWide();
  const hasSide = useRoomy();
  const answers = useCaseAnswers(incident);
  const parts = useMemo(() => partsOf(answers), [answers]);
  const { guide, scroller, content, unfolded, fold, unsavedCount, goToNextOpen, jumpTo } = useGuide(
    parts,
    wide,
  );
  const [hasSaved, setHasSaved] = useState(false);

  async function saveEdit(edit: Edit): Promise<void> {
    await save(edit);
    setHasSaved(true);
  }

  const progress = (
    <ProgressCard
      {...completeness(answers)}
      {...{ unsavedCount, hasSaved }}
      incidentId={incident.id}
      title={answers.form.title[language]}
      onNextOpen={() => goToNextOpen()}
    />
  );

  return (
    <GuideContext value={guide}>
      <View style={styles.columns}>
        <TabPage scrollRef={scroller}>
          <View ref={content} collapsable={false} style={styles.stack}>
            <LegalFlags incident={incident} />
            <DeadlineNotice incident={incident} />
            {!hasSide && progress}
            {incident.status === 'closed' && (
              <Notice tone="neutral" icon="lock-closed-outline" text={t('closed')} />
            )}
            {parts.map((part) => (
              <PartCard
                key={part.id}
                {...{ part, answers }}
                unfolded={unfolded[part.id] ?? false}
                onToggle={() => fold(part.id, !unfolded[part.id])}
                onEdit={saveEdit}
                onNextOpen={
                  !hasSide && parts.some((other) => other !== part && other.open.length)
                    ? () => goToNextOpen(part)
                    : undefined
                }
              />
            ))}
            <EarlierAnswers answers={answers} />
          </View>
        </TabPage>
        {hasSide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.stack} tabIndex={0}>
            {progress}
            <Outline parts={parts} onJump={jumpTo} />
            <AsReported incident={incident} />
          </ScrollView>
        )}
      </View>
    </GuideContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
  stack: { gap: space.md },
  side: { flexGrow: 0, flexShrink: 0, width: size.sidePanel },
});
