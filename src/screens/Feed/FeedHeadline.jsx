import { Headline } from '../../components/Headline';
import { useMe } from '../../data/hooks/profile';
import { getFirstName } from '../../format/text';

export function FeedHeadline({ hasPosts }) {
  const name = getFirstName(useMe().displayName);
  return (
    <Headline
      i18nKey={hasPosts ? 'feed.welcomeBack' : 'feed.welcome'}
      values={{ name }}
      numberOfLines={3}
    />
  );
}
