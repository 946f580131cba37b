import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: TextButtonProps) {
  return (
    <FlatPressable aria-label={label} onPress={onPress}>
      <AppText variant="caption" color="textMuted" isCentered>
        {label}
      </AppText>
    </FlatPressable>
  );
}
