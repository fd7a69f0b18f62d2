import { entities } from '@incident/core/kinds/kinds';
import type { Site } from '@incident/core/records/site';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { currentRecords, save } from '../../store/records';
import { currentWorkspace } from '../../store/sessionState';
import { AppText } from '../kit/AppText';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';

/** An admin's device holds every record, once its first sync is complete. */
function mayBeInUse(id: string): boolean {
  const names = (record: object) => {
    const { siteId, siteIds } = record as { siteId?: string; siteIds?: string[] };
    return siteId === id || siteIds?.includes(id);
  };
  const { complete } = currentWorkspace().engine.status.current;
  return !complete || entities.some((entity) => currentRecords().list(entity).some(names));
}

export function DeleteSite({ site: { id, name }, onDeleted }: { site: Site; onDeleted: () => void }) {
  const t = useText('admin');
  const common = useText('common');
  const { run, error } = useAttempt();
  const [inUse, setInUse] = useState(() => mayBeInUse(id));

  async function remove() {
    const question = { title: t('deleteSiteQuestion', { name }), text: t('deleteSiteEffect') };
    if (!(await confirm({ ...question, confirmLabel: common('delete'), danger: true }))) return;
    if (mayBeInUse(id)) return setInUse(true);
    if (await run(() => save({ entity: 'site', recordId: id, op: 'delete' }))) onDeleted();
  }

  if (inUse) return <AppText variant="caption">{t('siteInUse')}</AppText>;
  return (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton variant="dangerText" icon="trash-outline" label={t('deleteSite')} onPress={remove} />
    </>
  );
}
