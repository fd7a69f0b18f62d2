import {
  DASHES,
  TEXTURE_STROKE,
  TEXTURE_TILE,
  TEXTURES,
  texturesIn,
  type Drawing,
  type Shape,
} from '@incident/core/charts/drawing';
import { inks } from '@incident/core/charts/palette';
import { Fragment, memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Text } from 'react-native-svg';
import { fonts } from '../../theme';

type Props = { drawing: Drawing };

const moved = (offset: Shape['offset']) => offset && `translate(${offset.x} ${offset.y})`;

/** Paints a drawing. Screen readers skip it: they get the values from the controls and the table. */
export const Picture = memo(function Picture({ drawing }: Props) {
  const prefix = useId().replace(/\W/g, '');
  const textures = texturesIn(drawing);
  return (
    <View aria-hidden>
      <Svg width={drawing.width} height={drawing.height}>
        {textures.length > 0 && (
          <Defs>
            {textures.map((name) => (
              <Pattern
                key={name}
                id={prefix + name}
                patternUnits="userSpaceOnUse"
                width={TEXTURE_TILE}
                height={TEXTURE_TILE}
              >
                <Path
                  d={TEXTURES[name]}
                  fill="none"
                  stroke={inks.paper}
                  strokeWidth={TEXTURE_STROKE.width}
                  strokeOpacity={TEXTURE_STROKE.opacity}
                />
              </Pattern>
            ))}
          </Defs>
        )}
        {drawing.shapes.map(({ path, fill, texture, stroke, strokeWidth, dashed, offset }, index) => (
          <Fragment key={index}>
            <Path
              d={path}
              transform={moved(offset)}
              fill={fill ? inks[fill] : 'none'}
              stroke={stroke && inks[stroke]}
              strokeWidth={strokeWidth}
              strokeDasharray={dashed ? DASHES : undefined}
            />
            {texture && <Path d={path} transform={moved(offset)} fill={`url(#${prefix}${texture})`} />}
          </Fragment>
        ))}
        {drawing.labels.map(({ text, x, y, size, anchor, ink, strong }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            fontSize={size}
            textAnchor={anchor}
            fill={inks[ink]}
            fontFamily={strong ? fonts.bold : fonts.regular}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});
