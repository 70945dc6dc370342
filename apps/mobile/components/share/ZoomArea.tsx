import { fitViewport, FULL_PAGE_VIEWPORT } from '@xinglin/protocol';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { t } from '@/lib/i18n';
import { stepZoom } from '@/lib/share/viewportChanges';
import { ControlButton } from './ContentFrame';
import type { ViewportControl } from './useViewportControl';
import { createZoomGesture, type ZoomGestureOptions } from './zoomGesture';

interface ZoomAreaProps extends ZoomGestureOptions {
  label: string;
  /** Fills the page, and moves with it. */
  content: ReactNode;
  /** Drawn over the page, in the view's coordinates. */
  children?: ReactNode;
}

/** Shows a viewport of its content, and changes it by pinch, drag and double tap. */
export function ZoomArea({ label, content, children, ...options }: ZoomAreaProps): ReactElement {
  const { layout } = options;
  const { viewport, layoutRef } = options.control;
  const { pageSize, viewSize } = layout;
  const { width, height } = fitViewport(FULL_PAGE_VIEWPORT, pageSize, viewSize);

  useEffect(() => {
    layoutRef.current = layout;
  });

  const pageStyle = useAnimatedStyle(() => {
    const page = fitViewport(viewport.get(), pageSize, viewSize);
    return {
      transform: [
        { translateX: page.centerX - width / 2 },
        { translateY: page.centerY - height / 2 },
        { rotate: `${page.rotation}deg` },
        { scale: page.width / width },
      ],
    };
  });

  return (
    <GestureDetector gesture={createZoomGesture(options)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.page, { width, height }, pageStyle]}
        >
          {content}
        </Animated.View>
        {children}
      </View>
    </GestureDetector>
  );
}

export function ZoomButton({ control }: { control: ViewportControl }): ReactElement {
  return (
    <ControlButton icon="zoom-in" label={t('share.zoom')} onPress={() => control.changeViewport(stepZoom)} />
  );
}

const styles = StyleSheet.create({ page: { position: 'absolute', pointerEvents: 'none' } });
