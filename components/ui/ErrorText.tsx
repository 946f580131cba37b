import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface ErrorTextProps {
  text: string;
  isCentered?: boolean;
}

export function ErrorText({ text, isCentered }: ErrorTextProps) {
  useAnnouncement(text);

  return (
    <AppText role="alert" variant="caption" color="danger" isCentered={isCentered}>
      {text}
    </AppText>
  );
}
