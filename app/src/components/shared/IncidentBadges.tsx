import type { Incident, IncidentStatus, Severity } from '@incident/core/records/incident';
import { describeStatus } from '@incident/core/rules/statusWords';
import { phrase } from '@incident/core/text/translate';
import { nearMissLabel, severityLabels } from '@incident/core/text/vocabulary';
import { useLanguage } from '../../i18n/language';
import type { Tone } from '../../theme';
import { Badge } from '../kit/Badge';

const IMPORTED = phrase('list', 'imported');
const VOIDED = phrase('voiding', 'voided');
const BY_POSTER = phrase('list', 'byPoster');

const statusTones: Record<IncidentStatus, Tone> = {
  draft: 'neutral',
  reported: 'info',
  investigating: 'info',
  actions_open: 'info',
  closed: 'success',
};
const severityTones: Record<Severity, Tone> = {
  minor: 'success',
  moderate: 'warning',
  serious: 'danger',
  fatal: 'danger',
};

type Props = {
  incident: Pick<Incident, 'status' | 'voidReason' | 'severity' | 'nearMiss' | 'importId' | 'posterId'>;
};

/** `brief` leaves out why it was voided. */
export function StatusBadge({ incident, brief }: Props & { brief?: boolean }) {
  const language = useLanguage();
  const label = brief && incident.voidReason ? VOIDED[language] : describeStatus(incident, language);
  return incident.voidReason ? (
    <Badge label={label} tone="neutral" icon="ban-outline" />
  ) : (
    <Badge label={label} tone={statusTones[incident.status]} />
  );
}

export function SeverityBadge({ severity }: { severity: Severity | undefined }) {
  const language = useLanguage();
  return severity && <Badge label={severityLabels[severity][language]} tone={severityTones[severity]} />;
}

export function IncidentBadges({ incident }: Props) {
  const { severity, nearMiss, importId, posterId } = incident;
  const language = useLanguage();
  return (
    <>
      <StatusBadge incident={incident} />
      <SeverityBadge severity={severity} />
      {nearMiss && <Badge label={nearMissLabel[language]} tone="neutral" />}
      {!!posterId && <Badge label={BY_POSTER[language]} tone="neutral" icon="qr-code-outline" />}
      {!!importId && <Badge label={IMPORTED[language]} tone="neutral" />}
    </>
  );
}
