import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalMediaFile, MediaPickRequest} from '../../types/device/media';
import {
  useCreateTextCardMutation,
  type Blocker,
  type Media,
} from '../api/generatedApi';
import {LIMITS} from '../api/generatedLimits';
import {designChosen} from '../services/designImport';
import {addAppListener} from '../store/store';
import {useAppNavigation} from './useAppNavigation';
import {useMediaPicker} from './useMediaPicker';
import {useMediaUploads, type MediaUploads} from './useMediaUploads';
import {useAppDispatch} from './useStore';
import {useToast} from './useToast';

// Each network's lower limit is reported as a blocker.
const MAX_MEDIA_COUNT = LIMITS.PostChangesRequest.mediaIds.maxItems;

interface MediaEditorOptions {
  media: Media[];
  onChange: (media: Media[]) => void;
  /** Picked files that are not uploaded yet. One is deleted once no offline record lists it. */
  files: LocalMediaFile[];
  onFilesChange: (files: LocalMediaFile[]) => void;
  /** The brand whose colour a text card takes. */
  brandId: string;
  text: string;
}

export interface MediaEditor {
  media: Media[];
  uploads: MediaUploads;
  /** True while `media` lacks something that the user has added. */
  isBusy: boolean;
  isFull: boolean;
  isCreatingTextCard: boolean;
  /** The image whose crop sheet is open. */
  framedImage: Media | null;
  setFramedImage: (image: Media | null) => void;
  pickFiles: (request: Omit<MediaPickRequest, 'maxCount'>) => Promise<void>;
  /** Adds a text card, or redraws the existing one from the current text. */
  makeTextCard: () => Promise<void>;
  openCanva: () => void;
  replaceItem: (item: Media, replacement: Media) => void;
  moveItem: (item: Media, index: number) => void;
  removeItem: (item: Media) => void;
  /** Returns the props of the button that resolves `blocker`, if it is about media. */
  getRemedy: (
    blocker: Blocker,
  ) => {label: string; onPress: () => void; isLoading?: boolean} | undefined;
}

/** The state and actions behind a `MediaStrip`. The caller owns the lists of media and files. */
export const useMediaEditor = ({
  media,
  onChange,
  files,
  onFilesChange,
  brandId,
  text,
}: MediaEditorOptions): MediaEditor => {
  const {t} = useTranslation('media');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requesterId = useId();
  const openPicker = useMediaPicker();
  const {showToast, showError} = useToast();
  const [createTextCard, {isLoading: isCreatingTextCard}] =
    useCreateTextCardMutation();
  const [framedImage, setFramedImage] = useState<Media | null>(null);

  // A request can finish many renders after it began, and has to change the list as it is then.
  const latest = useRef({media, onChange, files, onFilesChange});
  useLayoutEffect(() => {
    latest.current = {media, onChange, files, onFilesChange};
  });
  const updateMedia = (update: (current: Media[]) => Media[]) => {
    latest.current.media = update(latest.current.media);
    latest.current.onChange(latest.current.media);
  };
  const updateFiles = (
    update: (current: LocalMediaFile[]) => LocalMediaFile[],
  ) => {
    latest.current.files = update(latest.current.files);
    latest.current.onFilesChange(latest.current.files);
  };

  const appendItem = (item: Media) =>
    updateMedia(current => [...current, item]);
  const replaceItem = (item: Media, replacement: Media) =>
    updateMedia(current =>
      current.map(other => (other.id === item.id ? replacement : other)),
    );
  const moveItem = (item: Media, index: number) =>
    updateMedia(current => {
      const others = current.filter(other => other.id !== item.id);
      return [...others.slice(0, index), item, ...others.slice(index)];
    });
  const removeItem = (item: Media) => {
    const index = media.findIndex(other => other.id === item.id);
    updateMedia(current => current.filter(other => other.id !== item.id));
    showToast(t(`item.removed.${item.kind}`), {
      onUndo: () => moveItem(item, index),
    });
  };

  const uploads = useMediaUploads({
    files,
    onUploaded: appendItem,
    onFinished: file =>
      updateFiles(current => current.filter(other => other.id !== file.id)),
  });
  const remainingCount = MAX_MEDIA_COUNT - media.length - uploads.items.length;
  const pickFiles: MediaEditor['pickFiles'] = async request => {
    const pickedFiles = await openPicker({
      ...request,
      maxCount: request.kind === 'video' ? 1 : remainingCount,
    });
    updateFiles(current => [...current, ...pickedFiles]);
  };

  const makeTextCard = async () => {
    try {
      const card = await createTextCard({
        textCardRequest: {brandId, text},
      }).unwrap();
      const previousCard = latest.current.media.find(
        item => item.origin === 'text_card',
      );
      if (previousCard) {
        replaceItem(previousCard, card);
      } else {
        appendItem(card);
      }
    } catch (error) {
      showError(error);
    }
  };

  const handleDesignChosen = useEffectEvent(
    ({payload}: ReturnType<typeof designChosen>) => {
      if (payload.requesterId === requesterId) {
        appendItem(payload.media);
      }
    },
  );
  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: designChosen,
          effect: action => handleDesignChosen(action),
        }),
      ),
    [dispatch],
  );

  const getRemedy: MediaEditor['getRemedy'] = ({
    code,
    details: {position = 1},
  }) => {
    switch (code) {
      case 'needs_image':
        return {
          label: t('add.makeTextCard'),
          onPress: makeTextCard,
          isLoading: isCreatingTextCard,
        };
      case 'needs_video':
        return {
          label: t('add.video'),
          onPress: () => pickFiles({source: 'library', kind: 'video'}),
        };
      case 'image_ratio':
        return {
          label: t('framing.title'),
          onPress: () => setFramedImage(media[position - 1] ?? null),
        };
      default:
        return undefined;
    }
  };

  return {
    media,
    uploads,
    isBusy: uploads.items.length > 0 || isCreatingTextCard,
    isFull: remainingCount <= 0,
    isCreatingTextCard,
    framedImage,
    setFramedImage,
    pickFiles,
    makeTextCard,
    openCanva: () => navigation.navigate('CanvaDesigns', {requesterId}),
    replaceItem,
    moveItem,
    removeItem,
    getRemedy,
  };
};
