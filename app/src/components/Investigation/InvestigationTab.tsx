import { answerEdit } from '@incident/core/forms/answerEdits';
import { hasFile } from '@incident/core/investigation/looseEnds';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useLargeText } from '../../hooks/useLargeText';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { save } from '../../store/records';
import { space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';
import { AddButton } from '../shared/AddButton';
import { TabPage } from '../shared/TabPage';
import type { TabProps } from '../shared/tabProps';
import { DeadlineNotice } from './DeadlineNotice';
import { Documents } from './Documents';
import { Measures } from './Measures';
import { isClosed } from './props';
import { Signoffs } from './Signoffs';
import { Statements } from './Statements';
import { Timeline } from './Timeline';

const WIDTH_OF_TABLE = 860;

export default function InvestigationTab({ incident }: TabProps) {
  const t = useText('investigation');
  const answers = useCaseAnswers(incident);
  const { run, error } = useAttempt();
  const [width, setWidth] = useState(0);
  const isRoomy = !useLargeText() && width >= WIDTH_OF_TABLE;

  if (!hasFile(answers)) {
    const start = () => run(() => save(answerEdit(answers, 'fullInvestigation', 'yes')));
    return (
      <TabPage
        footer={<AddButton verb="investigate" incident={incident} label={t('startFull')} onPress={start} />}
      >
        <DeadlineNotice incident={incident} />
        <EmptyState icon="folder-open-outline" title={t('notFull')} text={t('notFullHint')} />
        {error && <Notice tone="danger" text={error} />}
      </TabPage>
    );
  }
  return (
    <TabPage>
      <Stack onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <DeadlineNotice incident={incident} />
        {isClosed(answers) && <Notice tone="neutral" icon="lock-closed-outline" text={t('closed')} />}
        <View style={[styles.cards, isRoomy && styles.columns]}>
          <Stack grow={isRoomy}>
            <Timeline answers={answers} />
          </Stack>
          <Stack grow={isRoomy}>
            <Statements answers={answers} />
            <Documents answers={answers} />
          </Stack>
        </View>
        <Measures answers={answers} isTable={isRoomy} />
        <Card title={t('signoff')}>
          <Signoffs answers={answers} />
        </Card>
        <AppText variant="caption" align="center">
          {t('audience')}
        </AppText>
      </Stack>
    </TabPage>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md }, columns: { flexDirection: 'row' } });
