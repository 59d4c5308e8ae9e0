import type { ReactElement } from 'react';
import { Skeleton } from '../components/Skeleton';
import { Stack } from '../components/Stack';

export function FormSkeleton(): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label="Loading" $gap={16}>
      <Skeleton width={40} height={18} />
      <Skeleton height={40} />
      <Skeleton width={96} height={18} />
      <Skeleton height={144} radius={6} />
      <Skeleton width={112} height={18} />
      <Skeleton height={44} radius={6} />
    </Stack>
  );
}
