import { z } from 'zod';
import { nameSchema } from '../schemas/primitives';

/** Also renames the user in their unfinished auctions. */
export const changeDisplayNameContract = {
  name: 'changeDisplayName',
  input: z.object({ displayName: nameSchema }),
  output: z.null(),
};

/** Can be repeated after a failure. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  input: z.null(),
  output: z.null(),
};
