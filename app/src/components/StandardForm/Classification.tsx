import type { Incident } from '@incident/core/records/incident';
import { categoryLabels, nearMissLabel } from '@incident/core/text/vocabulary';
import { useAttempt } from '../../hooks/useAttempt';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';

/** What the reporter chose, for the coordinator to correct. */
export function Classification({ incident }: { incident: Incident }) {
  const t = useText('standard');
  const field = useText('fields');
  const { options, phrase } = useFormat();
  const attempt = useAttempt();
  const sites = useSiteOptions(incident.siteId);
  const disabled = incident.status === 'closed';
  const set = (fields: Record<string, unknown>) =>
    attempt.run(() => save({ entity: 'incident', recordId: incident.id, fields }));

  return (
    <>
      {attempt.error && <Notice tone="danger" text={attempt.error} />}
      <ChoiceChips
        label={field('category')}
        options={options(categoryLabels)}
        value={incident.category}
        disabled={disabled}
        onChange={(category) => set({ category })}
      />
      <Field label={t('kind')}>
        <Segments
          label={t('kind')}
          options={[
            { value: 'incident', label: t('incident') },
            { value: 'nearMiss', label: phrase(nearMissLabel) },
          ]}
          value={incident.nearMiss ? 'nearMiss' : 'incident'}
          disabled={disabled}
          onChange={(kind) => set({ nearMiss: kind === 'nearMiss' })}
        />
      </Field>
      {sites.length > 0 && (
        <SelectField
          label={field('siteId')}
          options={sites}
          value={incident.siteId}
          disabled={disabled}
          onChange={(siteId) => set({ siteId })}
          onClear={() => set({ siteId: null })}
        />
      )}
    </>
  );
}
