import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';

function TextCardSkeleton() {
  return (
    <Card>
      <SkeletonBlock width={80} height={20} />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Card>
  );
}

export function IncidentSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={84} height={28} />
      <SkeletonBlock width="85%" height={26} />
      <SkeletonBlock width="60%" />
      <TextCardSkeleton />
      <TextCardSkeleton />
      <SkeletonBlock height={180} />
    </Skeleton>
  );
}
