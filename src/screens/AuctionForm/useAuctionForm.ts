import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { AuctionSettings } from '../../../domain/schemas/auction';
import { useServerClock } from '../../hooks/useServerClock';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createAuctionFormSchema, getFormValues } from './auctionFormValues';

export function useAuctionForm(initialSettings: AuctionSettings) {
  const getServerNow = useServerClock();
  const form = useForm({
    resolver: zodResolver(createAuctionFormSchema(initialSettings.scheduledAt, getServerNow)),
    defaultValues: getFormValues(initialSettings),
  });
  return { form, ...useUnsavedChangesGuard(form.formState.isDirty) };
}
