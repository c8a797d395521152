import type { Dialer, Sharing } from '@/services/ports';

/** Shows, in a dialog named `appName`, what a phone would hand to another app. */
export function showSystemNotice(appName: string, text: string): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = appName;
  dialog.style.cssText =
    'margin:auto;padding:24px;max-width:320px;border-radius:12px;font:16px/1.5 system-ui';
  const heading = document.createElement('strong');
  heading.textContent = `${appName} (browser stand-in)`;
  const paragraph = document.createElement('p');
  paragraph.textContent = text;
  paragraph.style.cssText = 'margin:12px 0;white-space:pre-wrap';
  const button = document.createElement('button');
  button.textContent = 'OK';
  button.style.cssText = 'width:100%;height:44px;border:1px solid;border-radius:8px';
  button.addEventListener('click', () => dialog.close());

  dialog.append(heading, paragraph, button);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

export const browserDialer: Dialer = {
  dialNumber: async (phoneNumber, extension) =>
    showSystemNotice('Dialer', extension ? `${phoneNumber},${extension}` : phoneNumber),
};

export const browserSharing: Sharing = {
  shareText: async (text) => showSystemNotice('Share', text),
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};
