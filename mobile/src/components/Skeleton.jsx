import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

/** One pulsing bar, sized by `className`. */
export function Skeleton({ className }) {
  return <View className={`animate-pulse rounded-lg bg-line ${className}`} />;
}

/** Goes around skeletons, which a screen reader then takes as one "Loading". */
export function Loading(props) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('loading')} {...props} />;
}

export const SkeletonCards = memo(function SkeletonCards({ count = 4 }) {
  return (
    <Loading className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <Skeleton className="h-5 w-1/2" />
          <Skeleton className="h-4 w-4/5" />
        </Card>
      ))}
    </Loading>
  );
});
