import type { Fetched } from '../../api/useFetched';
import { useText } from '../../i18n/useText';
import { Notice } from '../kit/Notice';

export function FetchError({ of: { error, reload } }: { of: Fetched<unknown> }) {
  const t = useText('common');
  return error ? (
    <Notice tone="warning" text={error} action={{ label: t('retry'), onPress: reload }} />
  ) : null;
}
