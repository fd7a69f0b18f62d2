import { labelIn, optionsOf } from '@incident/core/forms/definition';
import { LEAVE_EMPTY, NEW_SITE, type WordView } from '@incident/core/imports/protocol';
import { can } from '@incident/core/rules/permissions';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { colors, size, space } from '../../theme';
import { Badge } from '../kit/Badge';
import { Icon } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { SelectField } from '../kit/SelectField';
import { Stack } from '../kit/Stack';
import { Pair } from './Pair';
import { useCounted } from './useCounted';
import type { NamedTarget } from './useTargets';

const PAGE = 20;
/** The charts rest on these, so what was made of their words is shown unasked. */
const KEY_FIELDS = ['category', 'severity', 'site'];

type Props = {
  target: NamedTarget;
  words: WordView[];
  chosen: Record<string, string>;
  onChange: (chosen: Record<string, string>) => void;
};

/** One column's words. It starts open when one of them is not understood. */
export function WordList({ target, words, chosen, onChange }: Props) {
  const t = useText('imports');
  const common = useText('common');
  const language = useLanguage();
  const counted = useCounted();
  const me = useMe();
  const codeOf = ({ word, code }: WordView) => (Object.hasOwn(chosen, word) ? chosen[word] : code);
  const unknown = words.filter((word) => codeOf(word) === undefined).length;
  const [open, setOpen] = useState(unknown > 0 || (KEY_FIELDS.includes(target.key) && words.length <= PAGE));
  const [shown, setShown] = useState(PAGE);

  const isSite = target.key === 'site';
  const choices = [
    ...(isSite && can(me, 'administer') ? [{ value: NEW_SITE, label: t('newSite') }] : []),
    ...optionsOf(target.question).map(({ code, label }) => ({
      value: code,
      label: labelIn(label, language),
    })),
    {
      value: LEAVE_EMPTY,
      label: t(isSite ? 'keepAsAddress' : target.key === 'reporter' ? 'importer' : 'leaveEmpty'),
    },
  ];

  return (
    <Stack style={styles.list}>
      <ListRow
        icon="pricetags-outline"
        title={target.label}
        subtitle={t('wordCount', { count: words.length })}
        onPress={() => setOpen(!open)}
        trailing={
          <Row>
            {unknown > 0 && <Badge tone="warning" label={t('unknownWords', { count: unknown })} />}
            <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          </Row>
        }
      />
      {words.slice(0, open ? shown : 0).map((word) => (
        <Pair key={word.word} name={word.word} detail={t('rows', counted(word.rows))}>
          <SelectField
            hideLabel
            label={word.word}
            options={choices}
            value={codeOf(word)}
            onChange={(code) => onChange({ ...chosen, [word.word]: code })}
          />
        </Pair>
      ))}
      {open && shown < words.length && (
        <PillButton variant="text" label={common('scrollOn')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: size.hairline, borderTopColor: colors.border, paddingTop: space.sm },
});
