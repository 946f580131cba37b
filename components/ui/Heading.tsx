import { TEXT_ROLES } from '@/constants/typography';
import { useLayout } from '@/contexts/LayoutContext';

import { AppText, type AppTextProps } from './AppText';

// Thai, Chinese and Japanese have no spaces and wrap between characters, so they form no word.
const WORD_PATTERN = /[^ \u0E00-\u0E7F\u3000-\u9FFF]+/g;
const CAPITAL_WIDTH_EM = 0.78;
const IDEOGRAPH_PATTERN = /[\u3000-\u9FFF]/;
const MIN_SINGLE_LINE_FONT_SIZE = 20;

function getWholeWordFontSize(text: string, width: number): number {
  const wordLengths = text.match(WORD_PATTERN)?.map((word) => word.length) ?? [1];
  return Math.floor(width / (Math.max(...wordLengths) * CAPITAL_WIDTH_EM));
}

/** Chinese and Japanese have no word to wrap at, so a short heading shrinks to one line. */
function getSingleLineFontSize(text: string, width: number): number {
  if (!IDEOGRAPH_PATTERN.test(text)) return Infinity;
  return Math.max(MIN_SINGLE_LINE_FONT_SIZE, Math.floor(width / text.length));
}

interface HeadingProps extends AppTextProps {
  variant: 'headline' | 'title';
  children: string;
  /** Defaults to the screen's content width. */
  availableWidth?: number;
}

/** A heading that limits its size, at any text scale, so that its longest word fits on a line. */
export function Heading({ variant, children, availableWidth, ...textProps }: HeadingProps) {
  const { contentWidth } = useLayout();
  const width = availableWidth ?? contentWidth;
  const maxFontSize = getWholeWordFontSize(children, width);
  const fontSize = Math.min(
    TEXT_ROLES[variant].fontSize,
    maxFontSize,
    getSingleLineFontSize(children, width),
  );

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
