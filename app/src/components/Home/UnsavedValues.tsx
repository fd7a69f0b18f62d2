import { can } from '@incident/core/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useMe, useRecord } from '../../store/records';
import { useUnsavedIn } from '../../store/typing';
import { cellAt, HOURS } from '../Hours/cells';
import { lazyComponent } from '../kit/lazyComponent';
import { Notice } from '../kit/Notice';
import { answerAt, ANSWERS } from '../StandardForm/typedAnswers';

const UnsavedAnswer = lazyComponent(async () => (await import('./UnsavedAnswer')).UnsavedAnswer);

/** Forms that save as you go have no question on leaving, so Home leads back to what they could not save. */
export function UnsavedValues() {
  const t = useText('typing');
  const format = useFormat();
  const navigation = useNavigation();
  const incidentIds = new Set(useUnsavedIn(ANSWERS).map((name) => answerAt(name).incidentId));
  const months = new Set(useUnsavedIn(HOURS).map((name) => cellAt(name).month));
  const mayEnterHours = can(useMe(), 'enterHours');
  return (
    <>
      {[...incidentIds].map((id) => (
        <UnsavedAnswerOf key={id} id={id} />
      ))}
      {mayEnterHours && months.size > 0 && (
        <Notice
          tone="warning"
          icon="create-outline"
          title={t('unsavedHours')}
          text={[...months]
            .sort()
            .map((month) => format.date(month, 'monthYear'))
            .join(', ')}
          onPress={() => navigation.navigate('Hours')}
        />
      )}
    </>
  );
}

function UnsavedAnswerOf({ id }: { id: string }) {
  const incident = useRecord('incident', id);
  return incident && <UnsavedAnswer incident={incident} />;
}
