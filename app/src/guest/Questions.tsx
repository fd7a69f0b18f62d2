import type { KeptReport } from '@incident/core/posters/outbox';
import type { GuestMessage } from '@incident/core/posters/protocol';
import { problem } from '@incident/core/problems';
import { codePointCount, textLimits } from '@incident/core/records/values';
import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { PillButton } from '../components/kit/PillButton';
import { SpeechBubble } from '../components/kit/SpeechBubble';
import { Stack } from '../components/kit/Stack';
import { TextField } from '../components/kit/TextField';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import { keep, useKept } from './kept';
import { sendAnswer } from './reports';
import { useTime } from './useTime';

function Said({ from, text, when }: Pick<GuestMessage, 'from' | 'text'> & { when: string }) {
  const t = useText('guest');
  const mine = from === 'guest';
  return (
    <Stack gap="xs" align={mine ? 'flex-end' : 'flex-start'}>
      <AppText variant="small">{`${t(mine ? 'you' : 'team')} · ${when}`}</AppText>
      <SpeechBubble mine={mine} text={text} />
    </Stack>
  );
}

export function Questions({ report: { receipt, state, unsentAnswers } }: { report: KeptReport }) {
  const t = useText('guest');
  const describe = useProblemText();
  const time = useTime();
  const typed = useKept((kept) => kept[`answer/${receipt}`] ?? '');
  const params = { max: textLimits.message, length: codePointCount(typed.trim()) };
  const error = params.length > params.max ? describe(problem('too_long', { params })) : undefined;

  if (!state?.messages.length) {
    return (
      <Card title={t('questions')}>
        <AppText>{t('noQuestions')}</AppText>
      </Card>
    );
  }
  return (
    <Card title={t('questions')}>
      <Stack aria-live="polite">
        {state.messages.map(({ id, createdAt, ...said }) => (
          <Said key={id} {...said} when={time(createdAt)} />
        ))}
        {unsentAnswers.map(({ id, text }) => (
          <Said key={id} from="guest" text={text} when={t('waiting')} />
        ))}
      </Stack>
      <TextField
        multiline
        short
        label={t('answer')}
        hint={t('answerWhy')}
        error={error}
        value={typed}
        onChangeText={(text) => keep(`answer/${receipt}`, text || undefined)}
      />
      <PillButton
        icon="send"
        label={t('sendAnswer')}
        disabled={params.length === 0 || !!error}
        onPress={() => sendAnswer(receipt, typed)}
      />
    </Card>
  );
}
