import * as Clipboard from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from './toast';

/**
 * Copies exactly `text`, and says in a toast whether that worked.
 * @returns {Promise<boolean>} whether the clipboard now holds it
 */
export async function copyToClipboard(text) {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  if (copied) showToast(t('copy.done'));
  else showToast(t('copy.failed'), { tone: 'danger' });
  return copied;
}
