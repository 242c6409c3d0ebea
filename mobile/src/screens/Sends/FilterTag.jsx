import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';

const BODY = 'min-h-11 shrink flex-row items-center gap-1.5 py-1 pl-3.5';

/** One part of the filter. With `onRemove` it is in force, and with `onChange` it opens its choices. */
export function FilterTag({ label, changeLabel, onChange, onRemove }) {
  const { t } = useTranslation('sends');
  const tone = onRemove ? 'good' : 'text';
  const content = (
    <Text variant="small" font="bold" tone={tone} className="shrink">
      {label}
    </Text>
  );
  return (
    <View
      className={`shrink flex-row items-center rounded-sheet ${onRemove ? 'bg-good-tint' : 'bg-neutral-tint'}`}
    >
      {onChange ? (
        <Pressable
          role="button"
          aria-label={`${label}. ${changeLabel}`}
          onPress={onChange}
          className={`${BODY} active:opacity-60 ${onRemove ? '' : 'pr-3'}`}
        >
          {content}
          {!onRemove && <Icon name="chevron-down" size={14} />}
        </Pressable>
      ) : (
        <View className={BODY}>{content}</View>
      )}
      {onRemove && (
        <IconButton icon="close" size={18} tone={tone} label={t('remove', { label })} onPress={onRemove} />
      )}
    </View>
  );
}
