import type { Text } from '@incident/core/text/define';
import { translator, type Translate } from '@incident/core/text/translate';
import { useMemo } from 'react';
import { useLanguage } from './language';

export function useText<Key extends string>(text: Text<Key>): Translate<Key> {
  const language = useLanguage();
  return useMemo(() => translator(text, language), [text, language]);
}
