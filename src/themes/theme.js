import { createTheme } from '@rneui/themed';
import { darkColors, lightColors } from './palettes';

export const lightTheme = createTheme({ mode: 'light', lightColors });
export const darkTheme = createTheme({ mode: 'dark', darkColors });
