import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Post, Publication} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useDevice} from '../../lib/hooks/useDevice';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import type {Tone} from '../../styles/theme';
import Notice from '../ui/Notice';

type VisiblePhase = Exclude<Publication['phase'], 'unapproved' | 'waiting'>;

const APPEARANCES: Record<VisiblePhase, {tone: Tone; icon?: IconDefinition}> = {
  paused: {tone: 'warning', icon: faPause},
  needs_reconnect: {tone: 'warning'},
  not_connected: {tone: 'info', icon: faBell},
  due_by_hand: {tone: 'primary', icon: faBell},
  publishing: {tone: 'info', icon: faPaperPlane},
  retrying: {tone: 'warning', icon: faClock},
  published: {tone: 'success'},
  failed: {tone: 'danger'},
  outcome_unknown: {tone: 'warning'},
};

interface PublicationNoticeProps {
  post: Post;
  publication: Publication;
  children: React.ReactNode;
}

const PublicationNotice: React.FC<PublicationNoticeProps> = ({
  post,
  publication: {phase, reason, retryAt, actions},
  children,
}) => {
  const {t} = useTranslation('publishing');
  const {links} = useDevice();
  const {showError} = useToast();
  const {formatDateTime, formatTime} = useFormatters();
  const service = useChannelLabels().getServiceName(post.network);

  if (phase === 'unapproved' || phase === 'waiting') {
    return null;
  }

  const getMessage = () => {
    switch (phase) {
      case 'published':
        return formatDateTime(
          post.publishedAt ?? post.scheduledAt,
          post.timezone,
        );
      case 'retrying':
        return t('phases.retrying.message', {
          service,
          time: formatTime(retryAt ?? post.scheduledAt, post.timezone),
        });
      case 'failed':
        return reason === 'credential_expired' && actions.includes('retry')
          ? t('phases.failed.reconnected', {service})
          : t(`reasons.${reason ?? 'provider_rejected'}`, {service});
      case 'outcome_unknown':
        return t('reasons.outcome_unknown', {service});
      default:
        return t(`phases.${phase}.message`, {service});
    }
  };

  const linkAction = {
    label: t('actions.view'),
    icon: faArrowUpRightFromSquare,
    onPress: () => links.openUrl(post.externalUrl).catch(showError),
  };

  return (
    <Notice
      title={t(`phases.${phase}.title`)}
      message={getMessage()}
      action={post.externalUrl ? linkAction : undefined}
      {...APPEARANCES[phase]}>
      {children}
    </Notice>
  );
};

export default PublicationNotice;
