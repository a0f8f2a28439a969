import { printAsync } from 'expo-print';

import { devicePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('closing the iOS print dialog is not a failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(devicePrinter.printPdf('file:///signs.pdf')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const exception = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValue(exception);

  await expect(devicePrinter.printPdf('file:///signs.pdf')).rejects.toBe(exception);
});
