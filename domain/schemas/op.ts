import { z } from 'zod';
import { MAX_LOT_COUNT, MAX_TEAM_COUNT } from '../limits';
import { auctionSettingsSchema } from './auction';
import { bidKindSchema, topBidSchema } from './bid';
import { lotDetailsSchema } from './lot';
import { amountSchema, idSchema, timestampSchema } from './primitives';
import { teamSettingsSchema } from './team';

/** Keeps one op well below the 2 MB row limit of AsyncStorage on Android. */
export const MAX_LOTS_PER_ADD_OP = 500;
export const MAX_OPS_PER_BATCH = 250;

function defineOp<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), issuedAt: timestampSchema, ...shape });
}

const idListSchema = z.array(idSchema).min(1).max(MAX_LOT_COUNT);
const imageShape = { imageId: idSchema.nullable() };
const lotRoundShape = { lotId: idSchema, round: z.int().positive() };
const saleShape = { teamId: idSchema, price: amountSchema };
/** The top bid on the host's screen when the op was issued. */
const seenTopBidShape = { seenTopBid: topBidSchema.nullable() };
/** The lot that the host's device opened last. */
const previousLotShape = { previousLotId: idSchema.nullable() };

export const auctionOpSchema = z.discriminatedUnion('type', [
  defineOp('updateSettings', { changes: auctionSettingsSchema.partial() }),
  defineOp('start', {}),
  defineOp('pause', {}),
  defineOp('resume', {}),
  defineOp('finish', previousLotShape),
  defineOp('cancel', {}),

  defineOp('addTeams', {
    teams: z
      .array(teamSettingsSchema.partial().required({ name: true }).extend({ id: idSchema }))
      .min(1)
      .max(MAX_TEAM_COUNT),
  }),
  defineOp('updateTeam', {
    teamId: idSchema,
    changes: teamSettingsSchema.extend(imageShape).partial(),
  }),
  defineOp('removeTeam', { teamId: idSchema }),
  defineOp('takeTeam', { teamId: idSchema }),
  defineOp('releaseTeam', { teamId: idSchema }),
  defineOp('removeParticipant', { userId: idSchema }),

  defineOp('addLots', {
    lots: z
      .array(lotDetailsSchema.extend({ id: idSchema }))
      .min(1)
      .max(MAX_LOTS_PER_ADD_OP),
  }),
  defineOp('updateLot', {
    lotId: idSchema,
    changes: lotDetailsSchema.extend(imageShape).partial(),
  }),
  defineOp('repriceLots', { lotIds: idListSchema, basePrice: amountSchema }),
  defineOp('removeLots', { lotIds: idListSchema }),
  defineOp('reorderLots', {
    orders: z
      .array(z.object({ lotId: idSchema, order: z.int().min(-1e12).max(1e12) }))
      .max(MAX_LOT_COUNT),
  }),
  defineOp('reofferLots', {
    lotIds: idListSchema,
    /** Lowers each higher base price to this amount; null keeps the base prices. */
    maxBasePrice: amountSchema.nullable(),
  }),

  defineOp('openLot', { ...lotRoundShape, ...previousLotShape, deviceId: idSchema.nullable() }),
  defineOp('placeBidForTeam', {
    ...lotRoundShape,
    bidId: idSchema,
    teamId: idSchema,
    kind: bidKindSchema,
    amount: amountSchema,
  }),
  defineOp('undoBid', { bidId: idSchema }),
  defineOp('closeLot', {
    ...lotRoundShape,
    ...seenTopBidShape,
    /** `automatic` is the device's claim that time expired or that every other team skipped. */
    trigger: z.enum(['sold', 'unsold', 'automatic']),
    isIssuedOffline: z.boolean(),
  }),
  defineOp('assignLot', { ...lotRoundShape, ...saleShape, ...seenTopBidShape }),
  defineOp('correctSale', { ...lotRoundShape, ...saleShape }),
  defineOp('returnLot', lotRoundShape),

  defineOp('dismissOpResults', { opResultIds: idListSchema }),
]);

export type AuctionOp = z.infer<typeof auctionOpSchema>;
export type OpType = AuctionOp['type'];
export type OpOfType<Type extends OpType> = Extract<AuctionOp, { type: Type }>;

/** An op before the queue stamps it with `issuedAt`. */
export type OpRequest = { [Type in OpType]: Omit<OpOfType<Type>, 'issuedAt'> }[OpType];

export const opTypeSchema = z.enum(auctionOpSchema.options.map(option => option.shape.type.value));

/** `op` stays unparsed here, so that one malformed op does not invalidate its batch. */
export const opBatchSchema = z.object({
  queueId: idSchema.max(64),
  ops: z
    .array(z.object({ sequence: z.int().positive(), op: z.unknown() }))
    .min(1)
    .max(MAX_OPS_PER_BATCH),
});
export type OpBatch = z.infer<typeof opBatchSchema>;
