import { Checkbox } from 'expo-checkbox';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import colors from '../../constants/colors.json';

const BOX = { width: 24, height: 24, borderRadius: 4 };
// The tick is always white, so its ground is the dark green in both themes.
const TICKED = colors.good.light;

/** The whole row is the control, since the box alone has no name and is too small for a thumb. */
export function StoredCheckbox({ checked, onChange }) {
  const { t } = useTranslation('keys');
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3 px-1 active:opacity-70"
    >
      <View inert aria-hidden className="pointer-events-none">
        {/* The library's empty box can be white whatever the theme, so only this outline shows until the tick. */}
        <View className="absolute inset-0 rounded border-2 border-outline" />
        <Checkbox value={checked} color={TICKED} style={[BOX, { opacity: checked ? 1 : 0 }]} />
      </View>
      <Text font="bold" className="flex-1">
        {t('reveal.stored')}
      </Text>
    </Pressable>
  );
}
