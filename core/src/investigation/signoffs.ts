import type { CaseFile } from '../forms/caseFile';
import { isUnanswered, type Signoff } from '../records/investigation';
import { can, type Viewer } from '../rules/permissions';
import type { Edit } from '../sync/protocol';
import { formatDate } from '../text/format';
import type { Language } from '../text/languages';
import { compareCodes } from '../text/order';
import { translator } from '../text/translate';
import { changedParts, filePrints, reportPrints, type SignedPart } from './fingerprints';

export interface SignoffState {
  signoff: Signoff;
  state: 'asked' | 'declined' | 'signed' | 'changed';
  changed: SignedPart[];
}

const timeOf = ({ signedAt, createdAt }: Signoff) => signedAt ?? createdAt;
const inOrder = (signoffs: readonly Signoff[] = []) =>
  [...signoffs].sort((a, b) => compareCodes(timeOf(a), timeOf(b)) || compareCodes(a.id, b.id));

export const lastSignature = ({ signoffs }: CaseFile) =>
  inOrder(signoffs?.filter(({ signed }) => signed)).at(-1);

/** Each member's last signature, and the refusals and the request that came after it. */
export function standing(signoffs: readonly Signoff[] | undefined): Signoff[] {
  const all = inOrder(signoffs);
  const isOutdone = (one: Signoff, index: number) =>
    all
      .slice(index + 1)
      .some((later) => later.ownerUid === one.ownerUid && (later.signed || isUnanswered(one)));
  return all.filter((one, index) => !isOutdone(one, index));
}

/** It takes the whole file, with nothing withheld that the sign-offs tell of. */
export function signoffsOf(file: CaseFile): SignoffState[] {
  if (!file.signoffs?.length) return [];
  const [report, rest] = [reportPrints(file), filePrints(file)];
  return standing(file.signoffs).map((signoff) => {
    const changed = [...changedParts(signoff.seenReport, report), ...changedParts(signoff.seenFile, rest)];
    if (!signoff.signed) return { signoff, changed, state: signoff.declineReason ? 'declined' : 'asked' };
    return { signoff, changed, state: changed.length ? 'changed' : 'signed' };
  });
}

export function describeSignoff(
  { signoff, changed }: SignoffState,
  language: Language,
  timeZone: string,
): string[] {
  const t = translator('investigation', language);
  const date = formatDate(signoff.declinedAt ?? timeOf(signoff), 'dateTime', language, timeZone);
  if (signoff.declineReason) return [t('declined', { date }), signoff.declineReason];
  const parts = changed.map((part) => t(`part.${part}`)).join(', ');
  return [
    t(signoff.signed ? 'signed' : 'asked', { date }),
    ...(signoff.sawFile === false ? [t('sawPart')] : []),
    ...(parts ? [t('changedSince', { parts })] : []),
  ];
}

/** A name that someone put under "Seen by management". It is no signature. */
export function enteredSignoff({ incident }: CaseFile): { uid: string; on?: string } | undefined {
  const { managementSignoff: uid, managementSignoffOn: on } = incident.standardFields;
  return typeof uid === 'string' ? { uid, on: typeof on === 'string' ? on : undefined } : undefined;
}

/** The signature, with what this device shows of the file. */
export const signatureOf = (file: CaseFile, signer: Viewer): Edit['fields'] => ({
  signed: true,
  seenReport: reportPrints(file),
  ...(can(signer, 'seeInjuries') && { seenFile: filePrints(file) }),
});
