import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { curlCommand } from '../features/Keys/curlCommand';
import { Card } from './Card';
import { CopyButton } from './CopyButton';
import { Text } from './Text';

/** A card with a command that sends the account a test email. */
export function CurlCommand({ account, onCopied }) {
  const { t } = useTranslation('keys');
  const command = curlCommand(useServices().api.baseUrl, account);

  return (
    <Card className="gap-3">
      <View className="flex-row gap-2">
        <View className="flex-1 gap-0.5">
          <Text font="bold">{t('curl.title')}</Text>
          <Text variant="small" tone="muted">
            {t('curl.hint')}
          </Text>
        </View>
        <CopyButton text={command} label={t('curl.copy')} onCopied={onCopied} className="-mr-2 -mt-2" />
      </View>
      <Text selectable variant="caption" font="mono">
        {command}
      </Text>
    </Card>
  );
}
