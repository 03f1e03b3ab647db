import { Skeleton as HeroSkeleton } from 'heroui-native/skeleton';
import { cn } from 'heroui-native/utils';

/** A pulsing placeholder; `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  return <HeroSkeleton aria-hidden variant="pulse" className={cn('rounded-2xl', className)} />;
}
