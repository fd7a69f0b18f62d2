import { factorName, untickEdits, type ListedCause } from '@incident/core/investigation/causes';
import type { Edit } from '@incident/core/sync/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { SyncBadge } from '../shared/SyncBadge';
import { CauseSheet } from './CauseSheet';
import { DirectCauseSheet } from './DirectCauseSheet';
import { isClosed, type FileProps } from './props';
import { captionLine, RowButtons } from './RowButtons';

/** One cause. It is edited where it was recorded, so that it never exists twice. */
export function CauseRow({ answers, cause }: FileProps & { cause: ListedCause }) {
  const t = useText('investigation');
  const language = useLanguage();
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { id, source, text, factor } = cause;
  const { library, file } = answers;
  const kind = factor ? factorName(library, factor, language) : t('directCause');
  const onClose = () => setIsEditing(false);

  function edit(): void {
    if (source === 'chain') navigation.navigate('AnalysisEditor', { incidentId: file.incident.id, id });
    else setIsEditing(true);
  }

  function removal(): Edit[] | undefined {
    if (source === 'cause') return [{ entity: 'cause', recordId: id, op: 'delete' }];
    return source === 'ticked' && factor ? untickEdits(answers, factor) : undefined;
  }

  return (
    <Stack gap="xxs" testID="cause">
      <Row gap="none" style={captionLine}>
        <AppText variant="caption" grow>
          {source === 'ticked'
            ? t('notDescribed')
            : source === 'chain'
              ? `${kind} · ${t('fromChain')}`
              : kind}
        </AppText>
        {!isClosed(answers) && <RowButtons inCaption name={text ?? kind} onEdit={edit} removal={removal()} />}
      </Row>
      <AppText variant="strong" selectable>
        {text ?? kind}
      </AppText>
      {source === 'cause' && <SyncBadge entity="cause" id={id} />}
      {isEditing &&
        (source === 'direct' ? (
          <DirectCauseSheet {...{ answers, onClose }} />
        ) : (
          <CauseSheet
            {...{ answers, onClose }}
            record={file.causes?.find((one) => one.id === id)}
            factor={source === 'ticked' ? factor : undefined}
          />
        ))}
    </Stack>
  );
}
