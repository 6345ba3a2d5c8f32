import { useEffect, useRef, type ReactNode } from 'react';
import type { Text } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

import { AppText, type AppTextProps } from './AppText';

interface HeadingProps extends Omit<AppTextProps, 'ref'> {
  children: string;
  /** Moves the VoiceOver cursor here on mount and whenever the text changes. */
  autoFocus?: boolean;
}

export function Heading({ children, autoFocus = false, ...textProps }: HeadingProps): ReactNode {
  const { accessibility } = useServices();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    if (autoFocus && textRef.current) accessibility.focusElement(textRef.current);
  }, [accessibility, autoFocus, children]);

  return (
    <AppText ref={textRef} role="heading" variant="statement" {...textProps}>
      {children}
    </AppText>
  );
}
