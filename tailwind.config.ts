import type { Config } from 'tailwindcss';

import { PALETTES } from './src/constants/colors';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]),
);

export default {
  content: {
    relative: true,
    files: ['./src/{app,components}/**/*.{ts,tsx}', './dev/{fakes,panel}/**/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { control: '14px', card: '16px', sheet: '24px' } },
  },
} satisfies Config;
