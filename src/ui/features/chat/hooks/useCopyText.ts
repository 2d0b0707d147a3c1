import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useTranslation } from 'react-i18next';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return text => {
    clipboard.copyText(text);
    showToast(t('chat.messageActions.copied'));
  };
}
