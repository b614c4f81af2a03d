import { zodResolver } from '@hookform/resolvers/zod';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { amountTextSchema } from '../../../../domain/amountParsing';
import { getTeamsForPickRound } from '../../../../domain/captains';
import type { Lot } from '../../../../domain/schemas/lot';
import { formatCount } from '../../../../domain/wording';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { assignLot } from '../../../store/actions/liveActions';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeams } from '../../../store/selectors/auctionSelectors';

const priceFormSchema = z.object({ price: amountTextSchema });

/** One round in which each team in turn is assigned a lot, or is skipped. */
export function usePickRound(auctionId: string, onFinished: () => void) {
  const runHostAction = useHostAction(auctionId);
  const allTeams = useAuctionSelector(selectTeams, auctionId);
  const [teams] = useState(() => getTeamsForPickRound(allTeams));
  /** The lot of each turn so far; null for a skipped team. */
  const [picks, setPicks] = useState<(Lot | null)[]>([]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: { price: '0' },
  });
  const currentTeam = teams[picks.length];
  const pickNoun = teams.some(team => team.squadCount > 0) ? 'keeper' : 'captain';

  function endTurn(pick: Lot | null) {
    const nextPicks = [...picks, pick];
    if (nextPicks.length < teams.length) return setPicks(nextPicks);
    enqueueToast('success', `${formatCount(compact(nextPicks).length, pickNoun)} assigned`);
    onFinished();
  }

  function pickLot(lot: Lot, teamId: string) {
    const submitPrice = handleSubmit(({ price }) => {
      if (runHostAction(assignLot(auctionId, lot, { teamId, price }))) endTurn(lot);
    });
    return submitPrice();
  }

  function returnLot({ id: lotId, round }: Lot): boolean {
    return runHostAction(enqueueOp(auctionId, { type: 'returnLot', lotId, round }));
  }

  function undoTurn() {
    const lastPick = picks.at(-1);
    if (!lastPick || returnLot(lastPick)) setPicks(picks.slice(0, -1));
  }

  return {
    control,
    teams,
    picks,
    currentTeam,
    pickNoun,
    pickLot,
    skipTurn: () => endTurn(null),
    undoTurn,
  };
}
