import { z } from 'zod';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { amountTextSchema } from '../../../domain/amountParsing';
import { getRemainingBudget } from '../../../domain/bidding';
import type { AmountUnit, Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import type { Team } from '../../../domain/schemas/team';
import { formatAmountInput } from '../Input/amountInput';

/** A sold lot starts from its sale, the open lot from its top bid, and any other from its base. */
export function getSaleDefaults(auction: Auction, lot: Lot) {
  const topBid = auction.currentLotId === lot.id ? auction.topBid : null;
  const price = lot.soldPrice ?? topBid?.amount ?? lot.basePrice;
  return {
    teamId: lot.soldToTeamId ?? topBid?.teamId ?? '',
    price: formatAmountInput(price, auction.unit),
  };
}

export function createSaleFormSchema(teams: Team[], unit: AmountUnit) {
  return z
    .object({ teamId: z.string(), price: amountTextSchema })
    .superRefine(({ teamId, price }, context) => {
      const buyer = teams.find(team => team.id === teamId);
      if (!buyer || price <= getRemainingBudget(buyer)) return;
      const maxPrice = formatAuctionAmount(getRemainingBudget(buyer), unit);
      context.addIssue({
        code: 'custom',
        path: ['price'],
        message: `${buyer.name} can pay up to ${maxPrice}`,
      });
    });
}
