import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';

/** What each stage of the import shows and changes. */
export type Choices = {
  reply: ImportReply;
  options: ImportOptions;
  onChange: (changed: ImportOptions) => void;
};
