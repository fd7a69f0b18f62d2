import type { YesNoUnknown } from '@incident/core/records/incident';
import { yesNoUnknownLabels } from '@incident/core/text/vocabulary';
import { Linking } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/toast';

type Props = { value: YesNoUnknown | undefined; onChange: (value: YesNoUnknown | undefined) => void };

export function AnyoneHurt({ value, onChange }: Props) {
  const t = useText('report');
  const format = useFormat();
  const call = () => void Linking.openURL('tel:112').catch(() => toast(t('cannotCall'), 'error'));
  return (
    <>
      <ChoiceChips
        label={t('anyoneHurt')}
        options={format.options(yesNoUnknownLabels)}
        value={value}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
      {value === 'yes' && (
        <Notice
          tone="danger"
          icon="call-outline"
          title={t('callFirst')}
          text={t('callFirstWhy')}
          action={{ label: t('call'), onPress: call }}
        />
      )}
    </>
  );
}
