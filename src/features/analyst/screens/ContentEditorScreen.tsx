import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonRows } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetCurrentDestinationQuery } from '../endpoints';
import { ConsoleFallback } from '../components/ConsoleFallback';
import { ContentForm } from '../components/ContentForm';

export function ContentEditorScreen({ route }: ScreenProps<'ContentEditor'>) {
  const query = useGetCurrentDestinationQuery(route.params);
  if (query.data) return <ContentForm initialDestination={query.data} />;

  const skeleton = (
    <Skeleton>
      <SkeletonRows rowCount={2} />
      <SkeletonRows rowCount={6} />
    </Skeleton>
  );
  return (
    <Screen header={<Header leading="close" title="Edit destination" />}>
      <ConsoleFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
