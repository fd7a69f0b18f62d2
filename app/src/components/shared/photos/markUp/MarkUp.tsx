import { tools, type Mark, type Size, type Tool } from '@incident/core/photos/marks';
import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PickedPhoto } from '../../../../device/pickedPhoto';
import { useText } from '../../../../i18n/useText';
import { useMedia } from '../../../../store/media';
import { BAR_TEXT_GROWTH, colors, radius, size, space } from '../../../../theme';
import { AppText } from '../../../kit/AppText';
import { confirm, ConfirmHost } from '../../../kit/confirm';
import { Icon, type IconName } from '../../../kit/Icon';
import { Notice } from '../../../kit/Notice';
import { PillButton } from '../../../kit/PillButton';
import { RoundButton } from '../../../kit/RoundButton';
import { Row } from '../../../kit/Row';
import { Stack } from '../../../kit/Stack';
import { Touchable } from '../../../kit/Touchable';
import { Darkroom } from '../Darkroom';
import { Board } from './Board';

type Props = {
  path: string;
  /** Resolves to whether the marked photo has taken the place of the original. */
  onSave: (marked: PickedPhoto) => Promise<boolean>;
  onClose: () => void;
};

const icons: Record<Tool | 'undo', IconName> = {
  arrow: 'arrow-forward',
  circle: 'ellipse-outline',
  blur: 'eye-off-outline',
  undo: 'arrow-undo-outline',
};

/** Load this lazily. */
export function MarkUp({ path, onSave, onClose }: Props) {
  const t = useText('photos');
  const common = useText('common');
  const { uri, state: media } = useMedia(path);
  const drawing = useRef<PickedPhoto>(null);
  const [photo, setPhoto] = useState<Size>();
  const [state, setState] = useState<'loading' | 'unreadable' | 'ready' | 'saving' | 'notSaved'>('loading');
  const [tool, setTool] = useState<Tool>('arrow');
  const [marks, setMarks] = useState<Mark[]>([]);
  const canDraw = state === 'ready' || state === 'notSaved';

  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setPhoto({ width, height }),
      () => setState('unreadable'),
    );
  }, [uri]);

  async function save() {
    if (!drawing.current || marks.length === 0) return onClose();
    setState('saving');
    if (await onSave(drawing.current)) onClose();
    else setState('notSaved');
  }

  async function leave() {
    if (state === 'saving') return;
    const question = { title: t('markUp.discardQuestion'), text: t('markUp.discardWhy'), danger: true };
    if (marks.length === 0 || (await confirm({ ...question, confirmLabel: t('markUp.discard') }))) onClose();
  }

  const face = (name: keyof typeof icons, color: 'heading' | 'onPrimary') => (
    <>
      <Icon name={icons[name]} size="lg" color={colors[color]} />
      <AppText variant="small" color={color} align="center" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {t(`markUp.${name}`)}
      </AppText>
    </>
  );

  return (
    <Darkroom label={t('markUp.title')} onClose={() => void leave()}>
      <Row style={styles.bar}>
        <RoundButton icon="close" label={common('cancel')} onPress={() => void leave()} />
        <AppText variant="strong" color="onPrimary" grow>
          {t('markUp.title')}
        </AppText>
        <PillButton label={t('markUp.save')} busy={state === 'saving'} onPress={() => void save()} />
      </Row>
      <Stack grow>
        {uri && photo && (
          <Board
            {...{ uri, photo, marks }}
            ref={drawing}
            label={t('markUp.board', { number: marks.length })}
            tool={canDraw ? tool : undefined}
            onMark={(mark) => setMarks((made) => [...made, mark])}
            onLoad={() => setState((held) => (held === 'loading' ? 'ready' : held))}
            onError={() => setState('unreadable')}
          />
        )}
      </Stack>
      <Stack gap="sm" style={[styles.bar, styles.controls]}>
        {state === 'notSaved' && <Notice tone="danger" text={t('markUp.notSaved')} />}
        {(state === 'unreadable' || (!uri && media !== 'loading')) && (
          <Notice tone="danger" text={t('markUp.notOpened')} />
        )}
        <AppText variant="caption" color="onPrimary" align="center" numberOfLines={2} style={styles.hint}>
          {t(`markUp.${tool}Hint`)}
        </AppText>
        <Row align="stretch">
          <Row role="radiogroup" aria-label={t('markUp.title')} align="stretch" style={styles.tools}>
            {tools.map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-checked={name === tool}
                onPress={() => setTool(name)}
                style={[styles.key, styles.tool, name === tool && styles.chosen]}
              >
                {face(name, name === tool ? 'heading' : 'onPrimary')}
              </Touchable>
            ))}
          </Row>
          <Touchable
            repeats
            disabled={!canDraw || marks.length === 0}
            onPress={() => setMarks((made) => made.slice(0, -1))}
            style={styles.key}
          >
            {face('undo', 'onPrimary')}
          </Touchable>
        </Row>
      </Stack>
      <ConfirmHost />
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md },
  controls: { width: '100%', maxWidth: size.dialog, alignSelf: 'center' },
  // Room for two lines, so that the photo does not jump with the tool.
  hint: { minHeight: space.xxl + space.xs },
  tools: { flex: tools.length },
  key: {
    flex: 1,
    minHeight: size.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
  tool: { borderWidth: size.hairline, borderColor: colors.off },
  chosen: { backgroundColor: colors.card, borderColor: colors.card },
});
