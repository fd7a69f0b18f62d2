import { labelIn } from '@incident/core/forms/definition';
import { labelLanguages, type Label } from '@incident/core/records/question';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { size } from '../../theme';
import { Row } from '../kit/Row';
import { TextField } from '../kit/TextField';

type Props = {
  label: string;
  value: Label;
  maxLength: number;
  autoFocus?: boolean;
  error?: string;
  onChange: (value: Label) => void;
};

/** One wording in both languages, the admin's own first. */
export function LabelFields({ label, value, maxLength, autoFocus, error, onChange }: Props) {
  const t = useText('formEditor');
  const shown = useLanguage();
  const own = labelLanguages.find((language) => language === shown) ?? 'en';
  return (
    <Row wrap gap="md" align="flex-start">
      {[own, ...labelLanguages.filter((language) => language !== own)].map((language) => (
        <View key={language} style={styles.field}>
          <TextField
            label={t(`inLanguage.${language}`, { label })}
            value={value[language]}
            placeholder={labelIn(value, 'en')}
            maxLength={maxLength}
            autoFocus={autoFocus && language === own}
            error={language === own ? error : undefined}
            onChangeText={(text) => onChange({ ...value, [language]: text })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: size.qr } });
