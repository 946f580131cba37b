import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { OUTLINE_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useLayout } from '@/contexts/LayoutContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { getAddressIcon, getDisplayHost } from '@/lib/browser/addressBar';
import { selectSelectedTab } from '@/lib/browser/selectors';
import { getDisplayUrl } from '@/lib/browser/tab';

import { AddressDisplay } from './AddressDisplay';
import { ConnectionIndicator } from './ConnectionIndicator';

const NARROW_CONTENT_WIDTH = 340;

export interface AddressFieldProps {
  /** The text being edited, or null while the field shows the tab's address. */
  draft: string | null;
  onDraftChange: (draft: string) => void;
  onSubmit: () => void;
}

export function AddressField({ draft, onDraftChange, onSubmit }: AddressFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useLayout().contentWidth < NARROW_CONTENT_WIDTH;
  const inputRef = useRef<TextFieldHandle>(null);
  const url = useAppSelector((state) => getDisplayUrl(selectSelectedTab(state)));
  const icon = useAppSelector((state) => getAddressIcon(selectSelectedTab(state)));
  const isEditing = draft !== null;
  const text = draft ?? url ?? '';
  const host = getDisplayHost(url);

  function clearDraft() {
    inputRef.current?.focus();
    onDraftChange('');
  }

  return (
    <View style={styles.field}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          isEditing
            ? {
                backgroundColor: colors.surface,
                borderColor: colors.primary,
                borderWidth: OUTLINE_WIDTH.thick,
              }
            : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
        ]}
      />
      <View style={styles.indicator}>
        <ConnectionIndicator icon={isEditing ? 'blank' : icon} />
      </View>
      <View style={styles.fill}>
        <TextField
          ref={inputRef}
          label={t('browser.address')}
          placeholder={isNarrow && !isEditing ? t('browser.addressShort') : t('browser.address')}
          value={text}
          selectTextOnFocus
          inputMode="search"
          enterKeyHint="go"
          submitBehavior="submit"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          onFocus={() => onDraftChange(text)}
          onChangeText={onDraftChange}
          onSubmitEditing={onSubmit}
          style={styles.fill}
        />
        {!isEditing && host && <AddressDisplay host={host} fontSize={isNarrow ? 13 : 16} />}
      </View>
      {draft ? (
        <IconButton
          label={t('browser.clearAddress')}
          icon="cancel"
          iconSize={20}
          color="textMuted"
          onPress={clearDraft}
        />
      ) : (
        <View style={styles.endPadding} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', height: TOUCH_TARGET_SIZE },
  outline: { borderRadius: RADIUS.control, borderWidth: OUTLINE_WIDTH.thin },
  indicator: { justifyContent: 'center', paddingHorizontal: 10 },
  fill: { flex: 1 },
  endPadding: { width: 10 },
});
