import {
  isDatedBack,
  isStillNow,
  siteIdOf,
  withHappenedHere,
  withTime,
  withTypedAddress,
  withValues,
  type ReportInput,
} from '@incident/core/report/input';
import { compareText } from '@incident/core/text/order';
import { describeWeather } from '@incident/core/weather/describe';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { changeReport, reportScope, useLastSiteId } from '../../store/unfinishedReports';
import { firstTypedIn, useUnsavedIn } from '../../store/typing';
import { colors, radius, size, space } from '../../theme';
import { ChoiceChips } from '../kit/ChoiceChips';
import { OptionSheet } from '../kit/OptionSheet';
import { DetailRow } from './DetailRow';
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

/** Time, place, weather and site: filled in by themselves, each one tap from being corrected. */
export function Circumstances({ report, errors, boxed }: Props) {
  const t = useText('circumstances');
  const format = useFormat();
  const sites = useRecords('site');
  const lastSiteId = useLastSiteId();
  const siteId = siteIdOf(report, sites, lastSiteId);
  const [openedAt] = useState(Date.now);
  const [sheet, setSheet] = useState<'time' | 'place' | 'site' | 'weather'>();
  // While a sheet is open, a lookup would refill the field that the user has just emptied.
  const { position, lookup, locate } = useAutomaticPlace(report, sheet === 'place' || sheet === 'weather');
  const { occurredAt, address, addressSource, lat, weather, locationOff } = report.values;

  const typing = useText('typing');
  const scope = reportScope(report.incidentId);
  const isLeft = useUnsavedIn(scope).length > 0;
  function notUsed(row: 'time' | 'weather') {
    const text = isLeft ? firstTypedIn(`${scope}/${row}`) : undefined;
    return text && typing('notUsed', { text });
  }

  const change = (edit: (report: ReportInput) => ReportInput) => changeReport(report.incidentId, edit);
  const chooseSite = (id?: string) =>
    change((held) => ({ ...withValues(held, { siteId: id }), siteChosen: true }));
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
    const time = format.date(occurredAt, 'time');
    if (isStillNow(report, openedAt)) return t('nowAt', { time });
    if (isToday(occurredAt)) return t('todayAt', { time });
    return isYesterday(occurredAt) ? t('yesterdayAt', { time }) : format.date(occurredAt, 'dateTime');
  }

  function placeNote() {
    if (address) return addressSource === 'approximate' ? t('approximate') : undefined;
    if (lookup.address === 'asking') return t('fetching');
    if (lookup.address === 'later') return t('addressFollows');
    if (position === 'searching') return t('searching');
    return position === 'unavailable' ? t('noPosition') : undefined;
  }

  const weatherNotes = { asking: t('fetching'), later: t('weatherFollows'), done: undefined };
  const offered = sites.filter((site) => !site.archived || site.id === siteId);

  return (
    <>
      <View style={boxed && styles.box}>
        <DetailRow
          icon="time-outline"
          label={t('time')}
          value={describeTime()}
          error={notUsed('time') ?? errors.occurredAt}
          onPress={open('time')}
        />
        {isDatedBack(report) && !report.original && (
          <View style={styles.question}>
            <ChoiceChips
              label={t('happenedHere')}
              options={(['here', 'elsewhere'] as const).map((value) => ({ value, label: t(value) }))}
              value={
                report.happenedHere === undefined ? undefined : report.happenedHere ? 'here' : 'elsewhere'
              }
              onChange={(answer) => answerHere(answer === 'here')}
            />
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
        <DetailRow
          icon="partly-sunny-outline"
          label={t('weather')}
          value={weather && describeWeather(weather, format.language)}
          prompt={t('addWeather')}
          note={weatherNotes[lookup.weather]}
          error={notUsed('weather') ?? errors.weather}
          onPress={open('weather')}
        />
        {offered.length > 0 && (
          <DetailRow
            icon="flag-outline"
            label={t('site')}
            value={offered.find((site) => site.id === siteId)?.name}
            prompt={t('chooseSite')}
            error={errors.siteId}
            onPress={open('site')}
          />
        )}
      </View>
      {position === 'off' && locationOff && <LocationOff />}

      {sheet === 'time' && (
        <TimeSheet
          scope={`${scope}/time`}
          occurredAt={occurredAt}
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
      {sheet === 'site' && (
        <OptionSheet
          title={t('site')}
          options={offered
            .map((site) => ({ value: site.id, label: site.name }))
            .sort((a, b) => compareText(a.label, b.label))}
          value={siteId}
          onChange={chooseSite}
          onClear={chooseSite}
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
