import { factorName, factorOptions } from '@incident/core/investigation/causes';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useFormLibrary } from '../../store/forms';
import { ChoiceChips } from '../kit/ChoiceChips';

type Props = { value: string | undefined; error: string | undefined; onChange: (factor: string) => void };

/** The factors of today's form, and the chosen one even if that is no longer among them. */
export function FactorChips(props: Props) {
  const t = useText('investigation');
  const field = useText('fields');
  const language = useLanguage();
  const library = useFormLibrary();
  const offered = factorOptions(library).flatMap(({ code, retired }) => (retired ? [] : code));
  const options = [...new Set([...offered, ...(props.value ? [props.value] : [])])].map((value) => ({
    value,
    label: factorName(library, value, language),
  }));
  return <ChoiceChips label={field('factor')} hint={t('factorHint')} options={options} {...props} />;
}
