import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { toLockState } from '@/domain/lockState';
import { PRESET_KINDS, type PresetKind, PRESETS } from '@/domain/presets';
import { type IconName, LOCK_ICONS } from '@/theme/icons';

import { useRoomControl, useScope } from '../roomContext';
import { useScopeText } from './useScopeText';

const PRESET_ICONS: Record<PresetKind, IconName> = {
  attention: 'human-male-board',
  exam: 'file-document-edit-outline',
  releaseAll: 'lock-open-variant-outline',
};

export function PresetMenu({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const control = useRoomControl();
  const scopeText = useScopeText(useScope());

  return (
    <>
      <SheetHeader title={t('room.presets')} subtitle={scopeText} />
      {PRESET_KINDS.map((preset) => {
        const { locks, enabled } = PRESETS[preset];
        return (
          <ListCard
            key={preset}
            surface="sheet"
            icon={PRESET_ICONS[preset]}
            title={t(`batches.${preset}.command`)}
            onPress={() => {
              control.applyPreset(preset);
              onClose();
            }}
          >
            <View style={styles.locks}>
              {locks.map((lock) => (
                <StatusPill
                  key={lock}
                  tone={enabled ? 'lock' : 'primary'}
                  icon={LOCK_ICONS[lock][toLockState(enabled)]}
                  label={t(`locks.${lock}.name`)}
                />
              ))}
            </View>
          </ListCard>
        );
      })}
      <Text variant="caption" color="secondaryText" isCentered>
        {t('room.presetKeepsWebFilter')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  locks: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 5 },
});
