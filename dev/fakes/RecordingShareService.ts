import type { LocalFile, ShareService, TextFile } from '../../src/services/shareService';

export class RecordingShareService implements ShareService {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedTextFiles: TextFile[] = [];
  readonly sharedLocalFiles: LocalFile[] = [];

  copyText(text: string) {
    this.copiedTexts.push(text);
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareTextFile(file: TextFile) {
    this.sharedTextFiles.push(file);
  }

  async shareLocalFile(file: LocalFile) {
    this.sharedLocalFiles.push(file);
  }
}
