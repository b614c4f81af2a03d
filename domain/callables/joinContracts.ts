import { z } from 'zod';
import { auctionSchema } from '../schemas/auction';
import { participantSchema } from '../schemas/participant';
import { idSchema, joinCodeSchema } from '../schemas/primitives';
import { teamSchema } from '../schemas/team';
import { auctionPayloadSchema } from './contract';

const joinChoiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('watch') }),
  z.object({ kind: z.literal('team'), teamId: idSchema }),
  z.object({ kind: z.literal('placeholderTeam') }),
]);

const joinPreviewSchema = z.object({
  auction: auctionSchema.pick({
    id: true,
    name: true,
    sport: true,
    format: true,
    status: true,
    scheduledAt: true,
    unit: true,
    defaultBudget: true,
    hostName: true,
  }),
  teams: z.array(
    teamSchema
      .pick({ id: true, name: true, budget: true, maxSquad: true, colorIndex: true })
      .extend({ isTaken: z.boolean() }),
  ),
  /** Null if the caller is not a participant. */
  role: participantSchema.shape.role.nullable(),
  canCreatePlaceholderTeam: z.boolean(),
});
export type JoinPreview = z.infer<typeof joinPreviewSchema>;

export const lookUpJoinCodeContract = {
  name: 'lookUpJoinCode',
  input: z.object({ code: joinCodeSchema }),
  output: joinPreviewSchema,
};

export const joinAuctionContract = {
  name: 'joinAuction',
  input: z.object({ code: joinCodeSchema, choice: joinChoiceSchema }),
  output: auctionPayloadSchema,
};

/** Joins a listed auction as a spectator. An existing participant keeps their role. */
export const spectateAuctionContract = {
  name: 'spectateAuction',
  input: auctionPayloadSchema,
  output: z.null(),
};

/** For a bidder, who has already presented the code. */
export const changeTeamContract = {
  name: 'changeTeam',
  input: auctionPayloadSchema.extend({ teamId: idSchema }),
  output: z.null(),
};

export const leaveAuctionContract = {
  name: 'leaveAuction',
  input: auctionPayloadSchema,
  output: z.null(),
};
