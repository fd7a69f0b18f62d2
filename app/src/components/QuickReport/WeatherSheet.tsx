import { weatherSchema, type Weather } from '@incident/core/records/incident';
import { capitalise } from '@incident/core/text/capitalise';
import { MANUAL_CODES } from '@incident/core/weather/conditions';
import {
  describeCompassPoint,
  describeCondition,
  describeWind,
  type WeatherReading,
} from '@incident/core/weather/describe';
import {
  beaufortOf,
  COMPASS_POINTS,
  compassPointOf,
  degreesOf,
  kmhOfBeaufort,
  MAX_BEAUFORT,
} from '@incident/core/weather/wind';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useSmallNumber } from '../../hooks/useSmallNumber';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { Sheet } from '../kit/Sheet';
import { TypedField } from '../shared/typing/TypedField';

type Props = {
  /** What typed text is kept under. */
  scope: string;
  weather: Weather | undefined;
  onChange: (weather: Weather | undefined) => void;
  onClose: () => void;
};

const FORCES = Array.from({ length: MAX_BEAUFORT + 1 }, (_, force) => ({
  value: `${force}`,
  label: `${force}`,
}));

export function WeatherSheet({ scope, weather, onChange, onClose }: Props) {
  const t = useText('circumstances');
  const common = useText('common');
  const { language } = useFormat();
  const { source, ...reading } = weather ?? { source: undefined };
  const { tempC, code, windKmh, windDirDeg }: WeatherReading = reading;

  function change(values: WeatherReading) {
    const next = { ...reading, ...values };
    const known = Object.entries(next).filter(([, value]) => value !== undefined);
    onChange(known.length > 0 ? { ...Object.fromEntries(known), source: 'manual' } : undefined);
  }

  const typed = useSmallNumber({
    name: scope,
    value: tempC,
    schema: weatherSchema.shape.tempC,
    onValue: (degrees) => change({ tempC: degrees }),
  });
  const isBelowZero = /^[-−]/.test(typed.text);
  const done = useAfterTyping(scope, onClose);

  const conditions = [...new Set([...MANUAL_CODES, code ?? 0])].flatMap((option) => {
    const name = describeCondition(option, language);
    return name ? [{ value: `${option}`, label: capitalise(name) }] : [];
  });

  return (
    <Sheet
      title={t('weather')}
      onClose={onClose}
      footer={<PillButton label={common('done')} onPress={done} />}
    >
      <TypedField
        typed={typed}
        label={t('temperature')}
        suffix="°C"
        inputMode="decimal"
        // The decimal keypad of an iPhone has no minus.
        trailing={
          <RoundButton
            variant="plain"
            icon={isBelowZero ? 'add-circle-outline' : 'remove-circle-outline'}
            label={t('belowZero')}
            onPress={() => typed.type(isBelowZero ? typed.text.slice(1) : `-${typed.text}`)}
          />
        }
      />
      <ChoiceChips
        label={t('condition')}
        options={conditions}
        value={code?.toString()}
        onChange={(picked) => change({ code: Number(picked) })}
        onClear={() => change({ code: undefined })}
      />
      <ChoiceChips
        label={t('windForce')}
        hint={describeWind({ windKmh }, language)}
        options={FORCES}
        value={windKmh === undefined ? undefined : `${beaufortOf(windKmh)}`}
        onChange={(force) => change({ windKmh: kmhOfBeaufort(Number(force)) })}
        onClear={() => change({ windKmh: undefined })}
      />
      <ChoiceChips
        label={t('windFrom')}
        options={COMPASS_POINTS.map((point) => ({
          value: point,
          label: describeCompassPoint(point, language),
        }))}
        value={windDirDeg === undefined ? undefined : compassPointOf(windDirDeg)}
        onChange={(point) => change({ windDirDeg: degreesOf(point) })}
        onClear={() => change({ windDirDeg: undefined })}
      />
      {source === 'auto' && <AppText variant="caption">{t('weatherCredit')}</AppText>}
    </Sheet>
  );
}
