import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ExportLayout } from '@/components/ExportLayout';
import { ExportProblemBanner } from '@/components/ExportProblemBanner';
import { ShareAndPrintButtons } from '@/components/ShareAndPrintButtons';
import { Text } from '@/components/Text';
import type { DoorSign } from '@/domain/doorSign';
import { useServices } from '@/hooks/useAppContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDoorSignsPdf } from '@/hooks/useDoorSignsPdf';
import { useExport } from '@/hooks/useExport';

import { DoorSignPreview } from './DoorSignPreview';

interface DoorSignsExportProps {
  title: string;
  signs: DoorSign[];
  /** The rooms whose id does not fit into a code. */
  omittedCount: number;
  /** When the room list was fetched, if it may be out of date. */
  staleSince: number | null;
}

export function DoorSignsExport({
  title,
  signs,
  omittedCount,
  staleSince,
}: DoorSignsExportProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { shareSheet, printer } = useServices();
  const { runningKind, problem, runExport, dismissProblem } = useExport();
  const { builtPageCount, createPdf } = useDoorSignsPdf(signs, title);

  const printSigns = (): Promise<void> =>
    runExport('print', async (signal) => printer.printPdf(await createPdf(signal)));

  const shareSigns = (): Promise<void> =>
    runExport('share', async (signal) =>
      shareSheet.shareFile(await createPdf(signal), 'application/pdf'),
    );

  const summary = (
    <View style={styles.summary}>
      <Text variant="title" isCentered style={styles.count}>
        {builtPageCount === null
          ? t('doorSigns.roomCount', { count: signs.length })
          : t('doorSigns.progress', { builtPageCount, pageCount: signs.length })}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('doorSigns.hint')}
      </Text>
      {staleSince !== null && (
        <Text variant="captionStrong" color="bodyText" isCentered>
          {t('common.lastUpdated', { time: formatDateTime(staleSince) })}
        </Text>
      )}
    </View>
  );

  return (
    <ExportLayout
      preview={signs[0] && <DoorSignPreview sign={signs[0]} pageCount={signs.length} />}
      caption={summary}
    >
      {omittedCount > 0 && (
        <Banner tone="primary" title={t('doorSigns.omitted', { count: omittedCount })} />
      )}
      {problem && (
        <ExportProblemBanner problem={problem} onShare={shareSigns} onDismiss={dismissProblem} />
      )}
      <ShareAndPrintButtons
        runningKind={runningKind}
        printVariant="primary"
        onShare={shareSigns}
        onPrint={printSigns}
      />
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingTop: 10 },
  count: { fontVariant: ['tabular-nums'] },
});
