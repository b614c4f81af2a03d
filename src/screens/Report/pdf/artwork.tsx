/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { SHIELD_OUTLINE_PATH, SHIELD_VIEW_BOX } from '../../../../domain/palette';
import type { Team } from '../../../../domain/schemas/team';
import { getInitials } from '../../../../domain/wording';
import { printColors } from '../../../theme/printColors';
import { colors, getTeamColor } from '../../../theme/tokens';

// Artwork is SVG, because iOS before 16.4 prints no CSS background.

/** Lucide's gavel, on a 24 × 24 grid. */
const GAVEL_PATH =
  'm14 13-8.381 8.38a1 1 0 0 1-3.001-3l8.384-8.381M16 16l6-6M21.5 10.5l-8-8M8 8l6-6M8.5 7.5l8 8';

export function PrintedBrandMark() {
  return (
    <svg width={28} height={28} viewBox="-9 -9 42 42">
      <rect x={-9} y={-9} width={42} height={42} rx={12} fill={colors.action} />
      <path
        d={GAVEL_PATH}
        fill="none"
        stroke={colors.highlight}
        stroke-width={2.2}
        stroke-linecap="round"
      />
    </svg>
  );
}

export function PrintedShield({ team, size }: { team: Team; size: number }) {
  const initials = getInitials(team.name);
  return (
    <svg width={size} height={size} viewBox={SHIELD_VIEW_BOX} class="display">
      <path d={SHIELD_OUTLINE_PATH} fill={getTeamColor(team.colorIndex)} />
      <text x={20} y={24} text-anchor="middle" font-size={initials.length > 2 ? 13 : 17}>
        {initials}
      </text>
    </svg>
  );
}

export function PrintedBar({
  value,
  total,
  color,
}: {
  value: number;
  total: number;
  color: string;
}) {
  const percentage = total > 0 ? (value / total) * 100 : 0;
  return (
    <svg width="100%" height={8}>
      <rect width="100%" height={8} rx={4} fill={printColors.border} />
      <rect width={`${percentage}%`} height={8} rx={4} fill={color} />
    </svg>
  );
}
