import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';

interface AppIconProps {
  icon: IconName;
  color: string;
  size: number;
}

export function AppIcon({ icon, color, size }: AppIconProps): ReactNode {
  return (
    <div className="app-icon" aria-hidden style={{ width: size, backgroundColor: color }}>
      <MaterialCommunityIcons name={icon} size={size * 0.58} color="white" />
    </div>
  );
}
