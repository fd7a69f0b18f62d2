import { formLimits } from '@incident/core/forms/customForm';
import { isBlank, labelIn } from '@incident/core/forms/definition';
import { QUESTION_TYPES, type Question, type QuestionType } from '@incident/core/records/question';
import { blankLabel, moveQuestion, withQuestion, type FormDraft } from '@incident/core/forms/draft';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useFormLibrary } from '../../store/forms';
import { HealthDataToggle } from './HealthDataToggle';
import { SelectField } from '../kit/SelectField';
import { TextField } from '../kit/TextField';
import { Toggle } from '../kit/Toggle';
import { ConditionEditor } from './ConditionEditor';
import { ItemActions } from './ItemActions';
import { LabelFields } from './LabelFields';
import { newOption, OptionsEditor } from './OptionsEditor';

type Props = {
  draft: FormDraft;
  question: Question;
  inUse: ReadonlySet<string>;
  onChange: (draft: FormDraft) => void;
};

const hasOptions = (type: QuestionType) => type === 'one' || type === 'many';
const hasUnit = (type: QuestionType) => type === 'number' || type === 'int';

export function QuestionEditor({ draft, question, inUse, onChange }: Props) {
  const t = useText('formEditor');
  const language = useLanguage();
  const { key, type, label, help, retired, unit = '' } = question;
  const publishedUnit = useFormLibrary().origin(key)[0]?.question.unit ?? '';
  const isInUse = inUse.has(key);
  const set = (changes: Partial<Question>) => onChange(withQuestion(draft, key, { ...question, ...changes }));

  const setType = (picked: QuestionType) =>
    set({
      type: picked,
      options: hasOptions(picked) ? (question.options ?? [newOption(), newOption()]) : undefined,
      unit: hasUnit(picked) ? question.unit : undefined,
    });

  return (
    <>
      {!retired && (
        <>
          <LabelFields
            label={t('question')}
            value={label}
            maxLength={formLimits.label}
            autoFocus={isBlank(label)}
            onChange={(wording) => set({ label: wording })}
          />
          <SelectField
            label={t('type')}
            options={QUESTION_TYPES.filter((value) => value !== 'controls' || value === type).map(
              (value) => ({ value, label: t(value) }),
            )}
            value={type}
            disabled={isInUse}
            hint={isInUse ? t('typeLocked') : undefined}
            onChange={setType}
          />
          {hasOptions(type) && (
            <OptionsEditor question={question} inUse={inUse} onChange={(options) => set({ options })} />
          )}
          {hasUnit(type) && (
            <TextField
              label={t('unit')}
              value={unit}
              maxLength={formLimits.unit}
              editable={!isInUse || unit !== publishedUnit}
              hint={isInUse ? t('unitLocked') : undefined}
              onChangeText={(typed) => set({ unit: typed })}
            />
          )}
          <LabelFields
            label={t('help')}
            value={help ?? blankLabel()}
            maxLength={formLimits.help}
            onChange={(wording) => set({ help: wording })}
          />
          <Toggle
            label={t('needed')}
            hint={t('neededHint')}
            value={question.need ?? false}
            onChange={(need) => set({ need })}
          />
          <HealthDataToggle question={question} onChange={(sensitivity) => set({ sensitivity })} />
          <ConditionEditor
            draft={draft}
            ownKey={key}
            when={question.when}
            onChange={(when) => set({ when })}
          />
        </>
      )}
      <ItemActions
        name={labelIn(label, language) || t('newQuestion')}
        retired={retired}
        inUse={isInUse}
        isFirst={draft.sections[0]?.questions[0] === question}
        isLast={draft.sections.at(-1)?.questions.at(-1) === question}
        onMove={(by) => onChange(moveQuestion(draft, key, by))}
        onRetire={(isRetired) => set({ retired: isRetired })}
        onRemove={() => onChange(withQuestion(draft, key, undefined))}
      />
    </>
  );
}
