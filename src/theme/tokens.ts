import { colors, type ColorToken } from '../../domain/palette';

export { colors, getTeamColor, TEAM_COLORS } from '../../domain/palette';

/** The font's PostScript name on iOS, and its file name on Android. */
export const DISPLAY_FONT_FAMILY = 'BarlowCondensed-Bold';

/** Fixed by Google's branding guidelines for its sign-in button. */
export const googleBrandColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;

export const radii = { input: 14, card: 20 } as const;

/** The opacity of the violet glow at its centre, at the top of a page and in a SpotlightCard. */
export const glowOpacities = { page: 0.38, spotlight: 0.42 } as const;

export const layout = {
  gutter: 20,
  /** The widest that a form, a sheet or a single column of text gets. */
  readableWidth: 600,
  /** The window widths from which a screen shows two panes, and three. */
  twoPaneWidth: 700,
  threePaneWidth: 1000,
} as const;

/** Adds an alpha channel to a six-digit hex colour. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** The translucent background behind text or an icon of the colour `token`. */
export function getTintColor(token: ColorToken): string {
  return applyOpacity(colors[token], 0.12);
}

/** The halo of a screen's main action. */
export const actionGlow = { boxShadow: `0 6px 28px ${applyOpacity(colors.action, 0.5)}` } as const;
