import { weatherSchema, type Weather } from '@incident/core/records/incident';
import { problemFromIssue } from '@incident/core/records/values';
import { capitalise } from '@incident/core/text/capitalise';
import { parseNumber } from '@incident/core/text/parseNumber';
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
import { useState } from 'react';
import { commonText } from '../../i18n/common';
import { circumstanceText } from '../../i18n/report';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { AppText } from '../AppText';
import { ChoiceChips } from '../ChoiceChips';
import { PillButton } from '../PillButton';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

type Props = {
  weather: Weather | undefined;
  onChange: (weather: Weather | undefined) => void;
  onClose: () => void;
};

const FORCES = Array.from({ length: MAX_BEAUFORT + 1 }, (_, force) => ({
  value: `${force}`,
  label: `${force}`,
}));

/** No temperature is in the thousands, so `1.250` has one reading here. */
function readTemperature(typed: string): number | undefined {
  const parsed = parseNumber(typed);
  if (parsed.kind === 'ambiguous') return parsed.asDecimal;
  if (parsed.kind === 'number') return parsed.value;
  return parsed.kind === 'empty' ? undefined : NaN;
}

export function WeatherSheet({ weather, onChange, onClose }: Props) {
  const t = useText(circumstanceText);
  const common = useText(commonText);
  const describe = useProblemText();
  const { language, number } = useFormat();
  const { source, ...reading } = weather ?? { source: undefined };
  const { tempC, code, windKmh, windDirDeg }: WeatherReading = reading;
  const [typed, setTyped] = useState(tempC === undefined ? '' : number(tempC));
  const [checked, setChecked] = useState(false);

  function change(values: WeatherReading) {
    const next = { ...reading, ...values };
    const known = Object.entries(next).filter(([, value]) => value !== undefined);
    onChange(known.length > 0 ? { ...Object.fromEntries(known), source: 'manual' } : undefined);
  }

  function faultIn(text: string): string | undefined {
    const value = readTemperature(text);
    if (Number.isNaN(value)) return t('unreadableNumber');
    const [issue] = weatherSchema.shape.tempC.safeParse(value).error?.issues ?? [];
    return issue && describe(problemFromIssue(issue));
  }

  function type(text: string) {
    setTyped(text);
    change({ tempC: faultIn(text) ? undefined : readTemperature(text) });
  }

  const conditions = [...new Set([...MANUAL_CODES, code ?? 0])].flatMap((option) => {
    const name = describeCondition(option, language);
    return name ? [{ value: `${option}`, label: capitalise(name) }] : [];
  });
  const fault = faultIn(typed);

  return (
    <Sheet
      title={t('weather')}
      onClose={onClose}
      footer={<PillButton label={common('done')} onPress={() => (fault ? setChecked(true) : onClose())} />}
    >
      <TextField
        label={t('temperature')}
        suffix="°C"
        inputMode="decimal"
        value={typed}
        onChangeText={type}
        error={checked || typed.length > 1 ? fault : undefined}
        // The decimal keypad of an iPhone has no minus.
        trailing={
          <RoundButton
            variant="plain"
            icon={typed.startsWith('-') ? 'add-circle-outline' : 'remove-circle-outline'}
            label={t('belowZero')}
            onPress={() => type(typed.startsWith('-') ? typed.slice(1) : `-${typed}`)}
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
