import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { curlCommand } from '../features/Keys/curlCommand';
import { copyToClipboard } from '../utils/clipboard';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A card with a command that sends the account a test email. `onCopied` is called once the clipboard holds it. */
export function CurlCommand({ account, onCopied }) {
  const { t } = useTranslation('keys');
  const command = curlCommand(useServices().api.baseUrl, account);
  const copy = async () => {
    if (await copyToClipboard(command)) onCopied?.();
  };

  return (
    <Card className="gap-3">
      <View className="flex-row gap-2">
        <View className="flex-1 gap-0.5">
          <Text font="bold">{t('curl.title')}</Text>
          <Text variant="small" tone="muted">
            {t('curl.hint')}
          </Text>
        </View>
        <IconButton icon="copy-outline" label={t('curl.copy')} onPress={copy} className="-mr-2 -mt-2" />
      </View>
      <Text selectable variant="caption" font="mono">
        {command}
      </Text>
    </Card>
  );
}
