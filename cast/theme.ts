import { kebabCase } from 'es-toolkit';
import { colors, getTeamColor } from '../domain/palette';
import type { CastTeam } from '../domain/schemas/castView';

/** "255 180 68" for "#FFB444", so that a stylesheet can add opacity: `rgb(var(--name) / 0.5)`. */
function formatColorChannels(hexColor: string): string {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

/** Defines each palette token as a CSS variable, such as `--text-subtle`. */
export function applyPalette(element: HTMLElement): void {
  for (const [name, color] of Object.entries(colors)) {
    element.style.setProperty(`--${kebabCase(name)}`, formatColorChannels(color));
  }
}

/** Sets `--accent` to the colour of `team`. Without a team, the element inherits it. */
export function getAccentStyle(team: CastTeam | undefined) {
  return team && { '--accent': formatColorChannels(getTeamColor(team.colorIndex)) };
}
