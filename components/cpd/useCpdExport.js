import { fetchCpdExport } from '../../api/cpd';
import { useServices } from '../../context/ServicesContext';
import { isSignedInAs, useCurrentUserId } from '../../store/sessionStore';
import { waitUntilUnlocked } from '../../store/waitUntilUnlocked';

/** Returns a function that downloads the PDF of a `{ from, to }` range and opens the share sheet. */
export function useCpdExport() {
  const { shareService } = useServices();
  const userId = useCurrentUserId();

  return async function exportCpdLog(range) {
    const content = await fetchCpdExport(range);
    await waitUntilUnlocked();
    if (isSignedInAs(userId)) {
      const fileName = range.from ? `cpd-log-${range.from}-to-${range.to}.pdf` : 'cpd-log.pdf';
      await shareService.sharePdfFile({ fileName, content });
    }
  };
}
