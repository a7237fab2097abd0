import { useAccount } from '../../data/accountContext';
import { useFeedActions } from '../../data/hooks/feed';
import { useContentMenu } from './useContentMenu';

export function usePostMenu() {
  const { userId } = useAccount();
  const { removePost } = useFeedActions();
  return useContentMenu({
    type: 'post',
    canDelete: (post) => post.userId === userId,
    onDelete: removePost,
  });
}
