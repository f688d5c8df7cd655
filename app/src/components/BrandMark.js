import Svg, {Path} from 'react-native-svg';
import {useColors} from '../hooks/useTheme';

/** Sunup's mark: a rising sun with an upvote in it. */
const BrandMark = ({size = 34}) => {
  const {accent, chrome} = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M4 34a20 20 0 0 1 40 0z" fill={accent} />
      <Path d="M16.5 29.5 24 22l7.5 7.5" stroke={chrome} strokeWidth={4} />
      <Path
        d="M24 4v5M8.5 9.5l3 4M39.5 9.5l-3 4M11 40.5h26"
        stroke={accent}
        strokeWidth={3.5}
      />
    </Svg>
  );
};

export default BrandMark;
