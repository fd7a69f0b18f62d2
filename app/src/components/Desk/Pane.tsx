import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaneContext } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { space } from '../../theme';
import { table } from '../../theme/table';
import { AppText } from '../kit/AppText';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

type Props = {
  title: string;
  id: string;
  rows: readonly { id: string }[];
  /** Without an id it closes. */
  onOpen: (id?: string) => void;
  /** Gives the record the whole window. */
  onEnlarge?: () => void;
  children: ReactNode;
};

/** A record beside its table, with the way to its neighbours. */
export function Pane({ title, id, rows, onOpen, onEnlarge, children }: Props) {
  const t = useText('desk');
  // A record that was just closed has left the open ones. The next one has then taken its place.
  const at = rows.findIndex((row) => row.id === id);
  const [lastAt, setLastAt] = useState(Math.max(at, 0));
  if (at >= 0 && at !== lastAt) setLastAt(at);
  const [previous, next] = [rows[lastAt - 1], rows[at < 0 ? lastAt : lastAt + 1]];
  const close = () => onOpen();

  return (
    <Stack role="region" aria-label={title} gap="sm" style={styles.pane}>
      <Row gap="none">
        <AppText variant="heading" role="heading" aria-level={2} numberOfLines={1} grow>
          {title}
        </AppText>
        <RoundButton
          repeats
          variant="plain"
          icon="chevron-up"
          label={t('previous')}
          disabled={!previous}
          onPress={() => onOpen(previous?.id)}
        />
        <RoundButton
          repeats
          variant="plain"
          icon="chevron-down"
          label={t('next')}
          disabled={!next}
          onPress={() => onOpen(next?.id)}
        />
        {onEnlarge && (
          <RoundButton variant="plain" icon="expand-outline" label={t('enlarge')} onPress={onEnlarge} />
        )}
        <RoundButton variant="plain" icon="close" label={t('closePane')} onPress={close} />
      </Row>
      <PaneContext value={close}>{children}</PaneContext>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { width: table.pane, maxWidth: '56%', marginLeft: space.sm },
});
