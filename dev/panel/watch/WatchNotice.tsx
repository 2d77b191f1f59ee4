import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { applyOpacity, PALETTES, TRACK_OPACITY, type ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

export function WatchNotice({ icon, color = 'accent', title, message }: Props): ReactElement {
  const iconColor = PALETTES.dark[color];
  return (
    <div className="watch-notice">
      <div className="watch-badge" style={{ background: applyOpacity(iconColor, TRACK_OPACITY) }}>
        <Ionicons name={icon} size={24} color={iconColor} aria-hidden />
      </div>
      <span>{title}</span>
      <small>{message}</small>
    </div>
  );
}
