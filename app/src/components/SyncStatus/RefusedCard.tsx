import { stepOf } from '@incident/core/device/delivery/delivery';
import { heldFiles } from '@incident/core/device/delivery/files';
import { canPost } from '@incident/core/device/delivery/posting';
import { isEmptied, type QueueEntry } from '@incident/core/device/entry';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useDelivery } from '../../store/delivery';
import { currentRecords, useRecord } from '../../store/records';
import { postToThread } from '../../store/refused';
import { discardRefused, retryRefused } from '../../store/sync';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { toast } from '../kit/toast';
import { toastDelivery } from '../shared/toastDelivery';
import { CorrectionSheet } from './CorrectionSheet';
import { HeldFileList } from './HeldFileList';
import { RefusedStep } from './RefusedStep';
import { asText, useEntryWords } from './useEntryWords';

/** A change or file that the server refused: what it held, why, and the ways out. */
export function RefusedCard({ entry }: { entry: QueueEntry }) {
  const words = useEntryWords();
  const isFile = entry.pushed !== undefined;
  const t = useText('syncStatus');
  const Outcome = isEmptied(entry) ? ErasedWork : stepOf(entry) && !entry.awaits ? RefusedStep : RefusedWork;
  return (
    <Card testID="refused">
      <Stack gap="xxs">
        <AppText variant="strong">{words.title(entry)}</AppText>
        {!isEmptied(entry) && (
          <AppText variant="caption">{words.summary(entry, isFile ? t('file') : undefined)}</AppText>
        )}
      </Stack>
      <Outcome entry={entry} />
    </Card>
  );
}

/** Nothing is left to decide on, so this only says what happened. */
function ErasedWork({ entry }: { entry: QueueEntry }) {
  const t = useText('syncStatus');
  const delivery = useText('delivery');
  const { run, error } = useAttempt();
  const dismiss = () => run(() => discardRefused(entry.key));
  return (
    <Notice
      tone="warning"
      text={error ?? t('erased')}
      action={{ label: delivery('understood'), onPress: dismiss }}
    />
  );
}

function RefusedWork({ entry }: { entry: QueueEntry }) {
  const t = useText('syncStatus');
  const common = useText('common');
  const describe = useProblemText();
  const words = useEntryWords();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [correcting, setCorrecting] = useState(false);
  const incident = useRecord('incident', entry.incidentId);

  const delivery = useDelivery(entry.change.recordId);

  const { key, change, creates, awaits, refusal } = entry;
  const isFile = entry.pushed !== undefined;
  const title = words.title(entry);
  const lines = isFile ? [] : words.lines(change);
  const files = refusal?.code === 'file_lost' ? { photos: [] } : heldFiles(entry);
  const mayRetry = !awaits && refusal?.code !== 'deleted';
  const typed = lines.filter((line) => line.isTyped);
  // Other words would meet the same refusal.
  const isLocked = refusal?.code === 'incident_locked' || refusal?.code === 'incident_closed';
  const isNewIncident = creates && !isFile && change.entity === 'incident';
  // "Shared with" in a message would read as if it had happened.
  const isWorthPosting = files.photos.length > 0 || lines.some(({ field }) => field !== 'sharedWith');
  const mayPost = isWorthPosting && canPost(entry, currentRecords(), delivery);

  const edit = () =>
    isNewIncident && incident
      ? navigation.navigate('QuickReport', { incidentId: incident.id })
      : setCorrecting(true);
  const copy = () => attempt.run(() => setStringAsync(asText(lines)).then(() => toast(common('copied'))));
  async function post() {
    const posting = {
      source: change.id,
      incidentId: entry.incidentId!,
      text: asText(lines),
      photos: files.photos,
    };
    const ids = await postToThread(posting);
    await discardRefused(key);
    void toastDelivery(t('posted'), ...ids);
  }
  async function discard() {
    const text = t(creates && !isFile ? 'discardNewText' : 'discardText');
    if (await confirm({ title: t('discardTitle'), text, confirmLabel: t('discard'), danger: true })) {
      await attempt.run(() => discardRefused(key));
    }
  }
  const named = (label: string) => ({ label, accessibilityLabel: `${label}: ${title}` });

  return (
    <>
      <Notice tone={awaits ? 'warning' : 'danger'} text={awaits ? t('awaits') : describe(refusal)} />
      {lines.map(({ field, label, value }) => (
        <Stack key={field} gap="none">
          <AppText variant="caption">{label}</AppText>
          <AppText selectable>{value}</AppText>
        </Stack>
      ))}
      {(files.photos.length > 0 || files.attachment) && <HeldFileList {...files} />}
      {attempt.error && <Notice tone="danger" text={attempt.error} />}
      {mayPost && (
        <PillButton {...named(t('post'))} icon="chatbubble-outline" onPress={() => attempt.run(post)} />
      )}
      <Row wrap>
        {mayRetry && !isLocked && typed.length > 0 && (
          <PillButton variant="secondary" style={styles.choice} {...named(common('edit'))} onPress={edit} />
        )}
        {mayRetry && (
          <PillButton
            variant="secondary"
            style={styles.choice}
            {...named(common('retry'))}
            onPress={() => attempt.run(() => retryRefused(key))}
          />
        )}
        {!mayPost && lines.length > 0 && (
          <PillButton variant="secondary" style={styles.choice} {...named(t('copy'))} onPress={copy} />
        )}
        <PillButton variant="dangerText" style={styles.choice} {...named(t('discard'))} onPress={discard} />
      </Row>
      <CorrectionSheet
        entryKey={key}
        lines={typed}
        visible={correcting}
        onClose={() => setCorrecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
