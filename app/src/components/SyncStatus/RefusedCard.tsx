import { sensitivityOf } from '@incident/core/rules/sensitivity';
import type { QueueEntry } from '@incident/core/sync/device/entry';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { commonText } from '../../i18n/common';
import { syncStatusText } from '../../i18n/syncStatus';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { discardRefused, postRefusedText, retryRefused } from '../../store/sync';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { confirm } from '../confirm';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { toast } from '../toast';
import { CorrectionSheet } from './CorrectionSheet';
import { useEntryWords, type FieldLine } from './useEntryWords';

/** Every reader of a thread may see these. */
const postableEntities = ['incident', 'action', 'analysis'];

const asText = (lines: readonly FieldLine[]) =>
  lines.map(({ label, value }) => `${label}: ${value}`).join('\n');

/** A change or file that the server refused: what it held, why, and the ways out. */
export function RefusedCard({ entry }: { entry: QueueEntry }) {
  const t = useText(syncStatusText);
  const common = useText(commonText);
  const describe = useProblemText();
  const words = useEntryWords();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [correcting, setCorrecting] = useState(false);
  const incident = useRecord('incident', entry.incidentId);

  const { key, change, creates, awaits } = entry;
  const isFile = entry.pushed !== undefined;
  const title = words.title(entry);
  const lines = isFile ? [] : words.lines(entry);
  const typed = lines.filter((line) => line.isTyped);
  const isNewIncident = creates && !isFile && change.entity === 'incident';
  const canPost =
    typed.length > 0 &&
    incident?.number !== undefined &&
    postableEntities.includes(change.entity) &&
    !lines.some(({ field }) => sensitivityOf(change.entity, field));

  const edit = () =>
    isNewIncident && incident
      ? navigation.navigate('QuickReport', { incidentId: incident.id })
      : setCorrecting(true);
  const copy = () => attempt.run(() => setStringAsync(asText(lines)).then(() => toast(common('copied'))));
  const post = () => attempt.run(() => postRefusedText(entry, asText(lines)).then(() => toast(t('posted'))));
  async function discard() {
    const text = t(creates && !isFile ? 'discardNewText' : 'discardText');
    if (await confirm({ title: t('discardTitle'), text, confirmLabel: t('discard'), danger: true })) {
      await attempt.run(() => discardRefused(key));
    }
  }
  const named = (label: string) => ({ label, accessibilityLabel: `${label}: ${title}` });

  return (
    <Card testID="refused">
      <Stack gap="xxs">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{words.summary(entry, isFile ? t('file') : undefined)}</AppText>
      </Stack>
      <Notice tone={awaits ? 'warning' : 'danger'} text={awaits ? t('awaits') : describe(entry.refusal)} />
      {lines.map(({ field, label, value }) => (
        <Stack key={field} gap="none">
          <AppText variant="caption">{label}</AppText>
          <AppText selectable>{value}</AppText>
        </Stack>
      ))}
      {attempt.error && <Notice tone="danger" text={attempt.error} />}
      {canPost && <PillButton {...named(t('post'))} icon="chatbubble-outline" onPress={post} />}
      <Row wrap>
        {!awaits && typed.length > 0 && (
          <PillButton variant="secondary" style={styles.choice} {...named(common('edit'))} onPress={edit} />
        )}
        {!awaits && (
          <PillButton
            variant="secondary"
            style={styles.choice}
            {...named(common('retry'))}
            onPress={() => attempt.run(() => retryRefused(key))}
          />
        )}
        {!canPost && lines.length > 0 && (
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
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
