/** Line icons on a 24-point grid. They are decoration: the control around one carries the label. */

import { memo, type JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../look';

const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9l6 6 6-6',
  up: 'M6 15l6-6 6 6',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  speaker: 'M3.5 9.5v5h3.5l5 4v-13l-5 4zM15.5 9a4.2 4.2 0 010 6M18.3 6a8.4 8.4 0 010 12',
  slow: 'M2 18.5h14a4.5 4.5 0 004.5-4.5V8.5M20.5 8.5L18.5 5.5M20.5 8.5l1.5-3M9.5 18.5a6 6 0 116-6 4 4 0 01-4 3.2 2.7 2.7 0 01-2.7-2.7 1.6 1.6 0 011.6-1.6',
  normal: 'M4 6l7 6-7 6zM13 6l7 6-7 6z',
  play: 'M8 5.5v13l10.5-6.5z',
  stop: 'M7 7h10v10H7z',
  microphone: 'M12 3a3 3 0 00-3 3v5a3 3 0 006 0V6a3 3 0 00-3-3zM5.5 11a6.5 6.5 0 0013 0M12 17.5V21',
  pen: 'M4 20l1-4.5L16 4.5a2.4 2.4 0 013.5 3.5L8.5 19zM14 6.5l3.5 3.5',
  bin: 'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l.8 12.5h9.4L17.5 7',
  flame:
    'M14 2.4c0 4.8 5.6 6.6 5.6 12.2a7.3 7.3 0 01-14.6 0c0-2.6-.2-4.8-.4-7.2 2.2 3.2 3.6 6.4 6.8 7.6C9.4 10.4 10 5.2 14 2.4z',
  sun: 'M12 8a4 4 0 100 8 4 4 0 000-8zM12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
  calendar: 'M7 5h10a3 3 0 013 3v9a3 3 0 01-3 3H7a3 3 0 01-3-3V8a3 3 0 013-3zM4 10.5h16M8.5 3v4M15.5 3v4',
  list: 'M9 6.5h11M9 12h11M9 17.5h11M4.5 6.5h.01M4.5 12h.01M4.5 17.5h.01',
  sliders:
    'M4 7.5h8M17 7.5h3M4 16.5h3M12 16.5h8M14.5 5a2.5 2.5 0 100 5 2.5 2.5 0 000-5zM9.5 14a2.5 2.5 0 100 5 2.5 2.5 0 000-5z',
};

export type IconName = keyof typeof PATHS;

interface IconProps {
  name: IconName;
  tone?: 'ink' | 'soft' | 'onSolid';
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({ name, tone = 'ink', size = 22, filled }: IconProps): JSX.Element {
  const color = usePalette()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={PATHS[name]}
        stroke={color}
        fill={filled ? color : 'none'}
        strokeWidth={2.1}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
