import { Gavel } from 'lucide-preact';
import { useState } from 'preact/hooks';
import { SHIELD_OUTLINE_PATH, SHIELD_SHADE_PATH, SHIELD_VIEW_BOX } from '../../domain/palette';
import type { CastLot, CastTeam } from '../../domain/schemas/castView';
import { getInitials } from '../../domain/wording';
import { getImageUrl } from '../connection/requests';
import { getAccentStyle } from '../theme';

/** Centred in a 40 × 40 view box. */
function Initials({ name }: { name: string }) {
  const initials = getInitials(name);
  return (
    <text class="initials" x="20" y="19.5" dy="0.35em" font-size={initials.length > 2 ? 12 : 16.5}>
      {initials}
    </text>
  );
}

/** Stays hidden until it has loaded, so a missing image leaves the initials in view. */
function StoredImage({ imageId }: { imageId: string | null }) {
  const [loadedImageId, setLoadedImageId] = useState<string | null>(null);
  if (imageId === null) return null;
  return (
    <img
      class="stored-image"
      alt=""
      src={getImageUrl(imageId)}
      hidden={loadedImageId !== imageId}
      onLoad={() => setLoadedImageId(imageId)}
    />
  );
}

export function BrandMark() {
  return (
    <div class="tile brand-mark" aria-hidden>
      <Gavel />
    </div>
  );
}

export function LotAvatar({ lot }: { lot: Pick<CastLot, 'label' | 'imageId'> }) {
  return (
    <div class="tile lot-avatar" aria-hidden>
      <svg viewBox="0 0 40 40">
        <Initials name={lot.label} />
      </svg>
      <StoredImage imageId={lot.imageId} />
    </div>
  );
}

export function TeamShield({ team }: { team: CastTeam }) {
  return (
    <div class="shield" style={getAccentStyle(team)} aria-hidden>
      <svg viewBox={SHIELD_VIEW_BOX}>
        <path class="shield-outline" d={SHIELD_OUTLINE_PATH} />
        <path d={SHIELD_SHADE_PATH} opacity={0.12} />
        <Initials name={team.name} />
      </svg>
      <StoredImage imageId={team.imageId} />
    </div>
  );
}
