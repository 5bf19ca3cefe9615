import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { buildLink, type LinkTarget } from '../utils/links';
import { useToast } from './ToastContext';

/** Returns a function that copies the link to `target` and confirms it with a toast. */
export function useCopyLink(): (target: LinkTarget) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return async (target) => {
    await Clipboard.setStringAsync(buildLink(target));
    showToast({ message: t('linkCopied'), tone: 'success' });
  };
}
