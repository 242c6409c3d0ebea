import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CurlCommand } from '../../components/CurlCommand';
import { ROUTES } from '../../constants/routes';

export function GettingStarted({ account }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <>
      <Banner
        tone="good"
        icon="key"
        title={t('start.title')}
        message={t('start.message')}
        onPress={() => navigation.navigate(ROUTES.Keys)}
      />
      {account && <CurlCommand account={account} />}
    </>
  );
}
