import { BODY_PARTS, bodyPartOf, hasSides, SIDES } from '@incident/core/forms/content/injury';
import { capitalise } from '@incident/core/text/capitalise';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { space } from '../../theme';
import { BodyMap } from '../shared/BodyMap';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Field } from '../kit/Field';
import { Stack } from '../kit/Stack';
import { codesOf, type ControlProps } from './control';

/** The body map and its list give the same answers. */
export function BodyAnswer({ value, onAnswer, label, hint, error }: ControlProps) {
  const t = useText('standard');
  const { phrase } = useFormat();
  const wide = useWide();
  const codes = codesOf(value);
  const parts = [...new Set(codes.map(bodyPartOf))];

  const pickParts = (picked: string[]) =>
    onAnswer([
      ...codes.filter((code) => picked.includes(bodyPartOf(code))),
      ...picked.filter((part) => !parts.includes(part)),
    ]);
  const pickSides = (part: string, sided: string[]) =>
    onAnswer([...codes.filter((code) => bodyPartOf(code) !== part), ...(sided.length ? sided : [part])]);

  return (
    <Field {...{ label, hint, error }}>
      <View style={[styles.pair, wide && styles.wide]}>
        <View>
          <BodyMap
            selected={codes}
            onPress={({ code, part }) =>
              onAnswer(
                codes.includes(code)
                  ? codes.filter((other) => other !== code)
                  : [...codes.filter((other) => other !== part), code],
              )
            }
          />
        </View>
        <Stack grow={wide}>
          <ChoiceChips
            many
            hideLabel
            label={label}
            options={BODY_PARTS.map(({ code, label: name }) => ({ value: code, label: phrase(name) }))}
            value={parts}
            onChange={pickParts}
          />
          {BODY_PARTS.filter(({ code }) => parts.includes(code) && hasSides(code)).map(
            ({ code: part, label: name }) => (
              <ChoiceChips
                key={part}
                many
                label={t('sideOf', { part: phrase(name) })}
                options={SIDES.map((side) => ({
                  value: `${part}_${side.code}`,
                  label: capitalise(phrase(side.label)),
                }))}
                value={codes.filter((code) => code !== part && bodyPartOf(code) === part)}
                onChange={(sided) => pickSides(part, sided)}
              />
            ),
          )}
        </Stack>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ pair: { gap: space.md }, wide: { flexDirection: 'row' } });
