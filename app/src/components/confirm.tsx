import { create } from 'zustand';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/useText';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

type Question = {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

const useQuestion = create<{ open?: Question & { answer: (confirmed: boolean) => void } }>(() => ({}));

/**
 * Asks before a step that can't be undone; `Alert.alert` does nothing on the web.
 * Close an open `Sheet` first: iOS shows no modal beside another.
 */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(confirmed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const t = useText(commonText);
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <Sheet
      title={question.title}
      onClose={decline}
      footer={
        <>
          <PillButton
            variant={question.danger ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => question.answer(true)}
          />
          <PillButton variant="text" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
        </>
      }
    >
      {!!question.text && <AppText>{question.text}</AppText>}
    </Sheet>
  );
}
