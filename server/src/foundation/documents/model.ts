/** What a report says, apart from its file format. Plain data, so that it can cross to a worker. */
export interface DocumentModel {
  title: string;
  subtitle?: string;
  /** A language tag, for screen readers and spelling checks. */
  language: string;
  /** Printed on every page, beside the page number. */
  footer: string;
  landscape?: boolean;
  blocks: Block[];
}

export interface Field {
  label: string;
  value: string;
}

export interface Column {
  label: string;
  /** Its share of the width, relative to the other columns. 1 when absent. */
  weight?: number;
  align?: 'right';
}

export type Block =
  | { type: 'heading'; text: string; level?: 1 | 2 }
  | { type: 'paragraph'; text: string; muted?: boolean }
  | { type: 'pageBreak' }
  | { type: 'fields'; fields: Field[] }
  | { type: 'table'; columns: Column[]; rows: string[][] }
  /** Photos in any format that sharp reads, two to a row. */
  | { type: 'images'; images: { bytes: Uint8Array; description: string }[] }
  /** Our own drawing, never a user's file. Sizes are in points; a wider one is scaled to the page. */
  | { type: 'svg'; svg: string; width: number; height: number; description: string };

export const documentFormats = ['pdf', 'docx'] as const;
export type DocumentFormat = (typeof documentFormats)[number];

export const documentContentTypes: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};
