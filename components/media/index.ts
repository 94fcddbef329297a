export { AttachmentGallery } from './AttachmentGallery';
export { attachmentsSchema } from './attachments';
export { AttachmentsField } from './AttachmentsField';
export { MediaImage } from './MediaImage';
export { useAttachmentUpload } from './use-attachment-upload';
