import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../utils/useColors';

const BODY =
  'M84 28.5 73.8 33C72.8 35 72.6 37.5 73 40.5C75.3 57 65 69.5 50.5 69.5 44 69.5 39 67.5 33.5 67.5 27 67.5 21 69.5 14.5 72L16.5 66.5 11 63.5C27 57 43 47 50 37 52 34 52.3 31 53.3 28 50 27.5 47 26 45 23.5 48.5 24 51.5 23.8 54.5 23 51.5 21 49.3 18 48.5 14.5 53.5 18 58.5 19 63.5 19.5 68 20 71.5 22.5 73.3 26.8Z';
const WING = 'M61.5 44C63 55 53 61.5 33 60.5M53.5 45.5C52.5 51 48 54 40.5 54.8';
const LEGS = 'M49 69 48 80M56 68 58 80M41 80H66';

/** A crested lark on the brand's green. */
export function Logo({ size }) {
  const { brand, ink } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={28} fill={brand} />
      <Path d={BODY} fill={ink} stroke={ink} strokeLinejoin="round" />
      <Path d={LEGS} fill="none" stroke={ink} strokeWidth={2.6} strokeLinecap="round" />
      <Path d={WING} fill="none" stroke={brand} strokeWidth={2.4} strokeLinecap="round" />
      <Circle cx={66} cy={27.6} r={1.9} fill={brand} />
    </Svg>
  );
}
