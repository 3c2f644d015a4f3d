import Svg, { Circle, Path, Rect } from 'react-native-svg';
import useColors from '../hooks/styles/useColors';

/** The shield and target of assets/mark.svg, on a white tile. */
const BrandMark = ({ size }) => {
  const { brand, onHeader } = useColors();
  const stroke = {
    stroke: onHeader,
    strokeWidth: 2.4,
    strokeLinecap: 'round',
    fill: 'none',
  };

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-6 -6 60 60">
      <Rect x={-6} y={-6} width={60} height={60} rx={15} fill={onHeader} />
      <Path
        d="M24 3 L41 9.5 V23 C41 33.5 34 41.5 24 45 C14 41.5 7 33.5 7 23 V9.5 Z"
        fill={brand}
      />
      <Circle cx={24} cy={23} r={7.5} {...stroke} />
      <Circle cx={24} cy={23} r={2.8} fill={onHeader} />
      <Path d="M24 11.5V15 M24 31V34.5 M12.5 23H16 M32 23H35.5" {...stroke} />
    </Svg>
  );
};

export default BrandMark;
