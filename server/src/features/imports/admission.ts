import { Refusal } from '@incident/core/problems';

/** The one whose turn it is, and those who wait. */
const PLACES = 3;
/** So that one organisation's slow uploads cannot take every place. */
const PLACES_PER_ORGANISATION = 2;

export interface Ticket {
  /** Resolves when those before have left. */
  turn(): Promise<void>;
  leave(): void;
}

/** A large import holds hundreds of megabytes from reading to its last commit, so a server does one at a time. */
export function createAdmission() {
  const admitted = new Map<Ticket, string>();
  let last: Promise<unknown> = Promise.resolve();
  return (orgId: string): Ticket => {
    const own = [...admitted.values()].filter((one) => one === orgId).length;
    if (admitted.size >= PLACES || own >= PLACES_PER_ORGANISATION) throw new Refusal('import_busy');
    let release = () => {};
    const left = new Promise<void>((resolve) => (release = resolve));
    const ticket: Ticket = {
      async turn() {
        const before = last;
        last = before.then(() => left);
        await Promise.race([before, left]);
      },
      leave() {
        admitted.delete(ticket);
        release();
      },
    };
    admitted.set(ticket, orgId);
    return ticket;
  };
}
