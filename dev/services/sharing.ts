import type { SharingService } from '../../src/services';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
export const sharing: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    downloadBlob(fileName, new Blob([bytes.slice()], { type: mimeType }));
  },
  async shareText(text) {
    downloadBlob('message.txt', new Blob([text], { type: 'text/plain' }));
  },
};
