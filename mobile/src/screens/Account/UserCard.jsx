import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectUser } from '../../features/Auth/sessionSlice';

/** The address comes from the session, so it shows before the `account` has loaded. */
export function UserCard({ account }) {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  return (
    <Card className="min-h-[88px] flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-brand">
        <Icon name="person" size={22} tone="ink" />
      </View>
      <View className="flex-1">
        <Text selectable font="bold">
          {user?.email}
        </Text>
        {account && (
          <Text variant="small" tone="muted">
            {t(`role.${account.role}`, { owner: account.verifiedAddress })}
          </Text>
        )}
      </View>
    </Card>
  );
}
