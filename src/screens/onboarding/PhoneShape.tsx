import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** A phone that stands on the floor of a `RoomIllustration`, centred on x = 190. */
export function PhoneShape({ color }: { color: string }): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <G>
      <Rect x={128} y={44} width={124} height={226} rx={20} fill={color} />
      <Rect x={140} y={56} width={100} height={202} rx={10} fill={illustration.white} />
      <Path d="M178 70H202" strokeWidth={8} />
      <Path d="M174 246H206" />
    </G>
  );
}
