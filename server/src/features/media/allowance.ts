import { Refusal } from '@incident/core/problems';
import { mediaLimits } from '@incident/core/sync/media';
import { DAY } from '@incident/core/time/calendar';
import { leftOf, spend } from '../../foundation/auth/throttle';
import type { Services } from '../../foundation/services';

/** Even the smallest file takes rows and a place on disk. */
const LEAST_KILOBYTES = 50;

/** Past the limit, the code is the one on which every release of the app keeps a file and sends it again. */
export async function chargeMember(services: Services, uid: string, bytes: number) {
  const max = mediaLimits.gigabytesPerDay;
  const kilobytes = { key: `uploads ${uid}`, max: max * 1_000_000, window: DAY };
  const amount = Math.max(LEAST_KILOBYTES, Math.ceil(bytes / 1000));
  if (amount > (await leftOf(services, kilobytes)))
    throw new Refusal('too_many_requests', { reason: 'upload_limit', params: { max } });
  await spend(services, kilobytes, amount);
}
