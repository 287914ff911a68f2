import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewSwitch } from './PreviewSwitch';
import { PreviewWebView } from './PreviewWebView';

const TOKEN_KEY = 'conferwell.preview-token';
const SIGNED_OUT_TOKENS_KEY = 'conferwell.preview-signed-out-tokens';

function downloadFile({ fileName, content }, type) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for the device services that a browser lacks. */
export function createPreviewServices() {
  return {
    DateTimePicker: PreviewDateTimePicker,
    Switch: PreviewSwitch,
    WebView: PreviewWebView,
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
      getSignedOutTokens: async () =>
        JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]'),
      setSignedOutTokens: async (tokens) =>
        localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
    },
    shareService: {
      shareText: async (text) => window.alert(text),
      shareJsonFile: async (file) => downloadFile(file, 'application/json'),
      sharePdfFile: async (file) => downloadFile(file, 'application/pdf'),
      deleteSharedFiles() {},
    },
    deviceLock: {
      isAvailable: async () => true,
      authenticateOwner: async (promptMessage) => window.confirm(promptMessage),
      async setPreviewHidden() {},
    },
  };
}
