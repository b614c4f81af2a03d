import { useEffect, useEffectEvent, useState } from 'react';
import { hasEnded } from '../../../domain/auctionState';
import type { JoinPreview } from '../../../domain/callables/joinContracts';
import { JOIN_CODE_LENGTH } from '../../../domain/limits';
import type { JoinChoice } from '../../../domain/membership';
import { enqueueFailureToast } from '../../components/Feedback/requestToasts';
import { useJoinAuctionMutation, useLookUpJoinCodeMutation } from '../../store/api/membershipApi';
import { getFailureReason } from '../../store/api/requests';

/** Looks `code` up once it is complete, and calls `onJoined` when the user is a participant. */
export function useJoinFlow(code: string, onJoined: (auctionId: string) => void) {
  const [sendLookup, lookup] = useLookUpJoinCodeMutation();
  const [sendJoin, joinRequest] = useJoinAuctionMutation();
  const [preview, setPreview] = useState<JoinPreview | null>(null);

  const lookUpCode = () => sendLookup({ code });

  async function joinAuction(choice: JoinChoice) {
    const { data, error } = await sendJoin({ code, choice });
    if (data) return onJoined(data.auctionId);
    enqueueFailureToast(error);
    if (getFailureReason(error) !== 'offline') lookUpCode();
  }

  const handleCodeChange = useEffectEvent(() => {
    setPreview(null);
    if (code.length === JOIN_CODE_LENGTH) lookUpCode();
    else lookup.reset();
  });
  useEffect(() => handleCodeChange(), [code]);

  const handlePreview = useEffectEvent((result: JoinPreview) => {
    // A spectator who enters the code may have come for a team; other roles go straight in.
    const canTakeTeam = result.canCreatePlaceholderTeam || result.teams.some(team => !team.isTaken);
    const isChoosing =
      result.role === null ||
      (result.role === 'spectator' && canTakeTeam && !hasEnded(result.auction));
    if (isChoosing) setPreview(result);
    else onJoined(result.auction.id);
  });
  useEffect(() => {
    if (lookup.data) handlePreview(lookup.data);
  }, [lookup.data]);

  return {
    preview,
    isLookingUp: lookup.isLoading,
    failureReason: lookup.error && getFailureReason(lookup.error),
    pendingChoice: joinRequest.isLoading ? joinRequest.originalArgs?.choice : undefined,
    lookUpCode,
    joinAuction,
    closePreview: () => setPreview(null),
  };
}
