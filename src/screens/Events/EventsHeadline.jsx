import { Headline } from '../../components/Headline';

/** `4 events near you` once `query` has found some. */
export function EventsHeadline({ listName, query }) {
  const count = query.data?.length ?? 0;
  if (listName === 'own') return <Headline i18nKey="events.headline.own" />;
  if (count === 0) return <Headline i18nKey="events.headline.unknown" />;
  const countText = query.hasNextPage ? `${count}+` : count;
  return <Headline i18nKey="events.headline.nearby" count={count} values={{ countText }} />;
}
