import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useText } from '../../i18n/useText';
import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { SheetFrame } from './SheetFrame';

type Question = {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type State = { open?: Question & { answer: (confirmed: boolean) => void }; hosts: string[] };

const useQuestion = create<State>(() => ({ hosts: [] }));

/** Answers the open question with no, as when the screen that asked it is left. */
export const withdrawQuestion = (): void => useQuestion.getState().open?.answer(false);

/** Asks before a step that can't be undone; `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(confirmed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

/** iOS shows a modal only from within the topmost one, so each sheet has a host and the newest one asks. */
export function ConfirmHost() {
  const t = useText('common');
  const id = useId();
  useEffect(() => {
    useQuestion.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useQuestion.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  const question = useQuestion(({ open, hosts }) => (hosts.at(-1) === id ? open : undefined));
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <SheetFrame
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
    </SheetFrame>
  );
}
