import { useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { generateId } from '../store/ids';

/** One id for the lifetime of a form, so that a retried request creates no second auction. */
export function useNewAuctionId(): string {
  const services = useServices();
  const [auctionId] = useState(() => generateId(services));
  return auctionId;
}
