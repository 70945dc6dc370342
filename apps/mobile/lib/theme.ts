import type { TextStyle } from 'react-native';

export const colors = {
  page: '#FAFFFE',
  card: '#FFFFFF',
  heading: '#14532D',
  text: '#111827',
  body: '#4B5563',
  placeholder: '#6B7280',
  primary: '#15803D',
  primaryText: '#166534',
  onPrimary: '#FFFFFF',
  deep: '#0F3D24',
  onDeep: '#D1E7DA',
  onDeepAccent: '#86EFAC',
  onDeepFill: 'rgba(255, 255, 255, 0.16)',
  cardBorder: '#BBF7D0',
  inputBorder: '#16A34A',
  tint: '#E0FBEA',
  circle: 'rgba(187, 247, 208, 0.45)',
  neutralBorder: '#E5E7EB',
  switchOff: '#8B93A1',
  scrim: 'rgba(2, 6, 23, 0.55)',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  errorFill: '#FEF2F2',
  errorBorder: '#FECACA',
  errorText: '#991B1B',
  warningFill: '#FFFBEB',
  warningBorder: '#FCD34D',
  warningText: '#92400E',
  noticeFill: '#EFF6FF',
  noticeBorder: '#BFDBFE',
  noticeText: '#1E40AF',
  callBackground: '#020617',
  callToolbar: '#0F172A',
  callTile: '#1E293B',
  callOverlay: 'rgba(15, 23, 42, 0.82)',
  callText: '#F8FAFC',
  callSecondary: '#94A3B8',
  callSpeaking: '#4ADE80',
  callWarning: '#FCD34D',
  callMuted: '#F87171',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  error: { fill: 'errorFill', border: 'errorBorder', text: 'errorText' },
  warning: { fill: 'warningFill', border: 'warningBorder', text: 'warningText' },
  notice: { fill: 'noticeFill', border: 'noticeBorder', text: 'noticeText' },
  success: { fill: 'tint', border: 'cardBorder', text: 'heading' },
  solid: { fill: 'primary', border: 'primary', text: 'onPrimary' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;
export type ToneName = keyof typeof tones;

export function getToneStyle(tone: ToneName): {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
} {
  return {
    backgroundColor: colors[tones[tone].fill],
    borderColor: colors[tones[tone].border],
    borderWidth: 1,
  };
}

export const typography = {
  pageTitle: { fontSize: 32, lineHeight: 40, fontWeight: '800' },
  hero: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  sheetTitle: { fontSize: 24, lineHeight: 32, fontWeight: '800' },
  cardTitle: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: { fontSize: 11, lineHeight: 16, fontWeight: '800', textTransform: 'uppercase' },
  toolbar: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const spacing = { tiny: 4, small: 8, medium: 12, card: 16, gutter: 20, section: 28 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { input: 14, tile: 14, card: 18, dialog: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  input: 56,
  formWidth: 560,
  listWidth: 1040,
  sidePanel: 340,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(20, 83, 45, 0.07)',
  raised: '0 6px 14px rgba(21, 128, 61, 0.22)',
  floating: '0 4px 24px rgba(2, 6, 23, 0.35)',
} as const;
