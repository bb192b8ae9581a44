import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBuffer} from '@fortawesome/free-brands-svg-icons/faBuffer';
import {faFacebookF} from '@fortawesome/free-brands-svg-icons/faFacebookF';
import {faInstagram} from '@fortawesome/free-brands-svg-icons/faInstagram';
import {faLinkedinIn} from '@fortawesome/free-brands-svg-icons/faLinkedinIn';
import {faTiktok} from '@fortawesome/free-brands-svg-icons/faTiktok';
import {faYoutube} from '@fortawesome/free-brands-svg-icons/faYoutube';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import React from 'react';
import {View} from 'react-native';
import {NETWORK_COLORS, WHITE} from '../../styles/theme';
import type {Network} from '../../types/domain';

const LOGOS: Record<Network, {icon: IconDefinition; color: string}> = {
  linkedin_profile: {icon: faLinkedinIn, color: NETWORK_COLORS.linkedin},
  linkedin_page: {icon: faLinkedinIn, color: NETWORK_COLORS.linkedin},
  fb_page: {icon: faFacebookF, color: NETWORK_COLORS.facebook},
  instagram: {icon: faInstagram, color: NETWORK_COLORS.instagram},
  tiktok: {icon: faTiktok, color: NETWORK_COLORS.tiktok},
  youtube: {icon: faYoutube, color: NETWORK_COLORS.youtube},
  scheduler: {icon: faBuffer, color: NETWORK_COLORS.scheduler},
};

interface NetworkIconProps {
  network: Network;
  size?: number;
}

/** Decorative: name the network in the text or the accessible label beside it. */
const NetworkIcon: React.FC<NetworkIconProps> = ({network, size = 32}) => (
  <View
    aria-hidden
    className="items-center justify-center"
    style={{
      width: size,
      height: size,
      borderRadius: size * 0.28,
      backgroundColor: LOGOS[network].color,
    }}>
    <FontAwesomeIcon icon={LOGOS[network].icon} size={size / 2} color={WHITE} />
  </View>
);

export default React.memo(NetworkIcon);
