import type { SoundName } from '../../domain/sounds';
import type { HapticName, Haptics } from '../../src/services/haptics';
import type { SoundPlayer } from '../../src/services/soundPlayer';
import type { WakeLock } from '../../src/services/wakeLock';

export class RecordingSoundPlayer implements SoundPlayer {
  readonly playedNames: SoundName[] = [];

  async playEffect(name: SoundName) {
    this.playedNames.push(name);
  }
}

export class RecordingHaptics implements Haptics {
  readonly triggeredNames: HapticName[] = [];

  triggerFeedback(name: HapticName) {
    this.triggeredNames.push(name);
  }
}

export class FakeWakeLock implements WakeLock {
  lockCount = 0;

  acquireLock() {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}
