import { formLimits } from '@incident/core/forms/customForm';
import { isBlank, labelIn } from '@incident/core/forms/definition';
import { labelLanguages, type Label, type Section } from '@incident/core/records/question';
import { blankLabel, freshKey, moved, withSection, type FormDraft } from '@incident/core/forms/draft';
import { newId } from '../../device/ids';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { ConditionEditor } from './ConditionEditor';
import { EditorRow } from './EditorRow';
import { ItemActions } from './ItemActions';
import { LabelFields } from './LabelFields';
import { QuestionEditor } from './QuestionEditor';

type Props = {
  draft: FormDraft;
  section: Section;
  inUse: ReadonlySet<string>;
  /** The section or question that is being edited. */
  openItem: string | undefined;
  onOpen: (item: string | undefined) => void;
  errorFor: (key: string) => string | undefined;
  onChange: (draft: FormDraft) => void;
};

export const sectionItem = (key: string) => `section:${key}`;

export function SectionEditor({ draft, section, inUse, openItem, onOpen, errorFor, onChange }: Props) {
  const t = useText('formEditor');
  const language = useLanguage();
  const { key, title, questions, retired } = section;
  const name = labelIn(title, language) || t('newSection');
  const index = draft.sections.indexOf(section);
  const set = (changes: Partial<Section>) => onChange(withSection(draft, key, { ...section, ...changes }));
  const opening = (item: string) => ({
    open: openItem === item,
    onToggle: () => onOpen(openItem === item ? undefined : item),
  });
  const untranslated = (label: Label) =>
    !isBlank(label) && labelLanguages.some((code) => !label[code]) && t('untranslated');

  function addQuestion(): void {
    const question = { key: freshKey('q', newId()), type: 'ynu', label: blankLabel(), need: true } as const;
    set({ questions: [...questions, question] });
    onOpen(question.key);
  }

  return (
    <Card gap="xs">
      <EditorRow
        {...opening(sectionItem(key))}
        title={name}
        variant="heading"
        traits={[retired && t('retired'), section.when && t('conditional'), untranslated(title)]}
        retired={retired}
        error={errorFor(key)}
      >
        {!retired && (
          <>
            <LabelFields
              label={t('sectionTitle')}
              value={title}
              maxLength={formLimits.label}
              autoFocus={isBlank(title)}
              onChange={(wording) => set({ title: wording })}
            />
            <ConditionEditor draft={draft} when={section.when} onChange={(when) => set({ when })} />
          </>
        )}
        <ItemActions
          name={name}
          retired={retired}
          inUse={inUse.has(sectionItem(key)) || questions.length > 0}
          isFirst={index === 0}
          isLast={index === draft.sections.length - 1}
          onMove={(by) => onChange({ ...draft, sections: moved(draft.sections, index, by) })}
          onRetire={(isRetired) => set({ retired: isRetired })}
          onRemove={() => onChange(withSection(draft, key, undefined))}
        />
      </EditorRow>
      {questions.map((question) => (
        <EditorRow
          key={question.key}
          {...opening(question.key)}
          title={labelIn(question.label, language) || t('newQuestion')}
          variant="label"
          traits={
            question.retired || retired
              ? [t('retired')]
              : [
                  t(question.type),
                  question.need && t('needed'),
                  question.when && t('conditional'),
                  untranslated(question.label),
                ]
          }
          retired={question.retired || retired}
          error={errorFor(question.key)}
        >
          <QuestionEditor {...{ draft, question, inUse, onChange }} />
        </EditorRow>
      ))}
      {!retired && (
        <PillButton
          variant="text"
          icon="add"
          label={t('addQuestion')}
          accessibilityLabel={t('addQuestionTo', { name })}
          onPress={addQuestion}
        />
      )}
    </Card>
  );
}
