import { formLimits, NAME_FIELD } from '@incident/core/forms/customForm';
import { blankLabel, freshKey, keysInUse, type FormDraft } from '@incident/core/forms/draft';
import { ownName } from '@incident/core/forms/formName';
import { useMemo, useState } from 'react';
import { newId } from '../../device/ids';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { LabelFields } from './LabelFields';
import { SectionEditor, sectionItem } from './SectionEditor';

type Props = {
  draft: FormDraft;
  status: string;
  errorFor: (key: string) => string | undefined;
  onChange: (draft: FormDraft) => void;
};

export function DraftEditor({ draft, status, errorFor, onChange }: Props) {
  const t = useText('formEditor');
  const published = useRecords('form');
  const inUse = useMemo(() => keysInUse(published), [published]);
  const [openItem, setOpenItem] = useState<string>();

  function addSection(): void {
    const section = { key: freshKey('s', newId()), title: blankLabel(), questions: [] };
    onChange({ ...draft, sections: [...draft.sections, section] });
    setOpenItem(sectionItem(section.key));
  }

  return (
    <>
      <Card>
        <LabelFields
          label={t('name')}
          value={draft.name}
          maxLength={formLimits.label}
          error={errorFor(NAME_FIELD) || undefined}
          onChange={(name) => onChange({ ...draft, name: ownName(name) })}
        />
        <AppText variant="caption">{status}</AppText>
      </Card>
      {draft.sections.map((section) => (
        <SectionEditor
          key={section.key}
          {...{ draft, section, inUse, openItem, errorFor, onChange }}
          onOpen={setOpenItem}
        />
      ))}
      {draft.sections.length < formLimits.sections && (
        <PillButton variant="secondary" icon="add" label={t('addSection')} onPress={addSection} />
      )}
    </>
  );
}
