import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../store/toastStore';

export async function copyText(text, successMessage) {
  await setStringAsync(text);
  showToast(successMessage);
}
