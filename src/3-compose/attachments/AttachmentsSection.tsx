import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useServices } from '../../services';
import { removeAttachment, useAppDispatch, type ComposeDraft } from '../../store';
import { formatByteSize, formatMegabytes, joinDetails } from '../../utils/text';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT, sumSizes } from './attachmentLimits';
import { AttachmentRow } from './AttachmentRow';
import type { AttachmentPicker } from './useAttachmentPicker';

const SOURCES = [
  { source: 'files', label: 'Files', icon: 'document-outline' },
  { source: 'photos', label: 'Photos', icon: 'images-outline' },
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
] as const;

interface AttachmentsSectionProps {
  draft: ComposeDraft;
  picker: AttachmentPicker;
}

export function AttachmentsSection({
  draft: { id, attachments },
  picker: { activeSource, problem, pickAttachments, clearProblem },
}: AttachmentsSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const { contacts } = useServices();
  const usage = joinDetails(
    `${attachments.length} of ${MAX_ATTACHMENT_COUNT}`,
    `${formatByteSize(sumSizes(attachments))} of ${formatMegabytes(MAX_ATTACHMENT_BYTES)} MB`,
  );

  function removeFile(path: string): void {
    clearProblem();
    dispatch(removeAttachment(id, path));
  }

  return (
    <>
      <SectionTitle title="Attachments" detail={usage} />
      {attachments.map(attachment => (
        <AttachmentRow
          key={attachment.path}
          attachment={attachment}
          onRemove={() => removeFile(attachment.path)}
        />
      ))}
      {problem && (
        <Banner
          tone="danger"
          message={problem.message}
          action={
            problem.isPermissionDenied
              ? { label: 'Open settings', onPress: () => contacts.openSettings() }
              : undefined
          }
        />
      )}
      <ButtonRow>
        {SOURCES.map(({ source, ...button }) => (
          <Button
            key={source}
            variant="outlined"
            size="small"
            isLoading={activeSource === source}
            onPress={() => pickAttachments(source)}
            {...button}
          />
        ))}
      </ButtonRow>
    </>
  );
}
