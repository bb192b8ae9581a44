import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import TextField from '../../components/ui/TextField';
import {
  useEditIdeaTextMutation,
  useGetIdeaQuery,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';

interface IdeaTextSheetProps {
  ideaId: string;
  onHidden: () => void;
}

/** Opens when it is mounted. Closing it saves the text. */
const IdeaTextSheet: React.FC<IdeaTextSheetProps> = ({ideaId, onHidden}) => {
  const {t} = useTranslation(['ideas', 'common']);
  const {links} = useDevice();
  const canWrite = useCanWrite();
  const getErrorMessage = useErrorMessage();
  const query = useGetIdeaQuery({ideaId});
  const [editIdeaText, {isLoading, error}] = useEditIdeaTextMutation();
  const [isVisible, setIsVisible] = useState(true);
  const [editedText, setEditedText] = useState<string | null>(null);

  const handleClose = async () => {
    if (editedText?.trim()) {
      const result = await editIdeaText({
        ideaId,
        ideaTextRequest: {text: editedText},
      });
      if (result.error) {
        return;
      }
    }
    setIsVisible(false);
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('text.title')}
      onClose={handleClose}
      onHidden={onHidden}
      footer={
        <Button
          label={t('common:actions.done')}
          isLoading={isLoading}
          onPress={handleClose}
        />
      }>
      {error !== undefined && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{
            label: t('common:actions.discard'),
            onPress: () => setIsVisible(false),
          }}
        />
      )}
      <QueryView query={query} skeleton={<Skeleton count={1} />}>
        {idea => (
          <>
            <TextField
              label={t('text.label')}
              isLabelHidden
              hint={
                idea.linkStatus === 'failed' ? t('text.pasteHint') : undefined
              }
              multiline
              editable={canWrite && !isLoading}
              value={
                editedText ??
                (idea.linkStatus === 'failed' ? `${idea.text}\n\n` : idea.text)
              }
              onChangeText={setEditedText}
              inputClassName="max-h-64"
            />
            {idea.url !== '' && (
              <Button
                isCompact
                variant="link"
                label={t('text.openPage')}
                onPress={() => links.openUrl(idea.url)}
                className="self-start"
              />
            )}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
};

export default IdeaTextSheet;
