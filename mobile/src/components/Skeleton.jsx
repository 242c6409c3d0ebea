import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

/** One pulsing bar, sized by `className`. */
export function Skeleton({ className }) {
  return <View className={`animate-pulse rounded-lg bg-line ${className}`} />;
}

export function SkeletonCards({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <Skeleton className="h-5 w-1/2" />
          <Skeleton className="h-4 w-4/5" />
        </Card>
      ))}
    </View>
  );
}
