import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

const STEP_ICONS = {
  publish: 'copy-outline',
  verify: 'shield-checkmark-outline',
  send: 'paper-plane-outline',
};

export function SetupSteps() {
  const { t } = useTranslation('domains');
  return (
    <Card className="mt-2 gap-3">
      <Text font="bold">{t('steps.title')}</Text>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <View key={step} className="flex-row gap-3">
          <Icon name={icon} tone="good" />
          <Text variant="small" tone="muted" className="flex-1">
            {t(`steps.${step}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
