import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import NetworkOptionsFields from '../../components/channels/options/NetworkOptionsFields';
import DiscardGuard from '../../components/layout/DiscardGuard';
import StackScreen from '../../components/layout/StackScreen';
import MediaStrip from '../../components/media/MediaStrip';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import TextField from '../../components/ui/TextField';
import type {Channel} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useMediaEditor} from '../../lib/hooks/useMediaEditor';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import ChannelGrid from './ChannelGrid';
import LengthCounter from './LengthCounter';
import ReadinessList from './ReadinessList';
import SaveDraftButton from './SaveDraftButton';
import ScheduleSheet from './ScheduleSheet';
import {useChannelChecks} from './useChannelChecks';
import {useQuickPostDraft} from './useQuickPostDraft';
import {useQuickPostSender, type Schedule} from './useQuickPostSender';

interface QuickPostFormProps {
  /** At least one. */
  channels: Channel[];
}

const QuickPostForm: React.FC<QuickPostFormProps> = ({channels}) => {
  const {t} = useTranslation(['media', 'common']);
  const navigation = useAppNavigation();
  const {canApprove, isReadOnly} = useWorkspace();
  const isOnline = useIsOnline();
  const {showToast} = useToast();
  const draft = useQuickPostDraft(channels);
  const {selectedChannels, text, media, content} = draft;
  const {brandId} = selectedChannels[0] ?? channels[0];
  const mediaEditor = useMediaEditor({
    media,
    onChange: newMedia => draft.updateValues({media: newMedia}),
    files: draft.files,
    onFilesChange: files => draft.updateValues({files}),
    brandId,
    text,
  });
  const checks = useChannelChecks(content);
  const {isSending, sendPost} = useQuickPostSender(draft);
  const [isScheduling, setIsScheduling] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsScheduling(false),
  );

  const hasContent =
    content.text !== '' || media.length > 0 || mediaEditor.isBusy;
  const hasBlockers = checks.some(check => check.blockers.length > 0);
  const canSave = !isReadOnly && selectedChannels.length > 0 && hasContent;
  const canSend = canSave && isOnline && !hasBlockers && !mediaEditor.isBusy;

  // A verdict on an empty post, or on one whose media is still uploading, would be premature.
  const findBlockers = (channel: Channel) =>
    hasContent && mediaEditor.uploads.items.length === 0
      ? checks.find(check => check.channelId === channel.id)?.blockers
      : undefined;

  const finishDraft = () => {
    draft.removeStoredValues();
    setIsSent(true);
  };

  const handleSend = async (schedule: Schedule) => {
    const confirmation = await sendPost(schedule);
    if (confirmation === null) {
      return;
    }
    const closeScreen = () => {
      showToast(confirmation);
      finishDraft();
    };
    if (isScheduling) {
      closeAndRun(closeScreen);
    } else {
      closeScreen();
    }
  };
  const handleSchedule = () => {
    Keyboard.dismiss();
    setIsScheduling(true);
  };

  const footer = (
    <>
      {!isOnline && (
        <SaveDraftButton
          draft={draft}
          isDisabled={!canSave}
          onSaved={finishDraft}
        />
      )}
      <View className="flex-row gap-2.5">
        <Button
          label={t('quickPost.schedule')}
          icon={faClock}
          variant="secondary"
          className="shrink grow"
          isDisabled={!canSend || isSending}
          onPress={handleSchedule}
        />
        <Button
          label={t(canApprove ? 'quickPost.postNow' : 'quickPost.submit')}
          icon={faPaperPlane}
          className="shrink grow"
          isDisabled={!canSend}
          isLoading={isSending && !isScheduling}
          onPress={() => handleSend({timing: 'now'})}
        />
      </View>
    </>
  );

  return (
    <StackScreen
      title={t('quickPost.title')}
      headerLeft={
        <Button
          label={t('common:actions.discard')}
          variant="dangerLink"
          isDisabled={isSending}
          onPress={navigation.goBack}
        />
      }
      footer={footer}>
      <View className="gap-3">
        <ChannelGrid
          channels={channels}
          selectedChannels={selectedChannels}
          onToggle={draft.toggleChannel}
        />
        <Card className="gap-2">
          <TextField
            variant="plain"
            label={t('quickPost.textLabel')}
            placeholder={t('quickPost.placeholder')}
            multiline
            scrollEnabled={false}
            editable={!isReadOnly && !isSending}
            value={text}
            onChangeText={newText => draft.updateValues({text: newText})}
            inputClassName="min-h-36"
          />
          <MediaStrip
            editor={mediaEditor}
            isDisabled={isReadOnly}
            trailing={
              <LengthCounter
                length={content.text.length}
                limits={checks.map(check => check.maxTextLength)}
              />
            }
          />
        </Card>
        <ReadinessList
          channels={selectedChannels}
          findBlockers={findBlockers}
          getRemedy={mediaEditor.getRemedy}
        />
        {selectedChannels.map(channel => (
          <NetworkOptionsFields
            key={channel.id}
            channel={channel}
            media={media}
            value={draft.getOptions(channel.id)}
            blockers={findBlockers(channel)}
            isDisabled={isReadOnly}
            onChange={options => draft.setOptions(channel.id, options)}
          />
        ))}
      </View>
      <ScheduleSheet
        isVisible={isScheduling}
        channels={selectedChannels}
        content={content}
        isSending={isSending}
        onConfirm={handleSend}
        onClose={() => setIsScheduling(false)}
        onHidden={handleHidden}
      />
      <DiscardGuard
        hasChanges={hasContent}
        isFinished={isSent}
        onDiscard={draft.removeStoredValues}
      />
    </StackScreen>
  );
};

export default QuickPostForm;
