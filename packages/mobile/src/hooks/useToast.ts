import { useMemo } from 'react';
import { describeError } from '../i18n/describeError';
import type { Toast } from '../stores/overlayStore';
import { useServices } from './useServices';

/** The returned functions are stable. A new toast replaces the current one. */
export function useToast() {
  const { stores, i18n } = useServices();

  return useMemo(() => {
    function showToast(toast: Toast) {
      stores.overlay.setState({ toast });
    }

    function showErrorToast(error: unknown) {
      showToast({ tone: 'danger', ...describeError(i18n.t, error) });
    }

    return { showToast, showErrorToast };
  }, [stores, i18n]);
}
