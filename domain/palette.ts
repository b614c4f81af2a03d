/** The colour tokens of the app, the big screen and the PDF. Tailwind reads them too. */
export const colors = {
  background: '#07020D',
  surface: '#130A21',
  surfaceRaised: '#1D1031',
  border: '#33184D',
  borderActive: '#5B2A86',
  text: '#FFFFFF',
  textSubtle: '#B2A6C4',
  textPlaceholder: '#8F83A3',
  /** For fills only: as text it has a contrast of 3.9:1. */
  action: '#8B3DFF',
  actionLight: '#A463FF',
  actionDeep: '#4A14A3',
  actionText: '#BE92FF',
  highlight: '#FFB444',
  onHighlight: '#241300',
  success: '#3DDC97',
  danger: '#FF6B7A',
} as const;

export type ColorToken = keyof typeof colors;

/** A team stores its index into this list, so entries are only ever appended. */
export const TEAM_COLORS = [
  { name: 'Sky', value: '#4CC9F0' },
  { name: 'Pink', value: '#FF7AB6' },
  { name: 'Green', value: '#3DDC97' },
  { name: 'Orange', value: '#FF9455' },
  { name: 'Lavender', value: '#A99BFF' },
  { name: 'Yellow', value: '#F5E663' },
  { name: 'Red', value: '#FF6060' },
  { name: 'Blue', value: '#5B96FF' },
  { name: 'Lime', value: '#A8E04A' },
  { name: 'Magenta', value: '#E879F9' },
  { name: 'Silver', value: '#DDE3EE' },
  { name: 'Sand', value: '#D2AE7E' },
] as const;

export function getTeamColor(colorIndex: number): string {
  return (TEAM_COLORS[colorIndex] ?? TEAM_COLORS[0]).value;
}

/** The shape that carries a team's colour, as SVG: the outline and its darker right half. */
export const SHIELD_VIEW_BOX = '0 0 40 40';
export const SHIELD_OUTLINE_PATH = 'M20 1 37 7v12c0 10-7 17-17 20C10 36 3 29 3 19V7z';
export const SHIELD_SHADE_PATH = 'M20 1 37 7v12c0 10-7 17-17 20z';
