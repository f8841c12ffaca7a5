import {useEffect, useRef, useState} from 'react';
import type {ExportRequest} from '../Domain/Export/exportRequest';
import {
  saveExportFile,
  XLSX_MIME_TYPE,
} from '../Services/Export/saveExportFile';
import {useDependencies} from './useAppServices';
import {useCampaigns, useProfile} from './useRecords';

type ExportStep = 'write' | 'share';

export type ExportState =
  | {status: 'idle'}
  | {status: 'writing'; progress: number}
  | {status: 'failed'; step: ExportStep};

interface ExportControls {
  state: ExportState;
  /** Writes the workbook, then opens the share sheet. */
  startExport(request: ExportRequest): Promise<void>;
  cancelExport(): void;
}

/** An export is cancelled when its component unmounts. */
export function useExport(): ExportControls {
  const {files, shareSheet, logger} = useDependencies();
  const campaigns = useCampaigns();
  const profile = useProfile();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(request: ExportRequest): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    let step: ExportStep = 'write';

    function updateState(newState: ExportState): void {
      if (!signal.aborted) {
        setState(newState);
      }
    }

    try {
      updateState({status: 'writing', progress: 0});
      const filePath = await saveExportFile({
        ...request,
        campaigns,
        profile,
        files,
        signal,
        onProgress: progress => updateState({status: 'writing', progress}),
      });
      updateState({status: 'idle'});
      if (filePath !== null && !signal.aborted) {
        step = 'share';
        await shareSheet.shareFile(filePath, XLSX_MIME_TYPE);
      }
    } catch (error) {
      logger.logError(`Failed to ${step} the export file`, error);
      updateState({status: 'failed', step});
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState({status: 'idle'});
  }

  return {state, startExport, cancelExport};
}
