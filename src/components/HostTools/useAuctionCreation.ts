import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';
import type { AuctionSettings } from '../../../domain/schemas/auction';
import { getChangedFields, getSettingsOps } from '../../../domain/settingsOps';
import { useHostAction } from '../../hooks/useHostAction';
import { useNewAuctionId } from '../../hooks/useNewAuctionId';
import { enqueueOps } from '../../store/actions/enqueueOps';
import { useWatchAuctionQuery } from '../../store/api/roomApi';
import { useAuctionSelector } from '../../store/hooks';
import { selectAuction } from '../../store/selectors/auctionSelectors';

/**
 * Tracks the attempts to create one auction. An attempt whose response was lost has created it, and
 * the server then ignores the settings of a retry. So after a failure, `onCreated` waits until the
 * auction has loaded and the settings that differ are queued.
 */
export function useAuctionCreation<Settings extends Partial<AuctionSettings>>(
  onCreated: (auctionId: string, settings: Settings) => void,
) {
  const auctionId = useNewAuctionId();
  const runHostAction = useHostAction(auctionId);
  const hasFailed = useRef(false);
  const [retriedSettings, setRetriedSettings] = useState<Settings | null>(null);
  useWatchAuctionQuery(retriedSettings ? auctionId : skipToken);
  const auction = useAuctionSelector(selectAuction, auctionId);

  useEffect(() => {
    if (!auction || !retriedSettings) return;
    const ops = getSettingsOps(auction, [], getChangedFields(auction, retriedSettings));
    // Queued ops change `auction`, which runs this effect again with no difference left.
    if (ops.length > 0 && runHostAction(enqueueOps(auctionId, ops))) return;
    setRetriedSettings(null);
    onCreated(auctionId, retriedSettings);
  }, [auction, auctionId, onCreated, retriedSettings, runHostAction]);

  function recordFailure() {
    hasFailed.current = true;
  }

  function recordSuccess(settings: Settings) {
    if (hasFailed.current) setRetriedSettings(settings);
    else onCreated(auctionId, settings);
  }

  return { auctionId, isReconciling: retriedSettings !== null, recordFailure, recordSuccess };
}
