import type { Tone } from './colours';

/** What a report says, apart from its file format. Plain data, so that it can cross to a worker. */
export interface DocumentModel {
  letterhead?: Letterhead;
  /** What sort of document it is, above the title. */
  kicker?: string;
  title: string;
  subtitle?: string;
  /** A language tag, for screen readers and spelling checks. */
  language: string;
  /** Printed on every page, beside the page number. */
  footer: string;
  landscape?: boolean;
  blocks: Block[];
}

export interface Letterhead {
  name: string;
  /** In any format that sharp reads. */
  logo?: Uint8Array;
}

/** A text with, if needed, a small line under it. */
export type Cell = string | { text: string; note?: string; tone?: Tone; bold?: boolean };

export interface Field {
  label: string;
  value: Cell;
}

export interface Column {
  label: string;
  /** Its share of the width, relative to the other columns. 1 when absent. */
  weight?: number;
  align?: 'right';
}

/** A `group` spans the table, and heads the rows under it. A row of one cell spans it too. */
export type Row = Cell[] | { group: Cell };

export interface Tile {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}

export interface Photo {
  /** In any format that sharp reads. */
  bytes: Uint8Array;
  description: string;
  caption?: string;
}

export type Block =
  | { type: 'heading'; text: string; level?: 1 | 2 }
  | { type: 'paragraph'; text: string; muted?: boolean }
  | { type: 'pageBreak' }
  /** Ends the first page, unless that would leave most of it, or of the next, empty. */
  | { type: 'coverEnd' }
  | { type: 'list'; items: Cell[]; numbered?: boolean }
  | { type: 'notice'; title?: string; text: string; tone?: Tone }
  /** Four to a row unless stated. `large` is for figures. */
  | { type: 'tiles'; tiles: Tile[]; perRow?: number; large?: boolean }
  | { type: 'fields'; fields: Field[] }
  | { type: 'table'; columns: Column[]; rows: Row[] }
  | { type: 'timeline'; entries: { when: Cell; what: Cell; marked?: boolean }[] }
  /** Two to a row unless stated. */
  | { type: 'images'; images: Photo[]; perRow?: number; maxHeight?: number }
  /** Our own drawing, never a user's file. Sizes are in points; a wider one is scaled to the page. */
  | { type: 'svg'; svg: string; width: number; height: number; description: string }
  | { type: 'columns'; columns: { weight?: number; blocks: Block[] }[] };

export const documentFormats = ['pdf', 'docx'] as const;
export type DocumentFormat = (typeof documentFormats)[number];

export const documentContentTypes: Record<DocumentFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};
