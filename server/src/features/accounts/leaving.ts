import { isActiveAdmin } from '@incident/core/rules/members';
import type { Subscriber } from '../../foundation/records/orgWrite';
import { endInvitesBy } from './invites';
import { endResetLinks, endResetLinksBy } from './resetLinks';
import { endAllSessions } from '../../foundation/auth/sessions';

/** Every way in ends with the member's access, and with the rights of the admin who has seen it. */
export const endWhatTheyHeld: Subscriber = async ({ db }, applied) => {
  for (const write of applied.flatMap(({ writes }) => writes)) {
    if (write.entity !== 'member' || !write.before || !write.after) continue;
    const { before, after } = write;
    // On their return too: a lost phone must not come back with the member.
    if (before.active !== after.active) {
      await endAllSessions(db, after.uid);
      await endResetLinks(db, after.uid);
    }
    if (isActiveAdmin(before) && !isActiveAdmin(after)) {
      await endInvitesBy(db, after);
      await endResetLinksBy(db, after.uid);
    }
  }
};
