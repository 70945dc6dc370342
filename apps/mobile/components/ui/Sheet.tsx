import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes } from '@/lib/theme';
import { MeasuredView } from './MeasuredView';

const HANDLE_HEIGHT = 22;
const ANIMATION_CONFIG = { duration: 220 };

interface SheetProps {
  /** `full` fills the parent. `content` is as tall as the children, up to that. */
  height: 'full' | 'content';
  onClose: () => void;
  children: ReactNode;
}

// The library's own handle, background and backdrop announce English labels.
function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint=""
    />
  );
}

/** Hides the fragments of video that would show at the rounded corners of a full sheet. */
function OpaqueBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={1} style={[props.style, styles.opaqueBackdrop]} />;
}

/** A bottom sheet over its parent, open while mounted. Only the handle drags it, so its content may use gestures. */
export function Sheet({ height, onClose, children }: SheetProps): ReactElement {
  return (
    <MeasuredView style={styles.container}>
      {(area) => (
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          animationConfigs={ANIMATION_CONFIG}
          handleComponent={Handle}
          backgroundComponent={Background}
          backdropComponent={height === 'full' ? OpaqueBackdrop : Backdrop}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(area.width - sizes.formWidth, 0) / 2 }}
        >
          <BottomSheetView>
            <View style={{ [height === 'full' ? 'height' : 'maxHeight']: area.height - HANDLE_HEIGHT }}>
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0 },
  opaqueBackdrop: { backgroundColor: colors.callBackground },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 48, height: 5, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
