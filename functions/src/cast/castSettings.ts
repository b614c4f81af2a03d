import { projectID } from 'firebase-functions/params';
import type { FirestoreAddress } from '../../../domain/schemas/castView';

export interface CastSettings {
  /** The public address of the `cast` function, without a trailing slash. */
  baseUrl: string;
  firestoreAddress: FirestoreAddress;
  /** The Content-Security-Policy source list of the pages that may frame the big screen. */
  frameAncestors: string;
}

/** Called for each request, because Firebase provides parameter values only at run time. */
export type CastSettingsReader = () => CastSettings;

export const readDeployedCastSettings: CastSettingsReader = () => {
  const projectId = projectID.value();
  return {
    baseUrl:
      process.env.CAST_BASE_URL?.replace(/\/$/, '') ||
      `https://us-central1-${projectId}.cloudfunctions.net/cast`,
    firestoreAddress: { projectId, origin: 'https://firestore.googleapis.com' },
    frameAncestors: "'none'",
  };
};
