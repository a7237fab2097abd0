import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useMe } from '../../data/hooks/profile';
import { getFirstName } from '../../format/text';
import { EmptyFeedCard } from './EmptyFeedCard';

export function FeedScreen() {
  const me = useMe();
  return (
    <Screen>
      <ScrollContent>
        <Headline i18nKey="feed.welcome" values={{ name: getFirstName(me.displayName) }} />
        <EmptyFeedCard />
      </ScrollContent>
    </Screen>
  );
}
