import { AppText } from '@/components/ui/AppText';
import { RadioGroup, type RadioGroupProps } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { Settings } from '@/lib/settings/settingsRecord';
import { updateSettings } from '@/lib/settings/updateSettings';

interface OptionSheetProps<Name extends keyof Settings> {
  settingName: Name;
  title: string;
  description?: string;
  options: RadioGroupProps<Settings[Name]>['options'];
  onDismiss: () => void;
}

/** Saves the chosen value of one setting, and closes. */
export function OptionSheet<Name extends keyof Settings>({
  settingName,
  title,
  description,
  options,
  onDismiss,
}: OptionSheetProps<Name>) {
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector((state) => state.settings[settingName]);

  function handleSelect(value: Settings[Name]) {
    void dispatch(updateSettings({ [settingName]: value }));
    onDismiss();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {description !== undefined && (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      )}
      <RadioGroup options={options} selectedValue={selectedValue} onSelect={handleSelect} />
    </Sheet>
  );
}
