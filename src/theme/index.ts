export { useIsLargeText, useMaxFontScale } from './fontScale';
export { fuelIcons, type IconName } from './fuels';
export { inkOn } from './ink';
export {
  column,
  hairline,
  HEADER_HEIGHT,
  listRow,
  radius,
  space,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET,
} from './metrics';
export { makeStyles, navigationThemeOf, themes, useAppTheme } from './themes';
export { faces, fontAssets, tabular } from './type';
