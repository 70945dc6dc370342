import { config as defaultConfig } from '@gluestack-ui/config';
import { colors } from './theme';

/** gluestack's default theme, with the tokens that its components read pointed at the app's colours. */
export const gluestackConfig = {
  ...defaultConfig,
  tokens: {
    ...defaultConfig.tokens,
    colors: {
      ...defaultConfig.tokens.colors,
      primary500: colors.primary,
      primary600: colors.primary,
      primary700: colors.primary,
      error700: colors.danger,
      textLight500: colors.placeholder,
      textLight900: colors.text,
      backgroundLight0: colors.card,
      backgroundLight300: colors.switchOff,
      backgroundLight400: colors.switchOff,
    },
  },
};
