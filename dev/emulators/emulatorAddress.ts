import { z } from 'zod';

/** The `demo-` prefix keeps the Firebase tools from contacting any real project. */
export const PROJECT_ID = 'demo-gavelday';
export const LOOPBACK_HOST = '127.0.0.1';
export const ADDRESS_VARIABLE = 'GAVELDAY_EMULATORS';

const emulatorAddressSchema = z.object({
  host: z.string(),
  ports: z.object({ auth: z.int(), firestore: z.int(), functions: z.int() }),
});
export type EmulatorAddress = z.infer<typeof emulatorAddressSchema>;

/** The emulators of `npm run dev`. Tests and scripts start their own, on free ports. */
export const DEV_EMULATOR_ADDRESS: EmulatorAddress = {
  host: LOOPBACK_HOST,
  ports: { auth: 9099, firestore: 8080, functions: 5001 },
};

/** The emulators that this process or its parent started; otherwise those of `npm run dev`. */
export function getEmulatorAddress(): EmulatorAddress {
  const json = process.env[ADDRESS_VARIABLE];
  return json ? emulatorAddressSchema.parse(JSON.parse(json)) : DEV_EMULATOR_ADDRESS;
}
