import { useColorScheme } from 'react-native';
import colors from '../constants/colors.json';

const paletteOf = (scheme) =>
  Object.fromEntries(Object.entries(colors).map(([name, values]) => [name, values[scheme]]));

const LIGHT = paletteOf('light');
const DARK = paletteOf('dark');

/** The current theme's colours by name, for SVG and for props that take no class. */
export const useColors = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
