import { useEffect, useState } from 'preact/hooks';
import { castSalesSchema, type CastSale } from '../../domain/schemas/castView';
import { fetchResource, runUntilSuccess } from '../connection/requests';

/** The sales as of `salesRevision`, newest first, or null until the first response. */
export function useSales(salesRevision: number): CastSale[] | null {
  const [sales, setSales] = useState<CastSale[] | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    runUntilSuccess(async () => {
      const fetchedSales = await fetchResource('sales', castSalesSchema);
      if (!controller.signal.aborted) setSales(fetchedSales);
    }, controller.signal);
    return () => controller.abort();
  }, [salesRevision]);
  return sales;
}
