import type { Config } from 'tailwindcss';
import { colors, DISPLAY_FONT_FAMILY, layout, radii } from './src/theme/tokens';

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { card: `${radii.card}px`, input: `${radii.input}px` },
      fontFamily: { display: [DISPLAY_FONT_FAMILY] },
      maxWidth: { readable: `${layout.readableWidth}px` },
      spacing: { gutter: `${layout.gutter}px` },
    },
  },
} satisfies Config;
