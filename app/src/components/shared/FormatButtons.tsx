import { StyleSheet } from 'react-native';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';

const formats = ['pdf', 'docx'] as const;
export type Format = (typeof formats)[number];

type Props = {
  labels: Record<Format, string>;
  /** The one that is being made. */
  busy: Format | undefined;
  disabled?: boolean;
  onPress: (format: Format) => void;
};

/** A document as PDF or as Word, one at a time. */
export function FormatButtons({ labels, busy, disabled, onPress }: Props) {
  return (
    <Row wrap>
      {formats.map((format) => (
        <PillButton
          key={format}
          variant={format === 'pdf' ? 'primary' : 'secondary'}
          icon={format === 'pdf' ? 'document-text-outline' : 'create-outline'}
          style={styles.button}
          label={labels[format]}
          busy={busy === format}
          disabled={disabled || (busy !== undefined && busy !== format)}
          onPress={() => onPress(format)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
