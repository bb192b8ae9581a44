import React from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode, type ErrorCode} from '../../lib/api/apiError';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import type {MediaUploads} from '../../lib/hooks/useMediaUploads';
import Notice from '../ui/Notice';

// The file itself is the cause, so a retry would fail again.
const FILE_ERROR_CODES: ErrorCode[] = [
  'media_too_large',
  'request_too_large',
  'too_many_pixels',
  'unreadable_image',
  'unreadable_video',
  'unsupported_media',
];

interface UploadErrorNoticeProps {
  uploads: MediaUploads;
}

/** Explains the first failed upload. */
const UploadErrorNotice: React.FC<UploadErrorNoticeProps> = ({uploads}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const failedUpload = uploads.items.find(upload => upload.error);
  if (!failedUpload) {
    return null;
  }
  const {file, error} = failedUpload;
  const action = hasErrorCode(error, ...FILE_ERROR_CODES)
    ? {label: t('actions.remove'), onPress: () => uploads.cancelUpload(file)}
    : {label: t('actions.retry'), onPress: () => uploads.retryUpload(file)};
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={action}
      className="mt-2"
    />
  );
};

export default UploadErrorNotice;
