import type { DocumentFormat, DocumentModel } from './model';

/** Each renderer is loaded when first asked for, since both are large. */
export default async function renderDocument(job: {
  model: DocumentModel;
  format: DocumentFormat;
}): Promise<Uint8Array> {
  return job.format === 'pdf'
    ? (await import('./pdf')).renderPdf(job.model)
    : (await import('./word')).renderWord(job.model);
}
