import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ExportLayout } from '@/components/ExportLayout';
import { ExportProblemBanner } from '@/components/ExportProblemBanner';
import { ShareAndPrintButtons } from '@/components/ShareAndPrintButtons';
import { Text } from '@/components/Text';
import type { DoorSign } from '@/domain/doorSign';
import { createFileName } from '@/domain/fileName';
import { useServices } from '@/hooks/useAppContext';
import { useDoorSignsPdf } from '@/hooks/useDoorSignsPdf';
import { useExport } from '@/hooks/useExport';

import { RoomCodeCard } from './RoomCodeCard';
import { usePngRenderer } from './usePngRenderer';

export function RoomCodeExport({ sign }: { sign: DoorSign }): ReactElement {
  const { t } = useTranslation();
  const { fileCache, mailComposer, shareSheet, printer } = useServices();
  const { runningKind, problem, runExport, dismissProblem } = useExport();
  const { sourceView, renderPng } = usePngRenderer(sign.payloadText);
  const { createPdf } = useDoorSignsPdf([sign], t('roomCode.signTitle', { name: sign.name }));

  async function createPng(): Promise<string> {
    return fileCache.writePng(createFileName(`QR ${sign.name}`, 'png'), await renderPng());
  }

  const mailCode = (): Promise<void> =>
    runExport('mail', async (signal) => {
      if (!(await mailComposer.isAvailable())) return 'noMailAccount';
      const attachmentUri = await createPng();
      // A subject is a single line.
      const subject = sign.name.replace(/[\r\n]+/g, ' ');
      const body = t('roomCode.mailBody', { name: sign.name });
      if (!signal.aborted) await mailComposer.composeMail({ subject, body, attachmentUri });
    });

  const shareCode = (): Promise<void> =>
    runExport('share', async (signal) => {
      const uri = await createPng();
      if (!signal.aborted) await shareSheet.shareFile(uri, 'image/png');
    });

  const printSign = (): Promise<void> =>
    runExport('print', async (signal) => printer.printPdf(await createPdf(signal)));

  const caption = (
    <Text variant="caption" color="secondaryText" isCentered style={styles.hint}>
      {t('roomCode.hint')}
    </Text>
  );

  return (
    <>
      {sourceView}
      <ExportLayout preview={<RoomCodeCard sign={sign} />} caption={caption}>
        {problem && (
          <ExportProblemBanner problem={problem} onShare={shareCode} onDismiss={dismissProblem} />
        )}
        <Button
          icon="email-outline"
          label={t('exporting.mail')}
          isBusy={runningKind === 'mail'}
          onPress={mailCode}
        />
        <ShareAndPrintButtons
          runningKind={runningKind}
          printVariant="secondary"
          onShare={shareCode}
          onPrint={printSign}
        />
      </ExportLayout>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { maxWidth: 320 },
});
