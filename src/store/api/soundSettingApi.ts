import { z } from 'zod';
import { readValue, writeValues } from '../storage/versionedStorage';
import type { StoreContext } from '../types';
import { defineRequest } from './requests';
import { rootApi } from './rootApi';

/** Outside every user's prefix, because the setting belongs to the device. */
const SOUND_SETTING_KEY = 'isSoundEnabled';

async function readSoundSetting(_argument: void, { services }: StoreContext) {
  return (await readValue(services.storage, SOUND_SETTING_KEY, z.boolean())) ?? true;
}

async function writeSoundSetting(isEnabled: boolean, { services }: StoreContext) {
  await writeValues(services.storage, { [SOUND_SETTING_KEY]: isEnabled });
  return null;
}

const soundSettingApi = rootApi.injectEndpoints({
  endpoints: build => ({
    readSoundSetting: build.query(defineRequest(readSoundSetting)),
    writeSoundSetting: build.mutation<null, boolean>({
      ...defineRequest(writeSoundSetting),
      // A native switch snaps back unless its value changes at once.
      onQueryStarted(isEnabled, { dispatch, queryFulfilled }): void {
        const patch = dispatch(
          soundSettingApi.util.updateQueryData('readSoundSetting', undefined, () => isEnabled),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useReadSoundSettingQuery, useWriteSoundSettingMutation } = soundSettingApi;
