import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Loading, Skeleton } from '../../components/Skeleton';
import { RATED_STATUSES } from '../../features/Overview/rates';

function FigureSkeleton({ figure }) {
  return (
    <View className="flex-1 gap-2">
      <Skeleton className="h-4 w-3/4" />
      <Skeleton className={figure} />
      <Skeleton className="h-4 w-1/2" />
    </View>
  );
}

export function SummarySkeleton() {
  return (
    <Loading>
      <Card className="gap-4">
        <View className="mb-6 flex-row gap-6">
          <FigureSkeleton figure="h-12 w-3/5" />
          <FigureSkeleton figure="h-12 w-5/6" />
        </View>
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-2.5" />
        <Skeleton className="h-4 w-3/4" />
      </Card>
    </Loading>
  );
}

export function StatusCountsSkeleton() {
  return (
    <Loading className="flex-row gap-2">
      {RATED_STATUSES.map((status) => (
        <Card key={status} className="flex-1 flex-row">
          <FigureSkeleton figure="h-6" />
        </Card>
      ))}
    </Loading>
  );
}
