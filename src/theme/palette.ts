/** Raw colours. Screens use the roles in colors.ts, never these. */
export const palette = {
  white: '#FFFFFF',
  stone50: '#F6F7F5',
  stone100: '#ECEFEC',
  stone200: '#DCE1DE',
  stone400: '#7F8B89',
  stone600: '#55625F',
  stone900: '#14201F',

  night50: '#EAF0EE',
  night300: '#A0AFAC',
  night500: '#6C7C7A',
  night700: '#2C3939',
  night800: '#212C2D',
  night900: '#161F20',
  night950: '#0E1516',

  teal50: '#DCEFEC',
  teal300: '#62CFC2',
  teal700: '#0A6660',
  teal900: '#123B39',
  teal950: '#04302D',

  amber50: '#FBF0D7',
  amber300: '#F0C56B',
  amber800: '#7A4E00',
  amber950: '#382D13',

  red50: '#FCE8E5',
  red300: '#FF9F94',
  red700: '#B3261E',
  red950: '#431B18',
} as const;
