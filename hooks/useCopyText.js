import { useServices } from '../context/ServicesContext';
import { showToast } from '../store/toastStore';

export function useCopyText() {
  const { clipboard } = useServices();

  return async function copyText(text, successMessage) {
    await clipboard.setText(text);
    showToast(successMessage);
  };
}
