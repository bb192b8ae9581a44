import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCheckDouble} from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCommentDots} from '@fortawesome/free-solid-svg-icons/faCommentDots';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import type {PostSummary} from '../../lib/api/generatedApi';
import type {Tone} from '../../styles/theme';

export const STATUS_APPEARANCES: Record<
  PostSummary['status'],
  {tone: Tone; icon: IconDefinition}
> = {
  draft: {tone: 'neutral', icon: faPen},
  in_review: {tone: 'warning', icon: faEye},
  changes_requested: {tone: 'danger', icon: faCommentDots},
  approved_1: {tone: 'warning', icon: faCheck},
  approved: {tone: 'info', icon: faCheckDouble},
  scheduled: {tone: 'info', icon: faClock},
  published: {tone: 'success', icon: faCircleCheck},
  failed: {tone: 'danger', icon: faCircleExclamation},
};
