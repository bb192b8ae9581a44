import {faFileArrowUp} from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useImportChannelHistoryMutation,
  useImportPastedPostsMutation,
  useListChannelConnectionsQuery,
  type VoiceImportResult,
} from '../../lib/api/generatedApi';
import {useUploadPostExportMutation} from '../../lib/api/voiceApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useDevice} from '../../lib/hooks/useDevice';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import NetworkIcon from '../channels/NetworkIcon';
import type {SheetAction} from '../ui/ActionSheet';
import type {PasteSheetProps} from './PasteSheet';

const MAX_EXPORT_BYTE_COUNT = 50 * 1024 * 1024;

export type ImportState =
  | {status: 'idle'}
  | {status: 'importing'}
  | {status: 'finished'; result: VoiceImportResult}
  | {status: 'failed'; message: string};

interface VoiceImporter {
  /** Paste, file, and one action per connected channel that lists its past posts. */
  actions: SheetAction[];
  state: ImportState;
  pasteSheetProps: PasteSheetProps;
}

export const useVoiceImport = (brandId: string): VoiceImporter => {
  const {t} = useTranslation('voice');
  const {documentPicker} = useDevice();
  const {getServiceName, getChannelLabel} = useChannelLabels();
  const getErrorMessage = useErrorMessage();
  const {data: connections} = useListChannelConnectionsQuery();
  const [importPastedPosts] = useImportPastedPostsMutation();
  const [uploadPostExport] = useUploadPostExportMutation();
  const [importChannelHistory] = useImportChannelHistoryMutation();
  const [state, setState] = useState<ImportState>({status: 'idle'});
  const [isPasting, setIsPasting] = useState(false);

  const showFailure = (error: unknown) =>
    setState({status: 'failed', message: getErrorMessage(error)});

  const trackImport = async (request: Promise<VoiceImportResult>) => {
    setState({status: 'importing'});
    setState({status: 'finished', result: await request});
  };

  const importFile = async () => {
    const file = await documentPicker.pickCsvOrZip();
    if (!file) {
      return;
    }
    if ((file.byteCount ?? 0) > MAX_EXPORT_BYTE_COUNT) {
      setState({status: 'failed', message: t('errors.post_export_too_large')});
      return;
    }
    const body = new FormData();
    body.append('file', file.formPart);
    await trackImport(uploadPostExport({brandId, body}).unwrap());
  };

  const importText = async (text: string) => {
    const result = await importPastedPosts({
      brandId,
      pastedPostsRequest: {text},
    }).unwrap();
    setState({status: 'finished', result});
  };

  const channels = (connections?.results ?? []).filter(
    channel =>
      channel.brandId === brandId &&
      channel.status === 'connected' &&
      channel.hasHistory,
  );

  return {
    state,
    pasteSheetProps: {
      isVisible: isPasting,
      onSubmit: importText,
      onClose: () => setIsPasting(false),
    },
    actions: [
      {
        label: t('paste.title'),
        description: t('paste.description'),
        icon: faPaste,
        onPress: () => setIsPasting(true),
      },
      {
        label: t('file.title'),
        description: t('file.description'),
        icon: faFileArrowUp,
        onPress: () => importFile().catch(showFailure),
      },
      ...channels.map(channel => ({
        label: t('import.fromChannel', {
          service: getServiceName(channel.network),
        }),
        description: getChannelLabel(channel),
        leading: <NetworkIcon network={channel.network} />,
        onPress: () =>
          trackImport(
            importChannelHistory({channelId: channel.id}).unwrap(),
          ).catch(showFailure),
      })),
    ],
  };
};
