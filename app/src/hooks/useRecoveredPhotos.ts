import { useEffect, useEffectEvent } from 'react';
import { toast } from '../components/kit/toast';
import { useText } from '../i18n/useText';
import { recoverPhotos } from '../store/pendingPhotos';

/** For the root of the screens, which is built anew whether Android ended the app or only its screens. */
export function useRecoveredPhotos(): void {
  const t = useText('photos');
  const recover = useEffectEvent(async () => {
    const outcome = await recoverPhotos().catch(() => 'failed' as const);
    if (outcome === 'failed') toast(t('failed'), 'error');
    else if (outcome) toast(t(`recovered.${outcome}`), 'info');
  });
  useEffect(() => void recover(), []);
}
