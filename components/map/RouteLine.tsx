import { Path } from 'react-native-svg';

interface Props {
  path: string;
  color: string;
  width: number;
}

export function RouteLine({ path, color, width }: Props) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
