import { KEY_PERMISSIONS } from '@postlark/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RadioCard, RadioMark } from '../../components/RadioCard';
import { Text } from '../../components/Text';

const ICONS = { sending: 'paper-plane-outline', full: 'shield-checkmark-outline' };

function Choice({ permission, selected, ...props }) {
  const { t } = useTranslation('keys');
  return (
    <RadioCard selected={selected} className="flex-row items-center gap-3" {...props}>
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${selected ? 'bg-good-tint' : 'bg-page'}`}
      >
        <Icon name={ICONS[permission]} tone={selected ? 'good' : 'text'} />
      </View>
      <View className="flex-1">
        <Text font="bold">{t(`permission.${permission}`)}</Text>
        <Text variant="small" tone="muted">
          {t(`permissionHint.${permission}`)}
        </Text>
      </View>
      <RadioMark selected={selected} />
    </RadioCard>
  );
}

export function PermissionPicker({ control, disabled }) {
  const { t } = useTranslation('keys');
  const { field } = useController({ control, name: 'permission' });
  return (
    <View role="radiogroup" aria-label={t('permission.label')} className="gap-2 pt-2">
      <Text variant="small" font="bold">
        {t('permission.label')}
      </Text>
      {KEY_PERMISSIONS.map((permission) => (
        <Choice
          key={permission}
          permission={permission}
          selected={field.value === permission}
          disabled={disabled}
          onPress={() => field.onChange(permission)}
        />
      ))}
    </View>
  );
}
