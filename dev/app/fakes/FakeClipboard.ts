import type { Clipboard } from '@domain/Clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): void {
    this.text = text;
  }
}
