import { Headline } from '../../components/Headline';
import { useMe } from '../../data/hooks/profile';
import { getFirstName } from '../../format/text';
import { GoalHeadline } from '../Goals/GoalHeadline';

export function FeedHeadline({ hasPosts }) {
  const name = getFirstName(useMe().displayName);
  const greetingKey = hasPosts ? 'feed.welcomeBack' : 'feed.welcome';
  return (
    <GoalHeadline
      name={name}
      fallback={<Headline i18nKey={greetingKey} values={{ name }} numberOfLines={3} />}
    />
  );
}
