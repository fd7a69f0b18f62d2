import type { Letterhead } from '../../foundation/documents/model';
import { readOrganisation } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { readMedia } from '../media/media';

/** Without the logo while that is on its way, or lost. */
export async function readLetterhead(services: Services, orgId: string): Promise<Letterhead> {
  const { name, attachmentPath } = await readOrganisation(services.db, orgId);
  return {
    name,
    logo: attachmentPath ? await readMedia(services, orgId, [orgId], attachmentPath) : undefined,
  };
}
