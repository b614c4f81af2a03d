import { execFileSync } from 'node:child_process';
import { DEV_EMULATOR_ADDRESS } from '../emulators/emulatorAddress';
import { requireProgram } from '../prerequisites';
import { runScript, UsageError } from '../runScript';

function listDeviceSerials(adbPath: string): string[] {
  const deviceTable = execFileSync(adbPath, ['devices'], { encoding: 'utf8' });
  return deviceTable.match(/^\S+(?=\tdevice\b)/gm) ?? [];
}

// Makes 127.0.0.1 on each Android device reach the Firebase emulators of this computer.
runScript(async () => {
  const adbPath = requireProgram(['adb'], "Add the Android SDK's platform-tools to PATH.");
  const serials = listDeviceSerials(adbPath);
  if (serials.length === 0) throw new UsageError('Connect or start an Android device first.');
  for (const serial of serials) {
    for (const port of Object.values(DEV_EMULATOR_ADDRESS.ports)) {
      execFileSync(adbPath, ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
});
