import React from 'react';
import NetworkOptionsFields from '../../components/channels/options/NetworkOptionsFields';
import type {Post} from '../../lib/api/generatedApi';
import {useChannels} from '../../lib/hooks/useChannels';
import {useAutosaveState} from '../../lib/hooks/usePostAutosave';
import type {PostAutosave} from '../../lib/services/PostAutosave';

interface PostOptionsProps {
  post: Post;
  autosave: PostAutosave;
  isDisabled: boolean;
}

const PostOptions: React.FC<PostOptionsProps> = ({
  post,
  autosave,
  isDisabled,
}) => {
  const channel = useChannels().findChannel(post.channelId);
  const media = useAutosaveState(autosave, state => state.media);
  const options = useAutosaveState(autosave, state => state.networkOptions);

  return channel ? (
    <NetworkOptionsFields
      channel={channel}
      media={media}
      blockers={post.blockers}
      value={options}
      isDisabled={isDisabled}
      onChange={networkOptions => autosave.editContent({networkOptions})}
    />
  ) : null;
};

export default PostOptions;
