import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../utils/useAnnouncement';

/** Shown outside every provider, so it keeps clear of the system bars by its padding alone. */
export function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));
  return (
    <ScrollView
      className="flex-1 bg-ink"
      contentContainerClassName="grow items-center justify-center px-6 py-20"
    >
      <StatusBar style="light" />
      <View className="w-full max-w-sm items-center gap-3">
        <Logo size={84} />
        <Text variant="title" tone="on-ink" role="heading" className="mt-3 text-center">
          {t('crash.title')}
        </Text>
        <Text tone="on-ink-muted" className="text-center">
          {t('crash.message')}
        </Text>
        <Button label={t('crash.restart')} onPress={onRestart} className="mt-5 self-stretch" />
      </View>
    </ScrollView>
  );
}
