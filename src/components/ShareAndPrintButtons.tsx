import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportKind } from '@/hooks/useExport';
import { useFontScale } from '@/hooks/useFontScale';

import { Button } from './Button';

interface ShareAndPrintButtonsProps {
  runningKind: ExportKind | null;
  printVariant: 'primary' | 'secondary';
  onShare(): void;
  onPrint(): void;
}

/** The buttons stack where each would get less width than this. */
const MIN_BUTTON_WIDTH = 120;

export function ShareAndPrintButtons({
  runningKind,
  printVariant,
  onShare,
  onPrint,
}: ShareAndPrintButtonsProps): ReactElement {
  const { t } = useTranslation();
  const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('exporting.share')}
        isBusy={runningKind === 'share'}
        style={buttonStyle}
        onPress={onShare}
      />
      <Button
        variant={printVariant}
        icon="printer-outline"
        label={t('exporting.print')}
        isBusy={runningKind === 'print'}
        style={buttonStyle}
        onPress={onPrint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
