// The SVG drawings of Illustration, each on a 132 × 116 canvas.

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Theme } from '../../theme';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const drawings = {
  bell: colors => (
    <G>
      <Circle cx={66} cy={84} r={9} fill={colors.brandAccent} />
      <Path
        d="M66 26q22 0 22 24 0 14 7 23 4 8-5 8H42q-9 0-5-8 7-9 7-23 0-24 22-24Z"
        fill={colors.primaryFill}
      />
      <Path d="M58 68V55q0-6 6-6h11" {...STROKE} stroke={colors.onFill} strokeWidth={4.5} />
      <Circle cx={71} cy={63} r={4.5} fill={colors.brandAccent} />
      <Path
        d="M31 48q0-11 8-19M101 48q0-11-8-19"
        {...STROKE}
        stroke={colors.streetSignPole}
        strokeWidth={3.5}
      />
    </G>
  ),
  car: colors => (
    <G>
      <Path d="M20 85h92" {...STROKE} stroke={colors.streetSignPole} strokeWidth={3} />
      <Path
        d="M26 72V62q0-6 6-7l5-1 8-14q2-4 7-4h23q4 0 7 4l10 13 9 2q6 2 6 8v9q0 4-4 4H30q-4 0-4-4Z"
        fill={colors.primaryFill}
      />
      <Path d="M44 54l6-11q1-2 3-2h9v13Zm22 0V41h8q2 0 4 2l8 11Z" fill={colors.onFill} />
      <Circle cx={56} cy={50} r={3.5} fill={colors.streetSign} />
      <Circle cx={73} cy={50} r={3.5} fill={colors.streetSign} />
      <Rect x={99} y={60} width={8} height={5} rx={2.5} fill={colors.brandAccent} />
      <G fill={colors.onFill} stroke={colors.streetSign} strokeWidth={5}>
        <Circle cx={45} cy={75} r={6} />
        <Circle cx={88} cy={75} r={6} />
      </G>
    </G>
  ),
  envelope: colors => (
    <G>
      <Rect x={32} y={37} width={68} height={47} rx={9} fill={colors.primaryFill} />
      <Path d="M42 48l24 17 24-17" {...STROKE} stroke={colors.onFill} strokeWidth={4} />
      <Circle cx={98} cy={39} r={12} fill={colors.primaryTint} />
      <Circle cx={98} cy={39} r={8} fill={colors.brandAccent} />
    </G>
  ),
  chat: colors => (
    <G>
      <Path d="M69 58h26q12 0 12 12v18H69q-12 0-12-12v-6q0-12 12-12Z" fill={colors.brandAccent} />
      <Path
        d="M39 27h34q14 0 14 14v12q0 14-14 14H25V41q0-14 14-14Z"
        fill={colors.primaryFill}
        stroke={colors.primaryTint}
        strokeWidth={3}
      />
      <Path d="M41 42h30M41 53h18" {...STROKE} stroke={colors.onFill} strokeWidth={4} />
      <Path d="M72 77h22" {...STROKE} stroke={colors.streetSign} strokeWidth={4} />
    </G>
  ),
  search: colors => (
    <G>
      <Path d="M80 72l16 16" {...STROKE} stroke={colors.streetSignPole} strokeWidth={8} />
      <Circle
        cx={61}
        cy={53}
        r={25}
        fill={colors.onFill}
        stroke={colors.primaryFill}
        strokeWidth={6}
      />
      <Path d="M53 65V51q0-5 5-5h14" {...STROKE} stroke={colors.streetSign} strokeWidth={4} />
      <Circle cx={66} cy={59} r={4.5} fill={colors.brandAccent} />
    </G>
  ),
  shield: colors => (
    <G>
      <Path d="M66 23l29 10v24q0 25-29 37-29-12-29-37V33Z" fill={colors.primaryFill} />
      <Path d="M54 58l9 9 16-18" {...STROKE} stroke={colors.onFill} strokeWidth={5} />
      <Circle cx={95} cy={34} r={10} fill={colors.primaryTint} />
      <Circle cx={95} cy={34} r={6.5} fill={colors.brandAccent} />
    </G>
  ),
  trafficCone: colors => (
    <G>
      <Path d="M61 28q1-3 5-3t5 3l18 55H43Z" fill={colors.brandAccent} />
      <Path d="M56.1 43h19.8l3.3 10H52.8Zm-6.5 20h32.8l3.3 10H46.3Z" fill={colors.onFill} />
      <Rect x={34} y={81} width={64} height={8} rx={4} fill={colors.primaryFill} />
    </G>
  ),
  offline: colors => (
    <G>
      <Path
        d="M44 80a17 17 0 0 1-2-33 24 24 0 0 1 46 2 15.5 15.5 0 0 1 2 31Z"
        fill={colors.primaryFill}
      />
      <Path d="M38 27l58 62" {...STROKE} stroke={colors.primaryTint} strokeWidth={13} />
      <Path d="M38 27l58 62" {...STROKE} stroke={colors.brandAccent} strokeWidth={5} />
    </G>
  ),
} satisfies Record<string, (colors: Theme['colors']) => ReactElement>;
