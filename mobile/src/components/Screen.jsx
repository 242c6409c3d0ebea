import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToRefresh } from './PullToRefresh';

/**
 * A page under the green header, clear of the system bars and the keyboard.
 * @param {object} props
 * @param {React.ReactNode} props.header a `TabHeader` or a `StackHeader`
 * @param {boolean} [props.overlap] the green reaches down behind the first card
 * @param {boolean} [props.scroll] false where the child is a list that scrolls and pads itself
 * @param {() => Promise<unknown>} [props.onRefresh] turns on pull to refresh
 * @param {React.ReactNode} [props.footer] stays at the bottom, above the keyboard
 */
export function Screen({ header, overlap = false, scroll = true, onRefresh, footer, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollView = useRef(null);
  useScrollToTop(scrollView);

  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className={`bg-header ${overlap ? '' : 'rounded-b-sheet'}`} style={{ paddingTop: insets.top }}>
          {header}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`grow gap-3 px-4 pb-4 ${overlap ? '' : 'pt-4'}`}
            // Raised, or the green behind the first card would cover the spinner on iOS.
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} style={{ zIndex: 1 }} />}
          >
            {overlap && (
              <View className="absolute -top-[600px] left-0 right-0 h-[664px] rounded-b-sheet bg-header" />
            )}
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
