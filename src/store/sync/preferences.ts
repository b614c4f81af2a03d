import { doc, setDoc } from 'firebase/firestore';
import { preferencesSchema } from '../../../domain/schemas/user';
import { selectUnsentPreferences } from '../selectors/preferenceSelectors';
import { preferencesChanged, preferencesSent } from '../slices/preferencesSlice';
import { getUserPrefix, readValue, writeValues } from '../storage/versionedStorage';
import type { SyncTask } from './syncContext';

/** Keeps unsent preference changes across a restart, which the Firestore SDK's own queue does not. */
export const persistPreferences: SyncTask = async context => {
  const { userId, dispatch, getState, waitUntil } = context;
  const { storage, crashReporter } = context.services;
  const key = `${getUserPrefix(userId)}unsentPreferences`;

  const storedChanges = await readValue(storage, key, preferencesSchema.partial());
  if (storedChanges) {
    dispatch(preferencesChanged({ ...storedChanges, ...selectUnsentPreferences(getState()) }));
  }
  for (;;) {
    const changes = selectUnsentPreferences(getState());
    await writeValues(storage, { [key]: changes }).catch(error =>
      crashReporter.recordError(error, 'persistPreferences'),
    );
    await waitUntil(state => selectUnsentPreferences(state) !== changes);
  }
};

export const sendPreferences: SyncTask = async context => {
  const { userId, dispatch, getState, services, waitUntil } = context;
  const reference = doc(services.firebase.firestore, 'users', userId);
  for (;;) {
    await waitUntil(state => selectUnsentPreferences(state) !== null);
    const changes = selectUnsentPreferences(getState()) ?? {};
    // Offline, this settles after reconnecting. `mergeFields` replaces a map instead of merging it.
    await setDoc(reference, changes, { mergeFields: Object.keys(changes) }).catch(error =>
      services.crashReporter.recordError(error, 'sendPreferences'),
    );
    if (selectUnsentPreferences(getState()) === changes) dispatch(preferencesSent());
  }
};
