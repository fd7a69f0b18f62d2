import './language';
import { withPlainValues, type Namespace, type Translate } from '@incident/core/text/translate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** One catalogue in the user's language, with typed keys. */
export function useText<Name extends Namespace>(namespace: Name): Translate<Name> {
  const { t } = useTranslation<string>(namespace);
  return useMemo(() => withPlainValues<Name>(t), [t]);
}
