import * as Linking from 'expo-linking';
import { t } from 'i18next';
import { showToast } from './toast';

/** Opens `url` outside the app. Where nothing on the phone can, it shows the address. */
export const openLink = (url) =>
  Linking.openURL(url).catch(() => showToast(t('linkFailed', { url }), { tone: 'danger' }));
