import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { QueryFallback } from '../../../components/states/QueryState';
import type { QueryStatus } from '../../../components/states/queryStatus';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/states/Skeleton';
import type { Destination } from '../destination';

const TEXT_LINE_WIDTHS = ['100%', '95%', '100%', '60%', '100%', '90%', '45%'] as const;

function SectionSkeleton() {
  return (
    <Card style={{ gap: 12 }}>
      <SkeletonBlock width="55%" height={24} />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} />
      ))}
    </Card>
  );
}

/** A country's or city's page before its content has loaded. */
export function DetailFallback({ kind, query }: { kind: Destination['kind']; query: QueryStatus }) {
  const skeleton = (
    <Skeleton>
      <Card isHero>
        <Row justify="space-between">
          <SkeletonBlock width="50%" height={34} />
          <SkeletonBlock width={88} height={28} />
        </Row>
        <SkeletonBlock height={8} />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={44} />
      </Card>
      {kind === 'country' ? <SectionSkeleton /> : <SkeletonRows rowCount={6} />}
    </Skeleton>
  );

  return (
    <Screen header={<Header leading="back" />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
