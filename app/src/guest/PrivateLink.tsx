import { useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { Card } from '../components/kit/Card';
import { PillButton } from '../components/kit/PillButton';
import { useText } from '../i18n/useText';
import { privateLink } from './address';

/** Browsers offer sharing and copying only on HTTPS, so the link is also there to select. */
export function PrivateLink({ receipt }: { receipt: string }) {
  const t = useText('guest');
  const common = useText('common');
  const [isCopied, setCopied] = useState(false);
  const url = privateLink(receipt);
  const ignore = () => {};
  return (
    <Card title={t('link')} gap="sm">
      <AppText>{t('linkWhy')}</AppText>
      <AppText variant="caption" selectable>
        {url}
      </AppText>
      {'share' in navigator && (
        <PillButton
          variant="secondary"
          icon="share-outline"
          label={t('saveLink')}
          onPress={() => void navigator.share({ url }).catch(ignore)}
        />
      )}
      {'clipboard' in navigator && (
        <PillButton
          variant="secondary"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={isCopied ? common('copied') : t('copyLink')}
          onPress={() => void navigator.clipboard.writeText(url).then(() => setCopied(true), ignore)}
        />
      )}
    </Card>
  );
}
