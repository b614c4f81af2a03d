/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { SHIELD_OUTLINE_PATH, SHIELD_VIEW_BOX } from '../../../../domain/palette';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { getInitials } from '../../../../domain/wording';
import { printColors } from '../../../theme/printColors';
import { colors, getTeamColor } from '../../../theme/tokens';

// Artwork is SVG, because iOS before 16.4 prints no CSS background.

/** Lucide's gavel, on a 24 × 24 grid. */
const GAVEL_PATH =
  'm14 13-8.381 8.38a1 1 0 0 1-3.001-3l8.384-8.381M16 16l6-6M21.5 10.5l-8-8M8 8l6-6M8.5 7.5l8 8';

export interface PdfImage {
  imageId: string;
  /** A data URI. */
  uri: string;
}

/** Embeds each image once, as a round symbol. A `use` of a missing symbol draws nothing. */
export function ImageSymbols({ images }: { images: PdfImage[] }) {
  return (
    <svg width={0} height={0}>
      <clipPath id="round">
        <circle cx={50} cy={50} r={50} />
      </clipPath>
      {images.map(({ imageId, uri }) => (
        <symbol id={`image-${imageId}`} viewBox="0 0 100 100">
          <g clip-path="url(#round)">
            <rect width={100} height={100} fill={printColors.paper} />
            <image href={uri} width={100} height={100} preserveAspectRatio="xMidYMid slice" />
          </g>
        </symbol>
      ))}
    </svg>
  );
}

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

/** Centred on a 40 × 40 grid. */
function PrintedInitials({ name, color }: { name: string; color: string }) {
  const initials = getInitials(name);
  return (
    <text x={20} y={25} text-anchor="middle" font-size={initials.length > 2 ? 13 : 17} fill={color}>
      {initials}
    </text>
  );
}

export function PrintedAvatar({ lot }: { lot: Lot }) {
  return (
    <svg width={54} height={54} viewBox="0 0 40 40" class="display">
      <circle cx={20} cy={20} r={20} fill={colors.action} />
      <PrintedInitials name={lot.label} color={printColors.paper} />
      {lot.imageId && <use href={`#image-${lot.imageId}`} x={1} y={1} width={38} height={38} />}
    </svg>
  );
}

export function PrintedShield({ team, size }: { team: Team; size: number }) {
  return (
    <svg width={size} height={size} viewBox={SHIELD_VIEW_BOX} class="display">
      <path d={SHIELD_OUTLINE_PATH} fill={getTeamColor(team.colorIndex)} />
      <PrintedInitials name={team.name} color={colors.background} />
      {team.imageId && <use href={`#image-${team.imageId}`} x={6} y={5} width={28} height={28} />}
    </svg>
  );
}

interface PrintedBarProps {
  value: number;
  total: number;
  color: string;
}

export function PrintedBar({ value, total, color }: PrintedBarProps) {
  const percentage = total > 0 ? (value / total) * 100 : 0;
  return (
    <svg width="100%" height={8}>
      <rect width="100%" height={8} rx={4} fill={printColors.border} />
      <rect width={`${percentage}%`} height={8} rx={4} fill={color} />
    </svg>
  );
}
