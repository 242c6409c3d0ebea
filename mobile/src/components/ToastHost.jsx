import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** It covers the header, so a tap meant for Back goes through. An error stays longer, and is swiped away instead. */
function Notice({ message, tone, action, hide }) {
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <View
      role="alert"
      className={`min-h-14 w-[94%] max-w-md flex-row items-center rounded-card border border-outline bg-ink pl-4 ${tone === 'danger' ? '' : 'pointer-events-none'}`}
    >
      {tone === 'good' ? (
        <Icon name="checkmark-circle" tone="brand" />
      ) : (
        <Icon name="alert-circle" tone="amber" />
      )}
      <Text variant="small" font="bold" tone="on-ink" className={`flex-1 py-3 pl-2 ${action ? '' : 'pr-5'}`}>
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

/** Draws what `showToast` is given. Without a `type`, the library starts with an empty toast of its own. */
export function ToastHost() {
  return <Toast type="notice" config={config} topOffset={useSafeAreaInsets().top + 8} />;
}
