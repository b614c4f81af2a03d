import { useState } from 'react';
import { enqueueToast } from '../../components/Feedback/toasts';
import { useServices } from '../../services/ServicesContext';

/** Runs `shareFile` with a pending state, and tells the user and the crash reporter if it fails. */
export function useExport(fileKind: 'CSV' | 'PDF' | 'image', shareFile: () => Promise<void>) {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);

  async function startExport() {
    setIsPending(true);
    try {
      await shareFile();
    } catch (error) {
      crashReporter.recordError(error, `export ${fileKind}`);
      const detail = error instanceof Error ? error.message : String(error);
      enqueueToast('error', `Couldn't export the ${fileKind}`, { detail });
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, startExport };
}
