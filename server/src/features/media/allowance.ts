import { Refusal } from '@incident/core/problems';
import { mediaLimits } from '@incident/core/sync/media';
import { DAY } from '@incident/core/time/calendar';
import { leftOf, spend } from '../../foundation/auth/throttle';
import type { Services } from '../../foundation/services';

/** Even the smallest file takes rows and a place on disk. */
const LEAST_KILOBYTES = 50;

const kilobytesOf = (bytes: number) => Math.max(LEAST_KILOBYTES, Math.ceil(bytes / 1000));

/** Only a new file that was stored uses it, or the tries during an outage would use up the day. */
export interface UploadAllowance {
  /** Throws when the sender may store no more. */
  require(bytes: number): Promise<unknown>;
  spend(bytes: number): Promise<void>;
}

/** Past the limit, the code is the one on which every release of the app keeps a file and sends it again. */
export function memberAllowance(services: Services, uid: string): UploadAllowance {
  const max = mediaLimits.gigabytesPerDay;
  const kilobytes = { key: `uploads ${uid}`, max: max * 1_000_000, window: DAY };
  return {
    async require(bytes) {
      if (kilobytesOf(bytes) > (await leftOf(services, kilobytes)))
        throw new Refusal('too_many_requests', { reason: 'upload_limit', params: { max } });
    },
    spend: (bytes) => spend(services, kilobytes, kilobytesOf(bytes)),
  };
}
