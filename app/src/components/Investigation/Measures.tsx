import { causeName } from '@incident/core/investigation/causes';
import { measuresOf } from '@incident/core/investigation/measures';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { colors, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { AddCause } from './AddCause';
import { CauseRow } from './CauseRow';
import { DirectCauseSheet } from './DirectCauseSheet';
import { columns, MeasureRow } from './MeasureRow';
import { isClosed, type FileProps } from './props';

const headings = Object.keys(columns) as (keyof typeof columns)[];

/** Each cause with what is done about it. `isTable` is for where six columns fit. */
export function Measures({ answers, isTable }: FileProps & { isTable: boolean }) {
  const t = useText('investigation');
  const language = useLanguage();
  const navigation = useNavigation();
  const [isAddingDirect, setIsAddingDirect] = useState(false);
  const groups = measuresOf(answers);
  const isOpen = !isClosed(answers);
  const incidentId = answers.file.incident.id;
  return (
    <Card title={t('causesAndMeasures')} testID="measures">
      {!groups.length && <AppText variant="caption">{t(isOpen ? 'causesHint' : 'none')}</AppText>}
      {isTable && groups.length > 0 && (
        <Row gap="xl">
          <AppText variant="caption" style={styles.cause}>
            {t('cause')}
          </AppText>
          <Row gap="md" style={styles.measures}>
            {headings.map((heading) => (
              <AppText key={heading} variant="caption" style={columns[heading]}>
                {t(heading)}
              </AppText>
            ))}
          </Row>
        </Row>
      )}
      {groups.map(({ cause, measures }) => (
        <View
          key={cause?.id ?? 'none'}
          style={[styles.group, isTable && styles.sideBySide]}
          testID="cause-group"
        >
          <View style={isTable && styles.cause}>
            {cause ? <CauseRow {...{ answers, cause }} /> : <AppText color="muted">{t('noCause')}</AppText>}
          </View>
          <Stack style={isTable ? styles.measures : styles.indented}>
            {measures.map((measure) => (
              <MeasureRow key={measure.action.id} {...measure} isTable={isTable} />
            ))}
            {cause && (isOpen || !measures.length) && (
              <Row wrap>
                {!measures.length && <Badge tone="warning" icon="warning-outline" label={t('noMeasure')} />}
                {isOpen && (
                  <PillButton
                    variant="text"
                    icon="add"
                    label={t('addMeasure')}
                    accessibilityLabel={t('addMeasureFor', {
                      name: causeName(answers.library, cause, language),
                    })}
                    onPress={() => navigation.navigate('ActionEditor', { incidentId, causeId: cause.id })}
                  />
                )}
              </Row>
            )}
          </Stack>
        </View>
      ))}
      {isOpen && !answers.text('directCause') && (
        <PillButton
          variant="secondary"
          icon="add"
          label={t('addDirectCause')}
          onPress={() => setIsAddingDirect(true)}
        />
      )}
      <AddCause answers={answers} />
      {isAddingDirect && <DirectCauseSheet answers={answers} onClose={() => setIsAddingDirect(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: size.hairline,
    borderTopColor: colors.fieldBorder,
  },
  sideBySide: { flexDirection: 'row', gap: space.xl },
  cause: { flex: 3 },
  measures: { flex: 7 },
  indented: { paddingLeft: space.md, borderLeftWidth: size.outline, borderLeftColor: colors.primarySoft },
});
