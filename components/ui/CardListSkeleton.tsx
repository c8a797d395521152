import type { ReactNode } from 'react';
import { Card } from './Card';
import { Skeleton, SkeletonBar, SkeletonRow } from './Skeleton';

export function CardListSkeleton({ count = 3 }: { count?: number }): ReactNode {
  return (
    <Skeleton className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <SkeletonRow />
          <SkeletonBar className="h-3 w-full" />
          <SkeletonBar className="h-3 w-3/4" />
        </Card>
      ))}
    </Skeleton>
  );
}
