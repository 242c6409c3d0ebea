import { copyToClipboard } from '../utils/clipboard';
import { IconButton } from './IconButton';

/** `onCopied` is called once the clipboard holds `text`. */
export function CopyButton({ text, onCopied, ...props }) {
  async function copy() {
    if (await copyToClipboard(text)) onCopied?.();
  }
  return <IconButton icon="copy-outline" size={20} tone="good" onPress={copy} {...props} />;
}
