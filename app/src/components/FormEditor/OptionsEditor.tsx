import { formLimits } from '@incident/core/forms/customForm';
import { labelIn } from '@incident/core/forms/definition';
import type { Option, Question } from '@incident/core/records/question';
import { blankLabel, freshKey, moved } from '@incident/core/forms/draft';
import { newId } from '../../device/ids';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { ItemActions } from './ItemActions';
import { LabelFields } from './LabelFields';

export const newOption = (): Option => ({ code: freshKey('o', newId()), label: blankLabel() });

type Props = { question: Question; inUse: ReadonlySet<string>; onChange: (options: Option[]) => void };

export function OptionsEditor({ question: { key, options = [] }, inUse, onChange }: Props) {
  const t = useText('formEditor');
  const language = useLanguage();
  const replace = (option: Option, ...others: Option[]) =>
    onChange(options.flatMap((found) => (found === option ? others : found)));
  return (
    <>
      {options.map((option, index) => {
        const position = t('option', { number: index + 1 });
        const name = labelIn(option.label, language) || position;
        return (
          <Stack key={option.code} gap="sm">
            {option.retired ? (
              <AppText color="muted">{`${name} · ${t('retired')}`}</AppText>
            ) : (
              <LabelFields
                label={position}
                value={option.label}
                maxLength={formLimits.label}
                onChange={(label) => replace(option, { ...option, label })}
              />
            )}
            <ItemActions
              name={name}
              retired={option.retired}
              inUse={inUse.has(`${key}.${option.code}`)}
              isFirst={index === 0}
              isLast={index === options.length - 1}
              onMove={(by) => onChange(moved(options, index, by))}
              onRetire={(retired) => replace(option, { ...option, retired })}
              onRemove={() => replace(option)}
            />
          </Stack>
        );
      })}
      {options.length < formLimits.options && (
        <Row>
          <Chip icon="add" label={t('addOption')} onPress={() => onChange([...options, newOption()])} />
        </Row>
      )}
    </>
  );
}
