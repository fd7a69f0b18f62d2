import { categoryLabels } from '@incident/core/text/vocabulary';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { SelectField } from '../kit/SelectField';
import type { Choices } from './choices';
import { Pair } from './Pair';
import type { NamedTarget } from './useTargets';

/** No target has such a key. */
const [KEEP, LEAVE_OUT] = [' keep', ' leave out'];

export function ColumnsCard({ reply, options, onChange, targets }: Choices & { targets: NamedTarget[] }) {
  const t = useText('imports');
  const format = useFormat();
  const choices = [
    { value: KEEP, label: t('keepColumn') },
    { value: LEAVE_OUT, label: t('notImported') },
    ...targets.map(({ key, label }) => ({ value: key, label })),
  ];
  const leftOut = options.leaveOut ?? [];
  const mapping = options.columns
    ? Object.entries(options.columns)
    : reply.columns.flatMap(({ target, heading }) => (target ? [[target, heading] as const] : []));
  const defaultCategory = options.defaults?.category;
  const needsCategory =
    !mapping.some(([target]) => target === 'category') ||
    reply.problems.some(({ code }) => code === 'import_no_category');

  function send(heading: string, target: string) {
    const others = Object.fromEntries(mapping.filter(([, from]) => from !== heading));
    onChange({
      columns: target === KEEP || target === LEAVE_OUT ? others : { ...others, [target]: heading },
      leaveOut: [...leftOut.filter((one) => one !== heading), ...(target === LEAVE_OUT ? [heading] : [])],
    });
  }

  return (
    <Card
      title={t('columns')}
      trailing={
        <Badge
          label={t('mapped', { used: reply.columns.length - leftOut.length, all: reply.columns.length })}
        />
      }
    >
      <AppText variant="caption">{t('columnsHint')}</AppText>
      {reply.columns.map(({ heading, example, dateOrder }) => (
        <Pair
          key={heading}
          name={heading}
          detail={[example, dateOrder && t(dateOrder)].filter(Boolean).join(' · ')}
        >
          <SelectField
            hideLabel
            label={heading}
            options={choices}
            value={
              mapping.find(([, from]) => from === heading)?.[0] ??
              (leftOut.includes(heading) ? LEAVE_OUT : KEEP)
            }
            onChange={(target) => send(heading, target)}
          />
        </Pair>
      ))}
      {(needsCategory || !!defaultCategory) && (
        <SelectField
          label={t('defaultCategory')}
          options={format.options(categoryLabels)}
          value={defaultCategory === undefined ? undefined : String(defaultCategory)}
          onChange={(category) => onChange({ defaults: { category } })}
          onClear={() => onChange({ defaults: undefined })}
        />
      )}
    </Card>
  );
}
