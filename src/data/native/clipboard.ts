import type { Clipboard } from '@domain/Clipboard';
import NativeClipboard from '@react-native-clipboard/clipboard';

export const clipboard: Clipboard = { copyText: text => NativeClipboard.setString(text) };
