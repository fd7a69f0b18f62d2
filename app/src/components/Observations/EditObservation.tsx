import { siteAt, tellsSite } from '@incident/core/geo/distance';
import type { Observation, ObservationType } from '@incident/core/records/observation';
import { observationTypeLabels } from '@incident/core/text/vocabulary';
import { StackActions, useNavigation } from '@react-navigation/native';
import { usePosition } from '../../device/usePosition';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { withReplaced } from '../../store/photos';
import { useRecords } from '../../store/records';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { EditorScreen } from '../shared/EditorScreen';
import { SelectField } from '../kit/SelectField';
import { TextField } from '../kit/TextField';
import { TitleFields } from '../shared/TitleFields';
import { observationIcons, recordedTypes } from './types';

type Props = { observation: Observation | undefined; type: ObservationType };

export function EditObservation({ observation, type }: Props) {
  const t = useText('observations');
  const field = useText('fields');
  const language = useLanguage();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const position = usePosition(!observation);
  const inUse = useRecords('site').filter((site) => !site.archived);
  const here = position.status === 'found' ? position.fix : undefined;
  const editor = useRecordEditor('observation', observation, {
    type,
    ...here,
    siteId: here && tellsSite(here) ? siteAt(here, inUse)?.id : undefined,
  });
  const { values, set, errorFor } = editor;
  const sites = useSiteOptions(values.siteId);
  const types = [...new Set([...recordedTypes, type])].map((value) => ({
    value,
    label: observationTypeLabels[value][language],
    icon: observationIcons[value],
  }));
  const leave = (id: string) =>
    observation ? goBack() : navigation.dispatch(StackActions.replace('ObservationDetail', { id }));

  return (
    <EditorScreen
      title={t(observation ? 'edit' : 'new')}
      editor={editor}
      saveLabel={t('save')}
      onSave={() => editor.submit(leave)}
    >
      <Card gap="lg">
        <ChoiceChips
          label={field('type')}
          options={types}
          value={values.type}
          onChange={(chosen) => set({ type: chosen })}
        />
        <TitleFields editor={editor} />
        <PhotoPicker
          label={field('photoPaths')}
          paths={values.photoPaths ?? []}
          destination={{ to: 'observation', ...editor.kept }}
          onAdd={(path) => set(({ photoPaths = [] }) => ({ photoPaths: [...photoPaths, path] }))}
          saved={observation?.photoPaths}
          onReplace={(path, marked) =>
            set(({ photoPaths = [] }) => ({ photoPaths: withReplaced(photoPaths, path, marked) }))
          }
          onRemove={(path) =>
            set(({ photoPaths = [] }) => ({ photoPaths: photoPaths.filter((other) => other !== path) }))
          }
        />
        {sites.length > 0 && (
          <SelectField
            label={field('siteId')}
            placeholder={t('noSite')}
            options={sites}
            value={values.siteId}
            onChange={(siteId) => set({ siteId })}
            onClear={() => set({ siteId: undefined })}
          />
        )}
        <TextField
          label={field('address')}
          hint={observation || editor.isRestored ? undefined : t(position.status)}
          value={values.address ?? ''}
          error={errorFor('address')}
          onChangeText={(address) => set({ address })}
        />
      </Card>
    </EditorScreen>
  );
}
