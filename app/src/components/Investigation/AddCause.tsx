import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { CauseSheet } from './CauseSheet';
import { isClosed, type FileProps } from './props';

/** The two ways to an underlying cause. */
export function AddCause({ answers }: FileProps) {
  const t = useText('investigation');
  const navigation = useNavigation();
  const [isAdding, setIsAdding] = useState(false);
  const incidentId = answers.file.incident.id;
  return (
    <>
      {!isClosed(answers) && (
        <Row wrap>
          <PillButton
            variant="secondary"
            icon="add"
            label={t('addCause')}
            style={styles.button}
            onPress={() => setIsAdding(true)}
          />
          <PillButton
            variant="secondary"
            icon="git-network-outline"
            label={t('fiveWhy')}
            style={styles.button}
            onPress={() => navigation.navigate('AnalysisEditor', { incidentId, method: 'five_why' })}
          />
        </Row>
      )}
      {isAdding && <CauseSheet answers={answers} record={undefined} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
