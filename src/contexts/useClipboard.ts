import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { buildLink, type LinkTarget } from '../utils/links';
import { useToast } from './ToastContext';

interface ClipboardActions {
  copyText: (text: string) => Promise<void>;
  copyLink: (target: LinkTarget) => Promise<void>;
}

/** Each action confirms the copy with a toast. */
export function useClipboard(): ClipboardActions {
  const { t } = useTranslation();
  const { showToast } = useToast();

  async function copyString(text: string, message: string) {
    await Clipboard.setStringAsync(text);
    showToast({ message, tone: 'success' });
  }

  return {
    copyText: (text) => copyString(text, t('textCopied')),
    copyLink: (target) => copyString(buildLink(target), t('linkCopied')),
  };
}
