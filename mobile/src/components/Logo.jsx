import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../utils/useColors';

const BODY =
  'M84 29 73.5 35C75 55 65 69 48 69 42 69 37 67.5 32 66L13 71 16 65 10 61C27 56 43 48 49.5 37 51 34.5 51.7 32 52 30 47.5 29.5 43.5 27.5 41 24 45 24.5 48.5 24.2 51.5 23.2 48.5 21.2 46.3 18 45.5 14 51 18 57 18.5 62.5 19 68 19.5 71.5 22.5 73.3 27Z';
const WING = 'M60 42C61 56 48 63 29 60 44 58.5 55 54 60 42Z';
const LEGS = 'M47 68 45 80M55 67 57 80M38 80H66';

/** A crested lark on the brand's green. */
export function Logo({ size }) {
  const { brand, ink } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={28} fill={brand} />
      <Path d={BODY} fill={ink} stroke={ink} strokeLinejoin="round" />
      <Path d={LEGS} fill="none" stroke={ink} strokeWidth={2.6} strokeLinecap="round" />
      <Path d={WING} fill={brand} />
      <Circle cx={65.5} cy={28} r={2.1} fill={brand} />
    </Svg>
  );
}
