import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/tokens/colors';

const PITCH = 5;
const THICKNESS = 2.5;
const HEIGHT = 26;

export const barsAcross = (width: number): number =>
  Math.max(0, Math.floor(width / PITCH));

interface Props {
  /** Levels from 0 to 1. */
  bars: readonly number[];
  /** How many, from the left, are gold. */
  lit: number;
}

export const Waveform = memo(({ bars, lit }: Props) => {
  const strokes = bars.map((level, index) => {
    const length = Math.max(0.5, level * (HEIGHT - THICKNESS));
    return `M${(index + 0.5) * PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  const line = { strokeWidth: THICKNESS, strokeLinecap: 'round' } as const;
  return (
    <Svg
      aria-hidden
      width={bars.length * PITCH}
      height={HEIGHT}
      style={{ pointerEvents: 'none' }}
    >
      <Path
        d={`M0 0${strokes.slice(lit).join('')}`}
        stroke={colors.outline}
        {...line}
      />
      <Path
        d={`M0 0${strokes.slice(0, lit).join('')}`}
        stroke={colors.gold}
        {...line}
      />
    </Svg>
  );
});
