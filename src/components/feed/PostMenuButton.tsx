import { useDeletePostMutation, type FeedPost } from '../../api/generated';
import { useReportAction } from '../../hooks/useReportAction';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs, type MenuAction } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';

interface PostMenuButtonProps {
  post: FeedPost;
}

export function PostMenuButton({ post }: PostMenuButtonProps) {
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const buildReportAction = useReportAction();
  const [deletePost] = useDeletePostMutation();

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this post?',
      message: 'It disappears from everyone’s Feed. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(deletePost({ postId: post.id }), 'Post deleted');
    }
  }

  const deleteAction: MenuAction = {
    label: 'Delete post',
    icon: 'delete-outline',
    isDestructive: true,
    onPress: handleDeletePress,
  };
  return (
    <IconButton
      icon="dots-horizontal"
      label="Post options"
      onPress={() =>
        showMenu('Post', [
          post.canDelete ? deleteAction : buildReportAction('post', post.id),
        ])
      }
    />
  );
}
