import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { Logo } from '@/components/ui/Logo';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useLayout } from '@/contexts/LayoutContext';

export interface PinHeaderProps {
  title: string;
  stepLabel?: string;
  description?: string;
  hasLogo?: boolean;
  /** Shown between the title and the description. */
  children?: ReactNode;
}

export function PinHeader({
  title,
  stepLabel,
  description,
  hasLogo = false,
  children,
}: PinHeaderProps) {
  const layout = useLayout();
  const isCompact = layout.isCompact || layout.fontScale > MAX_CONTROL_FONT_SCALE;

  return (
    <>
      {hasLogo && <Logo size={isCompact ? 64 : 88} />}
      {stepLabel !== undefined && (
        <AppText variant="label" color="textMuted" isCentered>
          {stepLabel}
        </AppText>
      )}
      <Heading variant={isCompact ? 'title' : 'headline'} isCentered>
        {title}
      </Heading>
      {children}
      {description !== undefined && (
        <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" isCentered>
          {description}
        </AppText>
      )}
    </>
  );
}
