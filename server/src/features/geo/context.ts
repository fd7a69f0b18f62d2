import type { GeoContext, GeoSources } from '@incident/core/geo/context';
import { siteAt, type Position } from '@incident/core/geo/distance';
import { textLimits } from '@incident/core/records/values';
import type { Actor } from '@incident/core/rules/permissions';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import { findRecord, listRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { GAZETTEER_FILE, openGazetteer } from './gazetteer';
import { createGeocoder } from './geocoder';
import { fetchWeather } from './openMeteo';

type AddressPart = Pick<GeoContext, 'address' | 'addressStatus'>;
type WeatherPart = Omit<GeoContext, keyof AddressPart>;

/** The form is meant to be filled within five seconds. What takes longer is fetched on sync. */
const SOURCE_TIMEOUT_MS = 4000;
/** Any place will do to see whether a source answers: "nothing here" is an answer too. */
const PROBE: Position = { lat: 52.1, lng: 5.18 };

export function createGeo({ settings, db, log, now }: Services) {
  const geocoder = settings.GEOCODER_URL ? createGeocoder(settings.GEOCODER_URL) : undefined;
  const nearestTown = openGazetteer(GAZETTEER_FILE);
  const deadline = () => AbortSignal.timeout(SOURCE_TIMEOUT_MS);

  // The message only: the error itself holds the request, and with it a worker's position.
  const noteFailure = (source: string, error: unknown) =>
    log.warn(
      `The ${source} lookup failed: ${error instanceof Error ? error.message.slice(0, 200) : 'unknown'}`,
    );

  async function roughAddress(
    { orgId, uid }: Actor,
    position: Position,
    language?: Language,
  ): Promise<string | undefined> {
    const sites = await listRecords(db, orgId, 'site');
    const site = siteAt(
      position,
      sites.filter(({ archived }) => !archived),
    );
    if (site) return site.address || site.name;
    const town = await nearestTown(position);
    const member = await findRecord(db, orgId, 'member', uid);
    return town && translator('geo', language ?? member?.language ?? 'en')('near', { town });
  }

  async function addressAt(actor: Actor, position: Position, language?: Language): Promise<AddressPart> {
    try {
      const exact = await geocoder?.(position, deadline());
      if (exact) return { address: exact.slice(0, textLimits.address), addressStatus: 'found' };
      const address = await roughAddress(actor, position, language);
      return address ? { address, addressStatus: 'approximate' } : { addressStatus: 'no_data' };
    } catch (error) {
      noteFailure('address', error);
      return { addressStatus: 'failed' };
    }
  }

  async function weatherAt(position: Position, at: Date): Promise<WeatherPart> {
    if (!settings.WEATHER_URL) return { weatherStatus: 'no_source' };
    try {
      const weather = await fetchWeather(
        settings.WEATHER_URL,
        { ...position, at },
        new Date(now()),
        deadline(),
      );
      return { ...weather, weatherStatus: weather ? 'found' : 'no_data' };
    } catch (error) {
      noteFailure('weather', error);
      return { weatherStatus: 'failed' };
    }
  }

  return {
    async context(actor: Actor, position: Position, at: Date, language?: Language): Promise<GeoContext> {
      const [address, weather] = await Promise.all([
        addressAt(actor, position, language),
        weatherAt(position, at),
      ]);
      return { ...address, ...weather };
    },

    async sources(): Promise<GeoSources> {
      const [{ weatherStatus }, geocoderState] = await Promise.all([
        weatherAt(PROBE, new Date(now())),
        geocoder?.(PROBE, deadline()).then(
          () => 'connected' as const,
          () => 'failing' as const,
        ),
      ]);
      const states = {
        found: 'connected',
        no_data: 'connected',
        no_source: 'not_set',
        failed: 'failing',
      } as const;
      return { weather: states[weatherStatus], geocoder: geocoderState ?? 'not_set' };
    },
  };
}
