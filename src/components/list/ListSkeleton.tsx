import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../Card';
import { Fill } from '../Fill';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Stack } from '../Stack';

export type SkeletonShape = 'thumbnail' | 'avatar' | 'text';

type ListSkeletonProps = { shape?: SkeletonShape; rowCount?: number };

const Container = styled(Stack)`
  padding-top: 12px;
`;

export function ListSkeleton({ shape = 'text', rowCount = 6 }: ListSkeletonProps): ReactElement {
  return (
    <Container accessible role="progressbar" aria-label="Loading">
      <Skeleton width={64} height={18} />
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex}>
          <Row $gap={12}>
            {shape === 'thumbnail' && <Skeleton width={54} height={72} />}
            {shape === 'avatar' && <Skeleton width={32} height={32} radius={16} />}
            <Fill>
              <Stack>
                <Skeleton width="55%" height={20} />
                <Skeleton width="75%" />
                {shape === 'thumbnail' && <Skeleton width={112} height={20} radius={10} />}
              </Stack>
            </Fill>
          </Row>
        </Card>
      ))}
    </Container>
  );
}
