import { useEffect } from 'react';
import { LoadingState } from '../components/EmptyState';
import { useClient } from '../hooks/useAppStore';

export function SignInScreen() {
  const { signInUrl } = useClient();

  useEffect(() => {
    // A bookmark of a device leads back to it. Every other sign-in leads to Devices.
    const { pathname } = window.location;
    const query = pathname.startsWith('/device/') ? `?next=${encodeURIComponent(pathname)}` : '';
    window.location.replace(signInUrl + query);
  }, [signInUrl]);

  return <LoadingState />;
}
