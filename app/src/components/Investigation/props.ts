import type { CaseAnswers } from '@incident/core/forms/caseAnswers';

export type FileProps = { answers: CaseAnswers };

/** Without `record`, the sheet makes a new one. */
export type SheetProps<R> = FileProps & { record: R | undefined; onClose: () => void };

export const isClosed = ({ file }: CaseAnswers) => file.incident.status === 'closed';
