import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatAuctionAmount, UNIT_SYMBOLS } from '../../../domain/amountFormat';
import { amountTextSchema } from '../../../domain/amountParsing';
import { getRefusalMessage } from '../../../domain/refusals';
import {
  auctionSettingsSchema,
  type AmountUnit,
  type AuctionSettings,
} from '../../../domain/schemas/auction';
import type { AuctionFormat } from '../../../domain/schemas/lot';
import { validateSquadRange } from '../../../domain/teams';
import { allowEmptyText, integerTextSchema } from '../../components/Input/fieldSchemas';

export const DEFAULT_MAX_SQUADS: Record<AuctionFormat, number> = { player: 11, team: 1, number: 1 };

const DEFAULT_BUDGET = 10_000;
const MIN_INCREMENTS_PER_BUDGET = 200;

export const NEW_AUCTION_SETTINGS: AuctionSettings = {
  name: '',
  sport: '',
  format: 'player',
  visibility: 'private',
  scheduledAt: null,
  defaultBudget: DEFAULT_BUDGET,
  defaultMaxSquad: DEFAULT_MAX_SQUADS.player,
  defaultMinSquad: null,
  increment: getDefaultIncrement(DEFAULT_BUDGET),
  incrementTiers: [],
  timerSec: 30,
  unit: 'points',
  isManualClose: false,
  isAutoOpenEnabled: false,
};

const settingSchemas = auctionSettingsSchema.shape;
const tierSchemas = settingSchemas.incrementTiers.element.shape;

const incrementTiersSchema = z
  .array(
    z.object({
      fromAmount: amountTextSchema.pipe(tierSchemas.fromAmount),
      increment: amountTextSchema.pipe(tierSchemas.increment),
    }),
  )
  .pipe(settingSchemas.incrementTiers)
  .superRefine((tiers, context) => {
    const thresholds = tiers.map(tier => tier.fromAmount);
    const repeatIndex = thresholds.findIndex((amount, index) => thresholds.indexOf(amount) < index);
    if (repeatIndex === -1) return;
    const message = 'Another step starts here';
    context.addIssue({ code: 'custom', path: [repeatIndex, 'fromAmount'], message });
  });

const auctionFormSchema = auctionSettingsSchema
  .extend({
    sport: z.string().trim().min(1, 'Enter or choose a sport').pipe(settingSchemas.sport),
    defaultBudget: amountTextSchema.pipe(settingSchemas.defaultBudget),
    defaultMaxSquad: integerTextSchema.pipe(settingSchemas.defaultMaxSquad),
    defaultMinSquad: allowEmptyText(integerTextSchema).pipe(settingSchemas.defaultMinSquad),
    increment: amountTextSchema.pipe(settingSchemas.increment),
    incrementTiers: incrementTiersSchema,
    timerSec: integerTextSchema.pipe(settingSchemas.timerSec),
  })
  .refine(settings => validateSquadRange(settings.defaultMinSquad, settings.defaultMaxSquad).ok, {
    path: ['defaultMinSquad'],
    message: getRefusalMessage('min squad above max squad'),
  });

export type AuctionFormValues = z.input<typeof auctionFormSchema>;
export type AuctionFormApi = UseFormReturn<AuctionFormValues, unknown, AuctionSettings>;

/** `savedScheduledAt` may lie in the past, so that an overdue auction can still be edited. */
export function createAuctionFormSchema(savedScheduledAt: number | null, getNow: () => number) {
  return auctionFormSchema.refine(
    ({ scheduledAt }) =>
      scheduledAt === null || scheduledAt === savedScheduledAt || scheduledAt > getNow(),
    { path: ['scheduledAt'], message: 'That time has passed. Choose a later one' },
  );
}

/** "10,000" or "1.5 Cr", which `parseAmount` reads back exactly. */
export function formatAmountText(amount: number, unit: AmountUnit): string {
  return formatAuctionAmount(amount, unit).slice(UNIT_SYMBOLS[unit].length);
}

export function getFormValues(settings: AuctionSettings): AuctionFormValues {
  const { unit } = settings;
  return {
    ...settings,
    defaultBudget: formatAmountText(settings.defaultBudget, unit),
    defaultMaxSquad: String(settings.defaultMaxSquad),
    defaultMinSquad: String(settings.defaultMinSquad ?? ''),
    increment: formatAmountText(settings.increment, unit),
    incrementTiers: settings.incrementTiers.map(tier => ({
      fromAmount: formatAmountText(tier.fromAmount, unit),
      increment: formatAmountText(tier.increment, unit),
    })),
    timerSec: String(settings.timerSec),
  };
}

/** The largest of 1, 2, 5, 10, 20, 50 and so on that gives `budget` enough steps. */
export function getDefaultIncrement(budget: number): number {
  const maxIncrement = Math.max(1, Math.floor(budget / MIN_INCREMENTS_PER_BUDGET));
  const magnitude = 10 ** (String(maxIncrement).length - 1);
  return [5 * magnitude, 2 * magnitude].find(amount => amount <= maxIncrement) ?? magnitude;
}
