import { useState } from 'react';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { useServices, type PickResult } from '../../services';
import { addAttachments, useAppDispatch, type ComposeDraft } from '../../store';
import {
  applyAttachmentLimits,
  MAX_ATTACHMENT_COUNT,
  TOO_MANY_ATTACHMENTS_MESSAGE,
} from './attachmentLimits';

export type AttachmentSource = 'files' | 'photos' | 'camera';

interface PickProblem {
  message: string;
  isPermissionDenied?: boolean;
}

export interface AttachmentPicker {
  /** The source whose files are being chosen or copied. */
  activeSource: AttachmentSource | undefined;
  /** What went wrong with the last pick. */
  problem: PickProblem | undefined;
  pickAttachments(source: AttachmentSource): Promise<void>;
  clearProblem(): void;
}

const COPY_FAILURE = {
  message: "That file couldn't be added. Check that it opens, and try again.",
};

export function useAttachmentPicker({ id, attachments }: ComposeDraft): AttachmentPicker {
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  const runExclusively = useExclusiveAction();
  const [activeSource, setActiveSource] = useState<AttachmentSource>();
  const [problem, setProblem] = useState<PickProblem>();
  const remainingCount = MAX_ATTACHMENT_COUNT - attachments.length;

  const pickersBySource: Record<AttachmentSource, () => Promise<PickResult>> = {
    files: () => pickers.pickDocuments(),
    photos: () => pickers.pickPhotos(remainingCount),
    camera: () => pickers.takePhoto(),
  };

  async function addFrom(source: AttachmentSource): Promise<PickProblem | undefined> {
    if (remainingCount <= 0) {
      return { message: `${TOO_MANY_ATTACHMENTS_MESSAGE} Remove one to add another.` };
    }
    const result = await pickersBySource[source]();
    switch (result.status) {
      case 'cancelled':
        return undefined;
      case 'denied':
        return {
          message: `Faxroom isn't allowed to use your ${source}.`,
          isPermissionDenied: true,
        };
      case 'unavailable':
        return { message: 'This device has no camera. Choose from Files or Photos.' };
      case 'picked': {
        const { acceptedFiles, refusalMessages } = applyAttachmentLimits(attachments, result.files);
        await dispatch(addAttachments(id, acceptedFiles));
        return refusalMessages.length > 0 ? { message: refusalMessages.join('\n') } : undefined;
      }
    }
  }

  return {
    activeSource,
    problem,
    clearProblem: () => setProblem(undefined),
    pickAttachments: source =>
      runExclusively(async () => {
        setActiveSource(source);
        setProblem(await addFrom(source).catch(() => COPY_FAILURE));
        setActiveSource(undefined);
      }),
  };
}
