import { TEXT_ROLES } from '@/constants/typography';
import { useLayout } from '@/contexts/LayoutContext';

import { AppText, type AppTextProps } from './AppText';

// Thai, Chinese and Japanese have no spaces and wrap between characters, so they form no word.
const WORD_PATTERN = /[^ \u0E00-\u0E7F\u3000-\u9FFF]+/g;
const CAPITAL_WIDTH_EM = 0.78;

interface HeadingProps extends AppTextProps {
  variant: 'headline' | 'title';
  children: string;
  /** Defaults to the screen's content width. */
  availableWidth?: number;
}

/** A heading that limits its size, at any text scale, so that its longest word fits on a line. */
export function Heading({ variant, children, availableWidth, ...textProps }: HeadingProps) {
  const { contentWidth } = useLayout();
  const wordLengths = children.match(WORD_PATTERN)?.map((word) => word.length) ?? [1];
  const maxFontSize = Math.floor(
    (availableWidth ?? contentWidth) / (Math.max(...wordLengths) * CAPITAL_WIDTH_EM),
  );
  const fontSize = Math.min(TEXT_ROLES[variant].fontSize, maxFontSize);

  return (
    <AppText
      role="heading"
      variant={variant}
      fontSize={fontSize}
      maxFontScale={maxFontSize / fontSize}
      {...textProps}
    >
      {children}
    </AppText>
  );
}
