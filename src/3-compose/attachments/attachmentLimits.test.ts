import { applyAttachmentLimits, MAX_ATTACHMENT_BYTES } from './attachmentLimits';

function createFiles(count) {
  return Array.from({ length: count }, (_, index) => ({ name: `${index + 1}.pdf`, sizeBytes: 1 }));
}

test('accepts exactly 20 MB', () => {
  const files = [{ name: 'scan.pdf', sizeBytes: 20 * 1024 * 1024 }];

  expect(applyAttachmentLimits([], files)).toEqual({ acceptedFiles: files, refusalMessages: [] });
});

test('refuses by name the file that exceeds the total, and keeps a later one that fits', () => {
  const largeFile = { name: 'scan.pdf', sizeBytes: MAX_ATTACHMENT_BYTES };
  const smallFile = { name: 'note.pdf', sizeBytes: 1 };

  expect(applyAttachmentLimits(createFiles(1), [largeFile, smallFile])).toEqual({
    acceptedFiles: [smallFile],
    refusalMessages: ["“scan.pdf” wasn't added. At 20 MB, it would take this fax over 20 MB."],
  });
});

test('refuses the files after the tenth in one message', () => {
  expect(applyAttachmentLimits(createFiles(9), createFiles(3))).toEqual({
    acceptedFiles: createFiles(1),
    refusalMessages: ["“2.pdf” and 1 more weren't added. A fax takes up to 10 attachments."],
  });
});
