import type { Label } from '@incident/core/forms/definition';
import { languages } from '@incident/core/text/define';
import { StyleSheet, View } from 'react-native';
import { formEditorText } from '../../i18n/formEditor';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { size } from '../../theme';
import { Row } from '../Row';
import { TextField } from '../TextField';

type Props = {
  label: string;
  value: Label;
  maxLength: number;
  autoFocus?: boolean;
  onChange: (value: Label) => void;
};

/** One wording in both languages, the admin's own first. */
export function LabelFields({ label, value, maxLength, autoFocus, onChange }: Props) {
  const t = useText(formEditorText);
  const own = useLanguage();
  return (
    <Row wrap gap="md" align="flex-start">
      {[own, ...languages.filter((language) => language !== own)].map((language) => (
        <View key={language} style={styles.field}>
          <TextField
            label={t(language === 'en' ? 'inEnglish' : 'inDutch', { label })}
            value={value[language]}
            placeholder={value.en || value.nl}
            maxLength={maxLength}
            autoFocus={autoFocus && language === own}
            onChangeText={(text) => onChange({ ...value, [language]: text })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: size.qr } });
