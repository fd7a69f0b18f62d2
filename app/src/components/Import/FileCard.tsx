import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import { problemIn, useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { RoundButton } from '../kit/RoundButton';
import { SelectField } from '../kit/SelectField';
import { useCounted } from './useCounted';

const ENCODINGS = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Windows-1252 (Excel)' },
  { value: 'utf-16', label: 'UTF-16 (Unicode)' },
  { value: 'macintosh', label: 'Mac Roman' },
  { value: 'windows-1250', label: 'Windows-1250' },
  { value: 'cp850', label: 'MS-DOS (850)' },
];

type Props = {
  name: string;
  reply: ImportReply | undefined;
  failure: unknown;
  options: ImportOptions;
  /** Another encoding or sheet has other headings, so it replaces every choice. */
  onReplace: (options: ImportOptions) => void;
  onRetry: () => void;
  onRemove: () => void;
};

export function FileCard({ name, reply, failure, options, onReplace, onRetry, onRemove }: Props) {
  const t = useText('imports');
  const common = useText('common');
  const describe = useProblemText();
  const counted = useCounted();
  const problem = problemIn(failure);
  const misfit = problem?.field === 'encoding';
  const retry = { label: common('retry'), onPress: onRetry };

  return (
    <Card>
      <ListRow
        icon="document-text-outline"
        title={name}
        subtitle={reply && `${t('rows', counted(reply.rows))} · ${t('headerRow', { row: reply.headerRow })}`}
        trailing={<RoundButton icon="close" label={t('removeFile')} onPress={onRemove} />}
      />
      {!!failure && !misfit && (
        <Notice
          tone="danger"
          text={describe(failure)}
          action={problem?.field === 'file' ? undefined : retry}
        />
      )}
      {(misfit || !!options.encoding) && (
        <SelectField
          label={t('encoding')}
          options={ENCODINGS}
          value={options.encoding ?? 'utf-8'}
          error={misfit ? describe(failure) : undefined}
          onChange={(encoding) => onReplace({ encoding })}
        />
      )}
      {reply && reply.sheets.length > 1 && (
        <SelectField
          label={t('sheet')}
          options={reply.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
          value={options.sheet ?? (reply.sheetsRead.length > 1 ? undefined : reply.sheet)}
          placeholder={t('allSheets')}
          onClear={options.sheet === undefined ? undefined : () => onReplace({})}
          onChange={(sheet) => onReplace({ sheet })}
        />
      )}
    </Card>
  );
}
