import { boxOf, lineOf, patchesOf, type Mark } from '@incident/core/photos/marks';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { shrink, shrinkPart } from '../../../../device/photos';
import { colors } from '../../../../theme';
import { pensFor, type DrawingProps } from './drawingProps';

const inPoints = (pixels: number) => pixels / PixelRatio.get();

/** Plain grey until its patches have come, or without a `uri`, so that it never shows what was there. */
function Blur({ uri, mark }: { uri?: string; mark: Mark }) {
  const [patches, setPatches] = useState<{ mark: Mark; uri: string }>();
  useEffect(() => {
    if (!uri) return;
    shrinkPart(uri, boxOf(mark), patchesOf(boxOf(mark))).then(
      (small) => setPatches({ mark, uri: small }),
      (error) => console.warn('A blur stays grey', error),
    );
  }, [uri, mark]);
  const { x, y, width, height } = boxOf(mark);
  const box = { left: inPoints(x), top: inPoints(y), width: inPoints(width), height: inPoints(height) };
  return (
    <View testID="blur" style={[styles.blur, box]}>
      {patches?.mark === mark && (
        <Image source={{ uri: patches.uri }} resizeMode="stretch" fadeDuration={0} style={styles.fill} />
      )}
    </View>
  );
}

/** Laid out with one screen pixel per pixel of the photo and then scaled, so that a capture of it loses no detail. */
export function Drawing({ uri, photo, marks, sketch, scale, ref, onLoad, onError }: DrawingProps) {
  const view = useRef<View>(null);
  const size = { width: inPoints(photo.width), height: inPoints(photo.height) };
  const lines = (sketch ? [...marks, sketch] : marks).filter(({ tool }) => tool !== 'blur');

  useImperativeHandle(ref, () => ({
    async shrink(maxPixels) {
      // Without `useRenderInContext`, iOS gives a blank image of a view that is larger than the screen.
      const capture = await captureRef(view, { format: 'jpg', quality: 1, useRenderInContext: true });
      // iOS gives a bare path.
      const file = capture.startsWith('/') ? `file://${capture}` : capture;
      return shrink(file, maxPixels).finally(() => releaseCapture(capture));
    },
  }));

  return (
    <View style={[size, { transform: [{ scale: scale * PixelRatio.get() }] }]}>
      <View ref={view} collapsable={false} style={size}>
        <Image
          testID="drawn-photo"
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          onLoad={onLoad}
          onError={onError}
          style={styles.fill}
        />
        {marks.map((mark, index) => mark.tool === 'blur' && <Blur key={index} uri={uri} mark={mark} />)}
        {sketch?.tool === 'blur' && <Blur mark={sketch} />}
        <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`} style={StyleSheet.absoluteFill}>
          {lines.length > 0 &&
            pensFor(photo).map(({ color, width }) => (
              <Path
                key={color}
                d={lines.map((mark) => lineOf(mark, photo)).join('')}
                fill="none"
                stroke={color}
                strokeWidth={width}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  blur: { position: 'absolute', backgroundColor: colors.off },
});
