import { ADDRESS_VARIABLE } from '../../dev/emulators/emulatorAddress';

const addresses = JSON.parse(process.env.WORKER_EMULATOR_ADDRESSES);
process.env[ADDRESS_VARIABLE] = JSON.stringify(addresses[Number(process.env.JEST_WORKER_ID) - 1]);
