import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The compact title of a screen that was opened from another. */
export function StackHeader({ title, back = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-1 p-2">
      <View className="w-11">
        {back && (
          <IconButton
            icon="chevron-back"
            size={24}
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <Text variant="heading" role="heading" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="w-11" />
    </View>
  );
}
