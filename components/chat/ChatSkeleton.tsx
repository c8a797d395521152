import type { ReactNode } from 'react';
import { Skeleton, SkeletonBar } from '@/components/ui/Skeleton';

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 p-4">
      <SkeletonBar className="h-10 w-3/5" />
      <SkeletonBar className="h-10 w-2/5 self-end" />
      <SkeletonBar className="h-16 w-2/3" />
      <SkeletonBar className="h-10 w-1/2 self-end" />
    </Skeleton>
  );
}
