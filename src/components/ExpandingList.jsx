import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from './state/Notice';
import { TextButton } from './TextButton';

/**
 * The items of a paged `query` as one section of a scrolling screen: `initialCount` of them, then
 * a page more for each press of "Show more". Its offline and error states take one line.
 */
export function ExpandingList({ query, initialCount, skeleton, empty = null, renderItem }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (query.data === undefined) {
    if (query.isPaused) {
      return <Notice icon={CloudOff} color="accent" message={t('common.states.offlineMessage')} />;
    }
    const retryAction = { title: t('common.retry'), onPress: () => query.refetch() };
    return query.isError ? <ErrorNotice error={query.error} action={retryAction} /> : skeleton;
  }
  if (query.data.length === 0) return empty;

  const items = isExpanded ? query.data : query.data.slice(0, initialCount);
  const hasHiddenItems = items.length < query.data.length;

  function showMore() {
    setIsExpanded(true);
    if (!hasHiddenItems) query.fetchNextPage();
  }

  return (
    <>
      {items.map(renderItem)}
      {query.isFetchingNextPage && skeleton}
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {(hasHiddenItems || query.hasNextPage) && (
        <TextButton title={t('common.showMore')} onPress={showMore} />
      )}
    </>
  );
}
