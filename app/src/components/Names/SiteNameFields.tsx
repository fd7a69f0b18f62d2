import { siteNameKeys, type SiteNames } from '@incident/core/records/site';
import { textLimits } from '@incident/core/records/values';
import { useState } from 'react';
import { useText } from '../../i18n/useText';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { EarlierNames } from './EarlierNames';

type Props = { values: SiteNames; onChange: (changed: SiteNames) => void };

/** What a site proposes in the form of the reports made there. */
export function SiteNameFields({ values, onChange }: Props) {
  const t = useText('names');
  const field = useText('fields');
  const [entered, setEntered] = useState<string>();
  return siteNameKeys.map((key, index) => {
    const set = (name: string) => onChange({ [key]: name || undefined });
    return (
      <Stack key={key} gap="xs">
        <TextField
          label={field(key)}
          hint={index === siteNameKeys.length - 1 ? t('siteHint') : undefined}
          maxLength={textLimits.name}
          value={values[key] ?? ''}
          onChangeText={set}
          onFocus={() => setEntered(key)}
        />
        {entered === key && <EarlierNames questionKey={key} typed={values[key] ?? ''} onPick={set} />}
      </Stack>
    );
  });
}
