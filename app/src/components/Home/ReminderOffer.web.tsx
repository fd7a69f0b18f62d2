/** A browser gets no reminders. */
export const ReminderOffer = () => null;
