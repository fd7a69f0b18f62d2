import type { Entity } from '@incident/core/records/entities';
import { useText } from '../../i18n/useText';
import { useSyncState } from '../../store/records';
import { Badge } from '../kit/Badge';
import { Row } from '../kit/Row';

/** Shows only while the server lacks something of the record. */
export function SyncBadge({ entity, id }: { entity: Entity; id: string }) {
  const t = useText('list');
  const state = useSyncState(entity, id);
  if (state === 'synced') return null;
  return (
    <Row>
      {state === 'error' ? (
        <Badge tone="danger" icon="alert-circle-outline" label={t('refused')} />
      ) : (
        <Badge tone="warning" icon="cloud-upload-outline" label={t('notSent')} />
      )}
    </Row>
  );
}
