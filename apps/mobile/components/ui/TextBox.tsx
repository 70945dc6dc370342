import { Input, InputField } from '@gluestack-ui/themed';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type TextInputProps, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Icon, type IconName } from './Icon';

export interface TextBoxProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  icon: IconName;
  isInvalid?: boolean;
  ref?: ComponentProps<typeof InputField>['ref'];
}

export function getInputBoxStyle(isInvalid: boolean | undefined): ViewStyle {
  return { ...styles.box, borderColor: isInvalid ? colors.danger : colors.inputBorder };
}

/** It takes no `maxLength`, which would cut text that an IME is still composing. */
export function TextBox({ label, icon, isInvalid, style, ...props }: TextBoxProps): ReactElement {
  return (
    <Input isInvalid={isInvalid} style={getInputBoxStyle(isInvalid)}>
      <Icon name={icon} />
      <InputField
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={2}
        style={StyleSheet.flatten([styles.input, style])}
        {...props}
      />
    </Input>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 'auto',
    minHeight: sizes.input,
    paddingLeft: spacing.card,
    borderWidth: 1,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  input: {
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.medium,
    fontSize: 17,
    color: colors.text,
  },
});
