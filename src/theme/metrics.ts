import { StyleSheet } from 'react-native';

/** The 4-point scale. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 12, lg: 20, pill: 999 } as const;

export const hairline = StyleSheet.hairlineWidth;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a tablet, content keeps to a readable column. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

/** The layout that rows of lists, cards and pickers share. */
export const listRow = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: TOUCH_TARGET,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
} as const;

/** Without the status bar's inset. It grows with large text. */
export const HEADER_HEIGHT = 56;

/** Without the home bar's inset. */
export const TAB_BAR_HEIGHT = 58;
