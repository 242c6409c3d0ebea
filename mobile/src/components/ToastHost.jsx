import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function Notice({ message, tone, action, hide }) {
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <View
      role="alert"
      className="mx-4 min-h-[52px] max-w-[92%] flex-row items-center rounded-sheet border border-outline bg-ink pl-4"
    >
      {tone === 'good' ? (
        <Icon name="checkmark-circle" tone="brand" />
      ) : (
        <Icon name="alert-circle" tone="amber" />
      )}
      <Text variant="small" font="bold" tone="on-ink" className={`shrink py-3 pl-2 ${action ? '' : 'pr-5'}`}>
        {message}
      </Text>
      {action && <Button compact variant="onHeader" label={action.label} onPress={act} className="mr-1" />}
    </View>
  );
}

// A hidden toast is only moved off the screen, where a screen reader would still find it.
const config = {
  notice: ({ isVisible, text1, props, hide }) =>
    isVisible && <Notice message={text1} hide={hide} {...props} />,
};

/** Draws what `showToast` is given. */
export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;
}
