import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { STICKY_PRESS } from './stickyPress';

/** Hangs under its parent and over the rows, so that it moves none of them. */
export function NewsPill({ news: { kind, count }, onPress }) {
  const { t } = useTranslation('sends');
  const label = t(`news.${kind}`, { count });
  useAnnouncement(label);
  return (
    <View className="absolute top-full mt-2 self-center rounded-full border-2 border-page">
      <Button
        {...STICKY_PRESS}
        compact
        icon="arrow-up"
        label={label}
        accessibilityHint={t('news.hint')}
        onPress={onPress}
      />
    </View>
  );
}
