/** Why a mail did not go. The mail server's own words stay in the log, since they can name hosts and accounts. */
export type MailFault =
  'unreachable' | 'login_refused' | 'address_refused' | 'mail_refused' | 'limit_reached';

/** `sent` means that the mail server took it. A `waiting` mail with a fault will be tried again. */
export interface MailOutcome {
  state: 'waiting' | 'sent' | 'failed';
  fault?: MailFault;
}

/** `GET /mail/source`. `failing` means that the organisation's latest attempt failed. */
export interface MailSource {
  mail: 'not_set' | 'connected' | 'failing';
  lastFailure?: { at: string; fault: MailFault };
}
