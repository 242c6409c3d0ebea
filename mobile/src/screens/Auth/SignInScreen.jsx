import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { openLink } from '../../utils/openLink';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-ink" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-5">
          <View className="w-full max-w-md gap-6 self-center">
            <View className="items-center">
              <Logo size={84} />
              <Text variant="display" tone="on-ink" className="mt-3">
                Postlark
              </Text>
              <Text tone="on-ink-muted" className="text-center">
                {t('tagline')}
              </Text>
            </View>
            <View className="gap-2 rounded-sheet border border-line bg-page px-5 pb-2 pt-5">
              <SignInForm />
              <Button
                compact
                role="link"
                variant="plain"
                label={t('forgotPassword')}
                onPress={() => openLink(`${api.baseUrl}/reset-password`)}
              />
            </View>
            <Button
              role="link"
              variant="onInk"
              label={t('createAccount')}
              onPress={() => openLink(`${api.baseUrl}/signup`)}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
