import Svg, { Rect } from 'react-native-svg';
import { colors } from '../theme';

export function Mark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      {[20, 34, 48].map((height, index) => (
        <Rect
          key={height}
          x={24 + index * 18}
          y={72 - height}
          width={12}
          height={height}
          rx={6}
          fill={colors.inverse}
        />
      ))}
    </Svg>
  );
}
