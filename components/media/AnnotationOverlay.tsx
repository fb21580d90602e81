import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { applyOpacity, colors, fonts } from '@/constants/theme';
import type { AnnotationShape } from '@/services/api/schema';
import { buildShapePath, getStrokeWidth } from '@/services/media/annotationGeometry';
import type { Size } from '@/services/media/annotationShapes';
import { layOutLabel } from '@/services/media/labelLayout';

export const STROKE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** A dark edge keeps a white or yellow stroke visible against sky, smoke and flame. */
const OUTLINE_COLOR = applyOpacity(colors.backgroundDeep, 0.45);
const OUTLINE_WIDTH_RATIO = 1.4;

interface ShapeProps {
  shape: AnnotationShape;
  size: Size;
}

function Stroke({ shape, size }: ShapeProps): ReactElement {
  const path = buildShapePath(shape, size);
  const width = getStrokeWidth(size);
  return (
    <G>
      <Path
        {...STROKE_PROPS}
        d={path}
        stroke={OUTLINE_COLOR}
        strokeWidth={width * OUTLINE_WIDTH_RATIO}
      />
      <Path {...STROKE_PROPS} d={path} stroke={shape.color} strokeWidth={width} />
    </G>
  );
}

function Label({ shape, size }: ShapeProps): ReactElement | null {
  const [center] = shape.points;
  if (!center || !shape.text) return null;
  const { box, fontSize, lines } = layOutLabel(shape.text, center, size);
  return (
    <G>
      <Rect {...box} rx={fontSize / 2} fill={shape.color} />
      {lines.map(({ text, x, y }) => (
        <Text
          key={y}
          x={x}
          y={y}
          fill={colors.onBright}
          fontFamily={fonts.bold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </G>
  );
}

interface AnnotationOverlayProps {
  shapes: readonly AnnotationShape[];
  /** The size of the image. The overlay fits its parent the way that a contained image does. */
  imageSize: Size;
}

export const AnnotationOverlay = memo(function AnnotationOverlay({
  shapes,
  imageSize,
}: AnnotationOverlayProps): ReactElement {
  return (
    <View aria-hidden testID="annotation-overlay" style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}>
        {shapes.map((shape, index) =>
          shape.kind === 'label' ? (
            <Label key={index} shape={shape} size={imageSize} />
          ) : (
            <Stroke key={index} shape={shape} size={imageSize} />
          ),
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
