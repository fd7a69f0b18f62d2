import type { Card, Chart } from '@incident/core/charts/card';
import { cardPicture } from '@incident/core/charts/picture';
import { use, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { offerPicture } from '../../device/picture';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { colors, radius, size } from '../../theme';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { FilterContext, useChartTools } from './chartContext';
import { Measured } from './Measured';
import { Picture } from './Picture';

type Props = { card: Card; chart: Chart; onClose: () => void };

/** Shows the image before it leaves the app. It is laid out at full size, and only shown smaller. */
export function ImageSheet({ card, chart, onClose }: Props) {
  const t = useText('chartScreen');
  const { words } = useChartTools();
  const filter = use(FilterContext);
  const { run, busy, error } = useAttempt();
  const view = useRef<View>(null);
  const drawing = useMemo(
    () => cardPicture({ ...card, chart }, filter ? words.scope(filter) : '', words),
    [card, chart, filter, words],
  );
  const { width, height } = drawing;
  const save = () => run(() => offerPicture(drawing, view, `${card.subject ?? card.title}.png`));
  const footer = (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton icon="download-outline" label={t('saveImage')} busy={busy} onPress={save} />
    </>
  );
  return (
    <Sheet title={t('image')} onClose={onClose} footer={footer}>
      <Measured>
        {(room) => (
          <View
            role="img"
            accessible
            aria-label={card.title}
            style={[styles.frame, { height: (height * room) / width }]}
          >
            <View style={[styles.scaled, { width, height, transform: [{ scale: room / width }] }]}>
              <View ref={view} collapsable={false}>
                <Picture drawing={drawing} />
              </View>
            </View>
          </View>
        )}
      </Measured>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: size.hairline,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  scaled: { position: 'absolute', transformOrigin: 'top left' },
});
