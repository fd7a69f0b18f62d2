import { MOST_WHYS } from '@incident/core/records/analysis';
import { useText } from '../../i18n/useText';
import { TextField } from '../kit/TextField';

type Props = {
  whys: readonly string[];
  /** Shown on each link that is missing. */
  error: string | undefined;
  onChange: (whys: string[] | undefined) => void;
};

/** Each answer brings up the next "why?", until the user stops. */
export function WhyChain({ whys, error, onChange }: Props) {
  const t = useText('analysis');

  function answer(index: number, text: string): void {
    const next = Object.assign([...whys], { [index]: text });
    while (next.at(-1) === '') next.pop();
    onChange(next.length ? next : undefined);
  }

  const gap = whys.findIndex((why) => !why.trim());
  return [...whys, '']
    .slice(0, MOST_WHYS)
    .map((why, index) => (
      <TextField
        key={index}
        multiline
        short
        label={t(index === 0 ? 'firstWhy' : 'nextWhy', { number: index + 1 })}
        hint={index === whys.length && index > 0 ? t('stopHint') : undefined}
        value={why}
        error={index === (gap < 0 ? Math.max(0, whys.length - 1) : gap) ? error : undefined}
        onChangeText={(text) => answer(index, text)}
      />
    ));
}
