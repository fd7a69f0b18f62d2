import { describeAccuracy, describeCoordinates } from '@incident/core/geo/describe';
import type { ReportValues } from '@incident/core/report/input';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { TextField } from '../kit/TextField';

type Props = {
  values: ReportValues;
  error?: string;
  onAddress: (address: string) => void;
  /** Absent while there is no position to offer. */
  onHere?: (happenedHere: boolean) => void;
  onClose: () => void;
};

export function PlaceSheet({ values, error, onAddress, onHere, onClose }: Props) {
  const t = useText('circumstances');
  const common = useText('common');
  const language = useLanguage();
  const { address = '', addressSource, lat, lng } = values;
  const placed = lat !== undefined && lng !== undefined;
  return (
    <Sheet
      title={t('where')}
      onClose={onClose}
      footer={<PillButton label={common('done')} onPress={onClose} />}
    >
      <TextField
        label={t('address')}
        placeholder={t('addressExample')}
        value={address}
        onChangeText={onAddress}
        onSubmitEditing={onClose}
        autoFocus={!address}
        returnKeyType="done"
        hint={addressSource && addressSource !== 'manual' ? t('credit') : undefined}
        error={error}
      />
      {placed ? (
        <ListRow
          icon="locate-outline"
          title={describeCoordinates({ ...values, lat, lng }, language)}
          subtitle={describeAccuracy(values, language)}
        />
      ) : (
        values.locationOff && <AppText variant="caption">{t('locationOff')}</AppText>
      )}
      {onHere && (
        <PillButton
          variant="secondary"
          label={t(placed ? 'removePosition' : 'usePosition')}
          onPress={() => onHere(!placed)}
        />
      )}
    </Sheet>
  );
}
