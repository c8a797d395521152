import type { ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Skeleton, SkeletonBar, SkeletonRow } from './Skeleton';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4">
      <Card className="gap-3">
        <SkeletonRow />
        <Divider />
        <SkeletonBar className="h-3 w-full" />
        <SkeletonBar className="h-3 w-2/3" />
      </Card>
      <SkeletonBar className="mt-2 h-5 w-1/3" />
      <Card className="gap-4">
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}
