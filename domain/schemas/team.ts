import { z } from 'zod';
import { TEAM_COLORS } from '../palette';
import {
  amountSchema,
  countSchema,
  idSchema,
  maxSquadSchema,
  minSquadSchema,
  nameSchema,
} from './primitives';

export const teamSettingsSchema = z.object({
  name: nameSchema,
  budget: amountSchema,
  maxSquad: maxSquadSchema,
  /** The squad size that the budget reservation covers; null means `maxSquad`. */
  minSquad: minSquadSchema.nullable(),
  colorIndex: countSchema.lt(TEAM_COLORS.length),
});
export type TeamSettings = z.infer<typeof teamSettingsSchema>;

export const teamSchema = teamSettingsSchema.extend({
  id: idSchema,
  auctionId: idSchema,
  order: z.int(),
  spent: amountSchema,
  squadCount: countSchema,
  ownerUserId: idSchema.nullable(),
  ownerName: z.string().nullable(),
  /** True for the team that is created for a bidder who joins a team auction. */
  isPlaceholder: z.boolean(),
  imageId: idSchema.nullable(),
});
export type Team = z.infer<typeof teamSchema>;
