import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../services/Api/describeError';
import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

/**
 * Asks before an action. `confirm` holds its button's props. A toast would lie under the dialog, so a
 * failed call is shown by passing its `error`.
 */
export function Dialog({ title, message, error, confirm, cancelLabel, onCancel, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cancel = () => {
    if (!confirm?.busy) onCancel();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancel}
    >
      <View className="flex-1 bg-scrim/60" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center p-4"
          >
            <View className="w-full max-w-sm gap-4 rounded-sheet border border-line bg-card p-5">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message && <Text tone="muted">{message}</Text>}
              {children}
              {error && <Banner announce tone="danger" message={describeError(error)} />}
              <View className="gap-2 pt-1">
                {confirm && <Button {...confirm} />}
                <Button
                  variant="secondary"
                  label={cancelLabel ?? t('actions.cancel')}
                  disabled={confirm?.busy}
                  onPress={cancel}
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
