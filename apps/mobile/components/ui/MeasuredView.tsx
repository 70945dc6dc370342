import type { Size } from '@xinglin/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Renders its children once its own size is known. */
export function MeasuredView({ children, ...props }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && size.width > 0 && size.height > 0 && children(size)}
    </View>
  );
}
