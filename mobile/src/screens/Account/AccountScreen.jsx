import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { selectUser } from '../../features/Auth/sessionSlice';
import { useSignOut } from '../../services/Auth/authQueries';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <Card>
        <Text font="bold">{user?.email}</Text>
      </Card>
      <Button variant="secondary" icon="log-out-outline" label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}
