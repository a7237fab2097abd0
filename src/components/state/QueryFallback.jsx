import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../page/ScrollContent';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';

/**
 * The body of a detail screen whose `query` has nothing to show: its loading, offline or error
 * state, or for null data an `EmptyState` with `missingProps` and a button that goes back.
 */
export function QueryFallback({ query, skeleton, ...missingProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { title: t('common.done'), onPress: () => navigation.goBack() };
  return (
    <ScrollContent>
      <QueryView query={query} skeleton={skeleton}>
        {() => <EmptyState action={action} {...missingProps} />}
      </QueryView>
    </ScrollContent>
  );
}
