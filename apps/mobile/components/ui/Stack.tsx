import { HStack, VStack } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '@/lib/theme';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

function buildViewProps({ gap, align, justify, isFlexible, style, ...props }: StackProps): ViewProps {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return { ...props, style: StyleSheet.flatten([layout, isFlexible && styles.flexible, style]) };
}

export function Row({ align = 'center', ...props }: StackProps): ReactElement {
  return <HStack {...buildViewProps({ align, ...props })} />;
}

export function Column(props: StackProps): ReactElement {
  return <VStack {...buildViewProps(props)} />;
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
