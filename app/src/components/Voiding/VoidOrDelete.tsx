import { can } from '@incident/core/rules/permissions';
import { canDeleteIncident, isCounted } from '@incident/core/rules/status';
import { lazy, Suspense, useState } from 'react';
import { useText } from '../../i18n/useText';
import { useChildren, useMe } from '../../store/records';
import { PillButton } from '../kit/PillButton';
import { DeleteButton } from '../shared/DeleteButton';
import type { TabProps } from '../shared/tabProps';

const VoidSheet = lazy(() => import('./VoidSheet'));

/** The two ways to be rid of a report. Where someone was hurt, Delete first offers the one that keeps the record. */
export function VoidOrDelete({ incident }: TabProps) {
  const t = useText('voiding');
  const detail = useText('incidentDetail');
  const me = useMe();
  const [sheet, setSheet] = useState<{ onDelete?: () => void }>();
  const isHurt = useChildren('injury', incident.id).length > 0 || incident.anyoneHurt === 'yes';
  const mayVoid = isCounted(incident) && can(me, 'investigate', incident);
  return (
    <>
      {mayVoid && (
        <PillButton variant="text" icon="ban-outline" label={t('void')} onPress={() => setSheet({})} />
      )}
      {canDeleteIncident(me, incident) && (
        <DeleteButton
          entity="incident"
          id={incident.id}
          question={detail(incident.status === 'draft' ? 'deleteDraft' : 'deleteIncident')}
          consequence={detail('deleteHint')}
          offerFirst={mayVoid && isHurt ? (onDelete) => setSheet({ onDelete }) : undefined}
        />
      )}
      {sheet && (
        <Suspense>
          <VoidSheet incident={incident} onDelete={sheet.onDelete} onClose={() => setSheet(undefined)} />
        </Suspense>
      )}
    </>
  );
}
