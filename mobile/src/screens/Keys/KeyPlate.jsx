import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';

/** The dark card that a secret or a prefix is set on. */
export function KeyPlate({ name, permission, children }) {
  const { t } = useTranslation('keys');
  return (
    <View className="gap-3 rounded-card border border-ink-line bg-ink p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text font="bold" tone="on-ink" className="max-w-full">
          {name}
        </Text>
        <View className="rounded-full bg-ink-line px-2.5 py-1">
          <Text variant="caption" font="bold" tone="on-ink">
            {t(`permission.${permission}`)}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
