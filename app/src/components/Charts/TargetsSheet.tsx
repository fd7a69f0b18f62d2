import { targetLimits, type Targets } from '@incident/core/records/organisation';
import { withDecimalMark } from '@incident/core/text/format';
import { parseSmallNumber } from '@incident/core/text/parseNumber';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useTypedValue } from '../../hooks/useTypedValue';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { save, useOrganisation } from '../../store/records';
import { AppText } from '../kit/AppText';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { TypedField } from '../shared/typing/TypedField';

const SCOPE = 'targets';

function TargetField({ name }: { name: keyof Targets }) {
  const t = useText('targets');
  const field = useText('fields');
  const language = useLanguage();
  const organisation = useOrganisation();
  const max = targetLimits[name];
  const typed = useTypedValue<number | null>({
    name: `${SCOPE}/${name}`,
    shown: withDecimalMark(String(organisation[name] ?? ''), language),
    read(text) {
      const fault = { fault: t('outOfRange', { max }) };
      try {
        const value = parseSmallNumber(text.replace(/\s*%$/, '')) ?? null;
        return value === null || (value >= 0 && value <= max) ? { value } : fault;
      } catch {
        return fault;
      }
    },
    onValue: (value) =>
      save({ entity: 'organisation', recordId: organisation.id, fields: { [name]: value } }),
  });
  return <TypedField label={field(name)} inputMode="decimal" typed={typed} />;
}

export function TargetsSheet({ onClose }: { onClose: () => void }) {
  const t = useText('targets');
  const common = useText('common');
  const finish = useAfterTyping(SCOPE, onClose);
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={<PillButton label={common('done')} onPress={finish} />}
    >
      <AppText>{t('hint')}</AppText>
      {(Object.keys(targetLimits) as (keyof Targets)[]).map((name) => (
        <TargetField key={name} name={name} />
      ))}
    </Sheet>
  );
}
