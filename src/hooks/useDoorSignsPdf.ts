import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorSign } from '@/domain/doorSign';
import { createFileName } from '@/domain/fileName';
import { buildDoorSignsHtml } from '@/lib/doorSignsHtml';

import { useServices } from './useAppContext';

/** Encoding runs on the JavaScript thread, which handles touches between batches of this size. */
const PAGES_PER_BATCH = 4;

interface DoorSignsPdf {
  /** The pages built so far; null while no PDF is being created. */
  builtPageCount: number | null;
  /** Returns the PDF's URI. Rejects if `signal` is aborted. */
  createPdf(signal: AbortSignal): Promise<string>;
}

export function useDoorSignsPdf(signs: readonly DoorSign[], title: string): DoorSignsPdf {
  const { t, i18n } = useTranslation();
  const { printer } = useServices();
  const [builtPageCount, setBuiltPageCount] = useState<number | null>(null);

  async function renderPdf(signal: AbortSignal): Promise<string> {
    const texts = { language: i18n.language, title, instruction: t('doorSigns.instruction') };
    const html = await buildDoorSignsHtml(signs, texts, async (pageCount) => {
      if (pageCount % PAGES_PER_BATCH !== 0) return;
      setBuiltPageCount(pageCount);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      throwIfAborted(signal);
    });
    setBuiltPageCount(signs.length);
    const uri = await printer.createPdf(createFileName(title, 'pdf'), html);
    throwIfAborted(signal);
    return uri;
  }

  return {
    builtPageCount,
    createPdf(signal) {
      setBuiltPageCount(0);
      return renderPdf(signal).finally(() => setBuiltPageCount(null));
    },
  };
}

/** React Native's AbortSignal lacks this method. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('PDF creation was aborted');
}
