import { useEffect, useRef, useState } from 'react';

import { playFailureHaptic } from '@/lib/device/haptics';

export type ExportKind = 'mail' | 'share' | 'print';

/** An ExportKind stands for a failure of that export. */
export type ExportProblem = ExportKind | 'noMailAccount';

/** `signal` is aborted once the user has left the screen; no system dialog may open after that. */
type ExportTask = (signal: AbortSignal) => Promise<ExportProblem | void>;

interface Export {
  runningKind: ExportKind | null;
  problem: ExportProblem | null;
  /** Does nothing while another export is running. */
  runExport(kind: ExportKind, task: ExportTask): Promise<void>;
  dismissProblem(): void;
}

export function useExport(): Export {
  const [runningKind, setRunningKind] = useState<ExportKind | null>(null);
  const [problem, setProblem] = useState<ExportProblem | null>(null);
  const runningExport = useRef<AbortController>(null);
  useEffect(() => () => runningExport.current?.abort(), []);

  return {
    runningKind,
    problem,
    dismissProblem: () => setProblem(null),

    async runExport(kind, task) {
      if (runningExport.current) return;
      runningExport.current = new AbortController();
      const { signal } = runningExport.current;
      setProblem(null);
      setRunningKind(kind);

      const taskProblem = await task(signal).catch(() => kind);
      if (signal.aborted) return;
      runningExport.current = null;
      setRunningKind(null);
      if (taskProblem) {
        setProblem(taskProblem);
        playFailureHaptic();
      }
    },
  };
}
