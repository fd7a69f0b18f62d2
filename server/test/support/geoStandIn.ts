import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type Behaviour = 'answer' | 'fail' | 'hang' | 'html' | 'empty';

export type GeoStandIn = {
  /** Serves as both `WEATHER_URL` and `GEOCODER_URL`. */
  url: string;
  requests: URL[];
  geocoder: Behaviour;
  dialect: 'nominatim' | 'photon';
  forecast: Behaviour;
  archive: Behaviour;
  temperatureAt: (hour: Date) => number | null;
  reset: () => void;
  close: () => Promise<void>;
};

const HOUR_MS = 3_600_000;
const PHOTON_PARAMETERS = ['lat', 'lon', 'lang', 'radius', 'limit'];

const defaults = () =>
  ({
    requests: [] as URL[],
    geocoder: 'answer',
    dialect: 'nominatim',
    forecast: 'answer',
    archive: 'answer',
    temperatureAt: (): number => 12,
  }) as const;

/** Open-Meteo, Nominatim and Photon on loopback: Kade 1, Rotterdam, 12 °C, overcast, SW 18 km/h. */
export async function startGeoStandIn(): Promise<GeoStandIn> {
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', standIn.url);
    standIn.requests.push(url);
    const behaviour = {
      '/reverse': standIn.geocoder,
      '/v1/forecast': standIn.forecast,
      '/v1/archive': standIn.archive,
    }[url.pathname];

    if (behaviour === 'hang') return;
    if (!behaviour) send(response, 404, { error: true });
    else if (behaviour === 'fail') send(response, 503, { error: true });
    else if (behaviour === 'html') response.end('<html>Sign in to the network</html>');
    else if (url.pathname === '/reverse') reverse(url.searchParams, behaviour === 'empty', response);
    else hourly(url.searchParams, behaviour === 'empty', response);
  });

  function reverse(query: URLSearchParams, empty: boolean, response: ServerResponse) {
    if (standIn.dialect === 'photon') {
      const unknown = [...query.keys()].find((name) => !PHOTON_PARAMETERS.includes(name));
      if (unknown) return send(response, 400, { message: `Unknown query parameter '${unknown}'.` });
      const properties = { street: 'Kade', housenumber: '1', city: 'Rotterdam', countrycode: 'NL' };
      return send(response, 200, { type: 'FeatureCollection', features: empty ? [] : [{ properties }] });
    }
    if (query.get('format') !== 'jsonv2') return void response.end('<reversegeocode/>');
    const address = { road: 'Kade', house_number: '1', city: 'Rotterdam', country_code: 'nl' };
    const place = { display_name: '1, Kade, Rotterdam, Nederland', address };
    send(response, 200, empty ? { error: 'Unable to geocode' } : place);
  }

  function hourly(query: URLSearchParams, empty: boolean, response: ServerResponse) {
    const start = Date.parse(query.get('start_date') ?? '');
    const length = (Date.parse(query.get('end_date') ?? '') - start) / HOUR_MS + 24;
    if (!(length > 0)) return send(response, 400, { error: true, reason: 'Invalid date' });
    const hours = Array.from({ length }, (_, index) => new Date(start + index * HOUR_MS));
    const series = (valueAt: (hour: Date) => number | null) =>
      hours.map((hour) => (empty ? null : valueAt(hour)));
    send(response, 200, {
      utc_offset_seconds: 0,
      hourly_units: { time: 'iso8601', temperature_2m: '°C', wind_speed_10m: 'km/h' },
      hourly: {
        time: hours.map((hour) => hour.toISOString().slice(0, 16)),
        temperature_2m: series(standIn.temperatureAt),
        weather_code: series(() => 3),
        wind_speed_10m: series(() => 18),
        wind_direction_10m: series(() => 240),
      },
    });
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const standIn: GeoStandIn = {
    ...defaults(),
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    reset: () => void Object.assign(standIn, defaults()),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return standIn;
}

function send(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
