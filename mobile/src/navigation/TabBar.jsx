import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

// iOS has no tab role. VoiceOver says “tab, 1 of 5” inside a view with this one, which Android refuses.
const BAR_ROLE = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function Tab({ label, icon, selected, onPress }) {
  const tone = selected ? 'brand' : 'on-ink-muted';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      // Five labels have no room to grow, so iOS shows one enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Text
        variant="caption"
        font={selected ? 'bold' : 'regular'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      {...BAR_ROLE}
      collapsable={false}
      className="flex-row border-t border-ink-line bg-ink"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={t(`tabs.${route.name}`)}
          icon={descriptors[route.key].options.icon}
          selected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}
