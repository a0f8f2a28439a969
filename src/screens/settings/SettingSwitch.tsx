import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListCard } from '@/components/ListCard';
import { useSetting } from '@/hooks/useAppContext';
import type { IconName } from '@/theme/icons';
import { colors } from '@/theme/theme';

interface SettingSwitchProps {
  name: 'excludeTeacher' | 'confirmPower';
  icon: IconName;
  onChange(value: boolean): void;
}

/** The whole card is the control; the switch only shows its state. */
export function SettingSwitch({ name, icon, onChange }: SettingSwitchProps): ReactElement {
  const { t } = useTranslation();
  const value = useSetting(name);
  return (
    <ListCard
      role="switch"
      aria-checked={value}
      icon={icon}
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.message`)}
      onPress={() => onChange(!value)}
      trailing={
        <View style={styles.indicator} aria-hidden>
          <Switch
            value={value}
            color={colors.text}
            thumbColor={colors.text}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            ios_backgroundColor={colors.inputBorder}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
