import { describeAccuracy } from '@incident/core/geo/describe';
import {
  isDatedBack,
  isFoundLate,
  isRough,
  isStillNow,
  withHappenedHere,
  withTime,
  withTypedAddress,
  withValues,
  type ReportInput,
} from '@incident/core/report/input';
import { describeWeather } from '@incident/core/weather/describe';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { useSession } from '../../store/sessionState';
import { changeReport, reportScope } from '../../store/unfinishedReports';
import { firstTypedIn, useUnsavedIn } from '../../store/typing';
import { colors, radius, size, space } from '../../theme';
import { DetailRow } from './DetailRow';
import { HappenedHere } from './HappenedHere';
import { LocationOff } from './LocationOff';
import { PlaceSheet } from './PlaceSheet';
import { TimeSheet } from './TimeSheet';
import { useAutomaticPlace } from './useAutomaticPlace';
import type { FieldErrors } from './useSubmit';
import { WeatherSheet } from './WeatherSheet';

type Props = {
  report: ReportInput;
  /** Set apart from the fields that share its card. */
  boxed: boolean;
  errors: FieldErrors;
};

/** Time, place and weather: filled in by themselves, each one tap from being corrected. */
export function Circumstances({ report, errors, boxed }: Props) {
  const t = useText('circumstances');
  const format = useFormat();
  const dates = useDates();
  const lapsed = useSession((session) => session.lapsed);
  const [openedAt] = useState(Date.now);
  const [sheet, setSheet] = useState<'time' | 'place' | 'weather'>();
  // While a sheet is open, a lookup would refill the field that the user has just emptied.
  const { position, lookup, locate } = useAutomaticPlace(report, sheet === 'place' || sheet === 'weather');
  const { occurredAt, address, addressSource, lat, weather, locationOff } = report.values;
  const saved = useRecord('incident', report.original && report.incidentId);
  const occurrence = { occurredAt, importId: saved?.importId };
  const timeUnknown = !dates.hasTime(occurrence);

  const typing = useText('typing');
  const scope = reportScope(report.incidentId);
  const isLeft = useUnsavedIn(scope).length > 0;
  function notUsed(row: 'time' | 'weather') {
    const text = isLeft ? firstTypedIn(`${scope}/${row}`) : undefined;
    return text && typing('notUsed', { text });
  }

  const change = (edit: (report: ReportInput) => ReportInput) => changeReport(report.incidentId, edit);
  const close = () => setSheet(undefined);
  const open = (name: typeof sheet) => () => {
    Keyboard.dismiss();
    setSheet(name);
  };

  function answerHere(happenedHere: boolean) {
    change((held) => withHappenedHere(held, happenedHere));
    if (happenedHere) locate();
  }

  function describeTime() {
    if (timeUnknown) return dates.occurred(occurrence);
    const time = format.date(occurredAt, 'time');
    if (isStillNow(report, openedAt)) return t('nowAt', { time });
    if (isToday(occurredAt)) return t('todayAt', { time });
    return isYesterday(occurredAt) ? t('yesterdayAt', { time }) : format.date(occurredAt, 'dateTime');
  }

  function placeNote() {
    if (address && addressSource !== 'approximate') return undefined;
    if (address)
      return isRough(report.values) ? describeAccuracy(report.values, format.language) : t('approximate');
    if (lookup.address === 'asking') return t('fetching');
    if (lookup.address === 'offline') return t('addressFollows');
    if (lookup.address === 'failed') return t('addressFailed');
    if (position === 'searching') return t('searching');
    return position === 'unavailable' ? t('noPosition') : undefined;
  }

  function zoneNote() {
    // Without a sign-in, the organisation is not known.
    const zone = !lapsed && !timeUnknown && dates.otherZone(occurredAt);
    return zone ? t('otherZone', { time: dates.time(occurredAt), zone }) : undefined;
  }

  const follows = t('weatherFollows');
  const weatherNotes = { asking: t('fetching'), offline: follows, failed: follows, done: undefined };
  const isEvent = !report.unsafeSituation;

  return (
    <>
      <View style={boxed && styles.box}>
        {isEvent && (
          <DetailRow
            icon="time-outline"
            label={t('time')}
            value={describeTime()}
            note={zoneNote()}
            error={notUsed('time') ?? errors.occurredAt}
            onPress={open('time')}
          />
        )}
        {isDatedBack(report) && !isFoundLate(report) && !report.original && (
          <View style={styles.question}>
            <HappenedHere report={report} />
          </View>
        )}
        <DetailRow
          icon="location-outline"
          label={t('place')}
          value={address || (lat === undefined ? undefined : t('positionSaved'))}
          prompt={t('addAddress')}
          note={placeNote()}
          error={errors.address}
          onPress={open('place')}
        />
        {isEvent && (
          <DetailRow
            icon="partly-sunny-outline"
            label={t('weather')}
            value={weather && describeWeather(weather, format.language)}
            prompt={t('addWeather')}
            note={weatherNotes[lookup.weather]}
            error={notUsed('weather') ?? errors.weather}
            onPress={open('weather')}
          />
        )}
      </View>
      {position === 'off' && locationOff && <LocationOff />}

      {sheet === 'time' && (
        <TimeSheet
          scope={`${scope}/time`}
          occurredAt={occurredAt}
          timeUnknown={timeUnknown}
          error={errors.occurredAt}
          onChange={(move, time) => change((held) => withTime(held, move(held.values.occurredAt), time))}
          onClose={close}
        />
      )}
      {sheet === 'place' && (
        <PlaceSheet
          values={report.values}
          error={errors.address}
          onAddress={(typed) => change((held) => withTypedAddress(held, typed))}
          onHere={report.fix || position === 'unasked' ? answerHere : undefined}
          onClose={close}
        />
      )}
      {sheet === 'weather' && (
        <WeatherSheet
          scope={`${scope}/weather`}
          weather={weather}
          onChange={(typed) => change((held) => withValues(held, { weather: typed }))}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  question: { paddingVertical: space.sm },
});
