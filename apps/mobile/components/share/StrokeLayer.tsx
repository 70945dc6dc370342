import { clampNumber, type PageTransform, type Point, type Size, type Stroke } from '@xinglin/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '@/components/ui';
import { groupByKey } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { buildPathData, findLabelAnchor } from '@/lib/share/strokeGeometry';
import { colors, radii, spacing } from '@/lib/theme';
import type { DraftStroke } from './useDrawing';

const STROKE_WIDTH = 3.5;
const OUTLINE_WIDTH = 5.5;
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayerProps {
  transform: DerivedValue<PageTransform>;
  viewSize: Size;
}

/** The white outline keeps each colour visible on a dark scan. */
function OutlinedPath({ pathData, color }: { pathData: DerivedValue<string>; color: string }): ReactElement {
  const outlineProps = useAnimatedProps(() => ({ d: pathData.get() }));
  const lineProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <AnimatedPath animatedProps={outlineProps} stroke={colors.card} strokeWidth={OUTLINE_WIDTH} />
      <AnimatedPath animatedProps={lineProps} stroke={color} strokeWidth={STROKE_WIDTH} />
    </G>
  );
}

interface LinesProps extends Pick<LayerProps, 'transform'> {
  lines: Point[][];
  color: string;
}

function Lines({ lines, color, transform }: LinesProps): ReactElement {
  const pathData = useDerivedValue(() => buildPathData(lines, transform.get()));
  return <OutlinedPath pathData={pathData} color={color} />;
}

/** Drawn in view pixels instead of being scaled with the page, so strokes stay sharp and thin at any zoom. */
export function StrokeLayer({
  strokes,
  draft: { points, color: draftColor },
  transform,
  viewSize,
}: LayerProps & { strokes: Stroke[]; draft: DraftStroke }): ReactElement {
  const draftPathData = useDerivedValue(() => buildPathData([points.get()], transform.get()));
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...viewSize}>
        {[...groupByKey(strokes, ({ color }) => color)].map(([color, group]) => (
          <Lines
            key={color}
            lines={group.map((stroke) => stroke.points)}
            color={color}
            transform={transform}
          />
        ))}
        <OutlinedPath pathData={draftPathData} color={draftColor} />
      </Svg>
    </View>
  );
}

/** The author's name, under the part of their stroke that is in view. */
export function AuthorLabel({ stroke, transform, viewSize }: LayerProps & { stroke: Stroke }): ReactElement {
  const { points, color, authorName } = stroke;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const anchor = findLabelAnchor(points, transform.get(), viewSize);
    const [x, y] = anchor ?? [0, 0];
    return {
      opacity: anchor ? 1 : 0,
      transform: [
        { translateX: clampNumber(x + spacing.small, 0, viewSize.width - width) },
        { translateY: clampNumber(y + spacing.small, 0, viewSize.height - height) },
      ],
    };
  });
  return (
    <Animated.View
      accessible
      role="note"
      aria-label={t('share.markedBy', { name: authorName })}
      style={[styles.label, { backgroundColor: color }, positionStyle]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <AppText variant="badge" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {authorName}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    maxWidth: 140,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});
