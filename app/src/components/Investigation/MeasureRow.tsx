import type { Measure } from '@incident/core/investigation/measures';
import { describeActionStatus } from '@incident/core/rules/statusWords';
import { isOpenAction, isOverdue } from '@incident/core/rules/status';
import { controlLevelLabels, effectLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Touchable } from '../kit/Touchable';
import { CheckSheet } from './CheckSheet';

/** How the table's width is shared, by the key of each heading. */
export const columns = StyleSheet.create({
  measure: { flex: 4.5 },
  level: { flex: 3.5 },
  owner: { flex: 3 },
  date: { flex: 3 },
  check: { flex: 3.5 },
});
type Column = keyof typeof columns;

const effectTones = { yes: 'success', partly: 'warning', no: 'danger' } as const;

/** A line of the table, or on a narrow screen the same cells under their own labels. */
export function MeasureRow({ action, check, isTable }: Measure & { isTable: boolean }) {
  const t = useText('investigation');
  const language = useLanguage();
  const dates = useDates();
  const navigation = useNavigation();
  const owner = useMemberName(action.ownerUid);
  const [isChecking, setIsChecking] = useState(false);
  const { id, title, controlLevel, dueDate, completedAt } = action;

  const cell = (column: Column, content: ReactNode) => (
    <View
      style={[styles.cell, isTable ? columns[column] : column === 'measure' ? styles.whole : styles.half]}
    >
      {!isTable && column !== 'measure' && <AppText variant="caption">{t(column)}</AppText>}
      {content}
    </View>
  );
  const checked = check.result ? (
    <>
      <Badge tone={effectTones[check.result]} label={effectLabels[check.result][language]} />
      {check.on && <AppText variant="caption">{dates.date(check.on)}</AppText>}
    </>
  ) : (
    check.on && <AppText>{t('checkDue', { date: dates.date(check.on) })}</AppText>
  );

  return (
    <View style={[styles.row, !isTable && styles.wrapped]} testID="measure">
      {cell(
        'measure',
        <Touchable style={styles.link} onPress={() => navigation.navigate('ActionEditor', { id })}>
          <AppText variant="strong" color="primary">
            {title}
          </AppText>
        </Touchable>,
      )}
      {cell(
        'level',
        <AppText color={controlLevel ? undefined : 'warning'}>
          {controlLevel ? controlLevelLabels[controlLevel][language] : t('notSet')}
        </AppText>,
      )}
      {cell('owner', <AppText>{owner}</AppText>)}
      {cell(
        'date',
        <>
          <AppText>{dates.date(completedAt ? dates.dayOf(completedAt) : dueDate)}</AppText>
          <Badge
            tone={isOverdue(action, dates.today) ? 'danger' : isOpenAction(action) ? 'neutral' : 'success'}
            label={isOverdue(action, dates.today) ? t('overdue') : describeActionStatus(action, language)}
          />
        </>,
      )}
      {cell(
        'check',
        isOpenAction(action) ? (
          checked
        ) : (
          <Touchable style={styles.link} onPress={() => setIsChecking(true)}>
            {checked}
            <AppText variant="caption" color="primary">
              {t(action.effect ? 'change' : 'recordCheck')}
            </AppText>
          </Touchable>
        ),
      )}
      {isChecking && <CheckSheet action={action} onClose={() => setIsChecking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  wrapped: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.none, rowGap: space.sm },
  cell: { gap: space.xxs, alignItems: 'flex-start' },
  whole: { width: '100%' },
  half: { width: '48%' },
  link: { alignSelf: 'stretch', alignItems: 'flex-start', gap: space.xxs, minHeight: size.touch },
});
