import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { Screen } from '../components/shared/Screen';
import { SectionHeading } from '../components/kit/SectionHeading';
import { RefusedCard } from '../components/SyncStatus/RefusedCard';
import { Summary } from '../components/SyncStatus/Summary';
import { WaitingRow } from '../components/SyncStatus/WaitingRow';
import { useText } from '../i18n/useText';
import { useSyncStatus } from '../store/sync';

/** Of each list. The rest move up as these are sent or dealt with. */
const SHOWN = 50;

export function SyncStatus() {
  const t = useText('syncStatus');
  const records = [...useSyncStatus((status) => status.unsynced).values()];
  const refused = records.flatMap(({ entries }) => entries.filter((entry) => entry.refusal));
  const waiting = records.flatMap(({ recordId, entries }) => {
    const [first, ...rest] = entries.filter((entry) => !entry.refusal);
    return first ? [{ recordId, entries: [first, ...rest] as const }] : [];
  });
  const more = (total: number) =>
    total > SHOWN && <AppText variant="caption">{t('more', { count: total - SHOWN })}</AppText>;

  return (
    <Screen title={t('title')} width="narrow">
      <Summary />
      {refused.length > 0 && <SectionHeading title={t('refusedHeading')} />}
      {refused.slice(0, SHOWN).map((entry) => (
        <RefusedCard key={entry.key} entry={entry} />
      ))}
      {more(refused.length)}
      {waiting.length > 0 && (
        <Card title={t('waitingHeading')} gap="xs">
          {waiting.slice(0, SHOWN).map(({ recordId, entries }) => (
            <WaitingRow key={recordId} entries={entries} />
          ))}
          {more(waiting.length)}
        </Card>
      )}
    </Screen>
  );
}
