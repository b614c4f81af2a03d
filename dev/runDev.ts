import { DEV_EMULATOR_ADDRESS } from './emulators/emulatorAddress';
import { runSchedules } from './emulators/runSchedules';
import { startEmulators } from './emulators/startEmulators';
import { requireFirebaseCli, requireFreePorts } from './prerequisites';
import { runScript } from './runScript';
import { LIVE_JOIN_CODE, SCHEDULED_JOIN_CODE } from './seed/sampleAuctions';
import { seedSampleData } from './seed/seedSampleData';
import { METRO_PORTS, startMetro } from './startMetro';

async function main() {
  const { host, ports } = DEV_EMULATOR_ADDRESS;
  requireFirebaseCli();
  await requireFreePorts({
    'Auth emulator': ports.auth,
    'Firestore emulator': ports.firestore,
    'Functions emulator': ports.functions,
    'Metro for the phone': METRO_PORTS.phone,
    'browser preview': METRO_PORTS.preview,
  });

  console.log('Starting the Firebase emulators and Metro...');
  const [{ logPath }, phoneUrl, previewUrl] = await Promise.all([
    startEmulators({ ports, isWatching: true }),
    startMetro('phone'),
    startMetro('preview'),
  ]);
  await seedSampleData();

  console.log(`
Gavelday is running. Ctrl-C stops it.

  Browser preview     ${previewUrl}  (each tab is a separate device)
  Metro for the phone ${phoneUrl}  (npm run ios, npm run android)
  Auth emulator       ${host}:${ports.auth}
  Firestore emulator  ${host}:${ports.firestore}
  Functions emulator  ${host}:${ports.functions}
  Emulator log        ${logPath}

  Join codes          ${SCHEDULED_JOIN_CODE} (scheduled), ${LIVE_JOIN_CODE} (live)
`);
  // The emulators' signal handler ends the process.
  await runSchedules();
}

runScript(main);
