import { AuctionDraft } from './AuctionDraft';
import { sortByOrder, type AuctionState } from './auctionState';
import { appendLots } from './ops/lotOps';
import { lotDetailsSchema } from './schemas/lot';
import { teamSettingsSchema } from './schemas/team';
import { createTeam } from './teams';

/** Copies the teams and lots of `source` into `target`, without owners, sales or placeholders. */
export function copyTeamsAndLots(source: AuctionState, target: AuctionState): AuctionState {
  const draft = new AuctionDraft(target);
  for (const team of sortByOrder(source.teams).filter(({ isPlaceholder }) => !isPlaceholder)) {
    const newTeam = createTeam(draft.state, { ...teamSettingsSchema.parse(team), id: team.id });
    draft.setTeam({ ...newTeam, imageId: team.imageId });
  }
  appendLots(
    draft,
    sortByOrder(source.lots).map(lot => ({
      ...lotDetailsSchema.parse(lot),
      id: lot.id,
      basePrice: lot.originalBasePrice ?? lot.basePrice,
      imageId: lot.imageId,
    })),
  );
  return draft.state;
}
