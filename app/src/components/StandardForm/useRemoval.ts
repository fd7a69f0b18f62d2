import type { Entity } from '@incident/core/records/entities';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';
import { confirm } from '../kit/confirm';

/** Deletes a part of the form after asking, and stays on the page. */
export function useRemoval(entity: Entity, title: string, text: string) {
  const common = useText('common');
  const { run, error } = useAttempt();
  async function remove(recordId: string): Promise<void> {
    if (await confirm({ title, text, confirmLabel: common('delete'), danger: true })) {
      await run(() => save({ entity, recordId, op: 'delete' }));
    }
  }
  return { remove, error };
}
