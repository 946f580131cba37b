import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectLoadProgress } from '@/lib/browser/selectors';

// A load is visible from its start, before the engine reports any progress.
const MIN_PERCENT = 8;

/** The only component that selects the progress, so a progress event re-renders nothing else. */
export function LoadProgress() {
  const { t } = useTranslation();
  const colors = useColors();
  const progress = useAppSelector(selectLoadProgress);
  if (progress === null) return null;
  const percent = Math.max(MIN_PERCENT, Math.round(progress * 100));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, width: '100%', height: 4, flexDirection: 'row' },
});
