import type { Category } from '@incident/core/records/incident';
import { idForRaising, type Observation } from '@incident/core/records/observation';
import { categoryLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { fetchMedia, keepFile } from '../../store/media';
import { currentRecords, save } from '../../store/records';
import { AppText } from '../kit/AppText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { SaveBar } from '../kit/SaveBar';
import { Sheet } from '../kit/Sheet';
import { toast } from '../kit/toast';
import { Toggle } from '../kit/Toggle';

/** A file belongs to one record, so the incident gets copies: of those photos that this device can get at. */
async function copyPhotos(paths: readonly string[]): Promise<string[]> {
  const copies = await Promise.allSettled(paths.map(async (path) => keepFile(await fetchMedia(path))));
  return copies.flatMap((copy) => (copy.status === 'fulfilled' ? copy.value : []));
}

export function RaiseSheet({ observation, onClose }: { observation: Observation; onClose: () => void }) {
  const t = useText('observations');
  const field = useText('fields');
  const format = useFormat();
  const navigation = useNavigation();
  const { run, busy, error } = useAttempt();
  const [id] = useState(() => idForRaising(observation));
  const [category, setCategory] = useState<Category>('safety');
  const [nearMiss, setNearMiss] = useState(false);

  function show(incidentId: string) {
    onClose();
    navigation.navigate('IncidentDetail', { id: incidentId });
  }

  async function raise() {
    const raised = currentRecords().get('incident', observation.raisedIncidentId ?? '');
    if (raised) {
      toast(t('raisedAlready'), 'info');
      return show(raised.id);
    }
    const { title, description, siteId, lat, lng, accuracyM, address, createdAt, photoPaths } = observation;
    // After a failure halfway, the incident is already there.
    if (!currentRecords().get('incident', id)) {
      const copies = await copyPhotos(photoPaths);
      const fields = {
        title,
        description,
        siteId,
        lat,
        lng,
        accuracyM,
        address,
        // An observation does not keep whether its address was typed or looked up.
        addressSource: null,
        category,
        nearMiss,
        occurredAt: createdAt,
      };
      await save({ entity: 'incident', recordId: id, createOnly: true, fields, add: { photoPaths: copies } });
      if (copies.length < photoPaths.length)
        toast(t('photosLeft', { count: photoPaths.length - copies.length }), 'info');
    }
    await save({ entity: 'observation', recordId: observation.id, fields: { raisedIncidentId: id } });
    show(id);
  }

  return (
    <Sheet
      title={t('raise')}
      onClose={onClose}
      footer={<SaveBar label={t('raiseConfirm')} error={error} busy={busy} onSave={() => run(raise)} />}
    >
      <AppText>{t('raiseHint')}</AppText>
      <ChoiceChips
        label={field('category')}
        options={format.options(categoryLabels)}
        value={category}
        onChange={setCategory}
      />
      <Toggle label={field('nearMiss')} value={nearMiss} onChange={setNearMiss} />
    </Sheet>
  );
}
